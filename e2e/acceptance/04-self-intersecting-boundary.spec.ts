import { tapMapPoints } from '../support/boundary';
import { expect, test } from '../support/fixtures';

const BOW_TIE = [
  { x: 80, y: 150 },
  { x: 280, y: 350 },
  { x: 280, y: 150 },
  { x: 80, y: 350 },
];

test('blocks a boundary that crosses itself', async ({ app, context, organisation }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.52, longitude: 73.85, accuracy: 5 });
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['field']));
  await app.pressButton('Farms');
  await app.pressButton('Add farm');
  await app.pressButton('Ramesh Patil');
  await app.pressButton('Draw boundary');

  await tapMapPoints(app, BOW_TIE);

  await expect(app.getText(/cross/)).toBeVisible();
  await expect(app.getButton('Use this boundary')).toBeDisabled();
});
