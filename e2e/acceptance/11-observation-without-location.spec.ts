import sharp from 'sharp';

import { addFarm } from '../../test/support/farms';
import { addFarmer } from '../../test/support/records';
import { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

async function createPhotoFile(width, height, orientation) {
  const image = sharp({ create: { width, height, channels: 3, background: 'green' } }).withMetadata({
    orientation,
  });
  return { name: `${width}.jpg`, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

function listPhotoSizes(page) {
  return page
    .getByTestId('photo')
    .locator('img')
    .evaluateAll((images) => images.map((image) => `${image.naturalWidth}×${image.naturalHeight}`));
}

test('saves an observation as "No location" and shows its photos on another device', async ({
  app,
  page,
  context,
  browser,
  backend,
  baseURL,
  organisation,
}) => {
  const officer = await organisation.addMember(['field']);
  const officerDevice = await organisation.createDevice(officer);
  await officerDevice.write(async (writeContext) => addFarm(writeContext, await addFarmer(writeContext)));
  await officerDevice.synchronize();
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await app.signIn(officer);

  await app.pressButton('Farms');
  await app.pressButton('Canal plot');
  await app.pressButton('Add observation');
  await expect(app.getText('No location: precise access is turned off')).toBeVisible();
  await page.getByRole('radio', { name: '4' }).click();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('Gallery')]);
  await fileChooser.setFiles([await createPhotoFile(4000, 3000, 6), await createPhotoFile(800, 600, 1)]);
  await expect.poll(() => listPhotoSizes(page)).toEqual(['1200×1600', '800×600']);
  await app.pressButton('Save observation');

  await expect(app.getButton('Pest')).toContainText('2 photos · No location');
  await expect
    .poll(async () => (await organisation.listServerRows('observations'))[0]?.photo_paths)
    .toHaveLength(2);

  const adminApp = new AppPage(await browser.newPage({ baseURL }), backend);
  await adminApp.signIn(organisation.admin);
  await adminApp.pressButton('Observations');
  await adminApp.pressButton('Pest');
  await expect.poll(() => listPhotoSizes(adminApp.page)).toEqual(['1200×1600', '800×600']);
  await adminApp.page.close();
});
