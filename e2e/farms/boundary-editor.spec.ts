import { createPoint, createSquare } from '../../test/support/geometry';
import { tapMapPoints } from '../support/boundary';
import { expect, test } from '../support/fixtures';

const moveDevice = (context, { lat, lng }) =>
  context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });

test.beforeEach(async ({ app, context, organisation }) => {
  await context.grantPermissions(['geolocation']);
  await moveDevice(context, createPoint(0, 0));
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['field']));
  for (const name of ['Farms', 'Add farm', 'Ramesh Patil']) await app.pressButton(name);
  await app.fillFields({ 'Farm name': 'Canal plot' });
  await app.pressButton('Draw boundary');
  await expect(app.getText('±5 m')).toBeVisible();
});

test('corrects a crossing by dragging a point', async ({ app, page }) => {
  await tapMapPoints(app, [
    { x: 80, y: 200 },
    { x: 280, y: 200 },
    { x: 280, y: 400 },
    { x: 180, y: 120 },
  ]);
  await expect(app.getButton('Use this boundary')).toBeDisabled();

  const mapBox = await page.getByRole('img', { name: 'Map' }).boundingBox();
  await page.mouse.move(180, mapBox.y + 120);
  await page.mouse.down();
  await page.mouse.move(80, mapBox.y + 400, { steps: 10 });
  await page.mouse.up();

  await expect(app.getButton('Use this boundary')).toBeEnabled();
});

test('continues a walk after a restart', async ({ app, context, page }) => {
  const [, secondCorner, thirdCorner, fourthCorner] = createSquare();
  await page.getByRole('radio', { name: 'Walk with GPS' }).click();
  await app.pressButton('Start walking');
  await moveDevice(context, secondCorner);
  await expect(app.getText(/^100 m walked/)).toBeVisible();
  await moveDevice(context, thirdCorner);
  await expect(app.getText('0.500 ha')).toBeVisible();
  // The form stores its own draft, with the chosen farmer, after a delay.
  await page.waitForTimeout(1000);

  await page.reload();
  await app.pressButton('Resume');
  await moveDevice(context, fourthCorner);
  await expect(app.getText('1.000 ha')).toBeVisible();
  await app.pressButton('Finish');

  await expect(app.getButton('Use this boundary')).toBeEnabled();
});
