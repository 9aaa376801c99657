import { readFile } from 'node:fs/promises';

import { chooseImportFile, generateFarmerCsv, importFarmers } from '../support/farmerImport';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, page, organisation }) => {
  await app.signIn(organisation.admin);
  await page.goto('/farmers/import');
});

test('syncs imported farmers with the last 4 digits of their accounts', async ({ app, organisation }) => {
  await importFarmers(app, 120);

  await expect.poll(() => organisation.listServerRows('farmers')).toHaveLength(120);
  expect(await organisation.listServerRows('farmers')).toContainEqual(
    expect.objectContaining({
      member_code: 'M-00001',
      name: 'Ramesh Anand Patil',
      phone: '+919822100000',
      bank_last4: '0001',
    }),
  );
});

test('offers nothing to import from the same file a second time', async ({ app, page }) => {
  await importFarmers(app, 3);
  await page.goto('/farmers/import');

  await chooseImportFile(app, generateFarmerCsv(3));

  await expect(app.getText('Nothing to add or update')).toBeVisible();
});

test('imports a file with unknown headers after the admin maps its columns', async ({
  app,
  organisation,
}) => {
  await chooseImportFile(app, 'ગામ,નામ,સભ્ય નંબર\nઆણંદ,રમેશ પટેલ,007');
  for (const [field, column] of [
    ['Member ID', 'C ·'],
    ['Name', 'B ·'],
    ['Village', 'A ·'],
  ]) {
    await app.pressButton(`${field}: Choose`);
    await app.pressButton(new RegExp(`^${column}`));
  }
  await app.pressButton('Check the rows');
  await app.pressButton('Import 1 farmer');

  await expect
    .poll(() => organisation.listServerRows('farmers'))
    .toMatchObject([{ member_code: '007', name: 'રમેશ પટેલ', village: 'આણંદ' }]);
});

test('downloads a template that the server reads as a workbook without rows', async ({ app, page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Get a blank template'),
  ]);

  await chooseImportFile(app, await readFile(await download.path()), download.suggestedFilename());

  await expect(app.getText(/^No farmers were found in it/)).toBeVisible();
});

test('prints a card for each imported farmer of a village', async ({ app, page }) => {
  await importFarmers(app, 9);
  await app.pressButton('Print farmer cards');
  await app.pressButton('Shirur');

  const [printPage] = await Promise.all([page.waitForEvent('popup'), app.pressButton(/^Print$/)]);

  await expect(printPage.locator('.card svg')).toHaveCount(9);
});
