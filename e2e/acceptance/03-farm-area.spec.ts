import { SQUARE_CORNERS, typeBoundaryPoints } from '../support/boundary';
import { expect, test } from '../support/fixtures';

test('saves a 100 m square as 1.000 ha', async ({ app, organisation }) => {
  await app.signIn(await organisation.addMember(['field']));
  await app.pressButton('Farmers');
  await app.pressButton('Add farmer');
  await app.fillFields({ Name: 'Ramesh Patil', Village: 'Shirur', 'Member ID': 'SFP-0412' });
  await app.pressButton('Save farmer');

  await app.pressButton('Add farm');
  await app.fillFields({ 'Farm name': 'Canal plot' });
  await app.pressButton('Draw boundary');
  await typeBoundaryPoints(app, SQUARE_CORNERS);
  await app.pressButton('Use this boundary');
  await app.pressButton('Save farm');

  await expect(app.getText('Crop seasons')).toBeVisible();
  await expect(app.getText('1.000 ha')).toBeVisible();
  await expect.poll(() => organisation.listServerRows('farms')).toMatchObject([{ area_ha: '1.000' }]);
});
