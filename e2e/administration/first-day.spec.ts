import { generateLogin } from '../../dev/backend/organisations';
import { importFarmers } from '../support/farmerImport';
import { expect, test } from '../support/fixtures';

test("goes from the operator command to an invited collector's first synced receipt", async ({
  app,
  page,
  organisation,
}) => {
  test.setTimeout(300_000);
  const collector = generateLogin('Sagar Bhosale');
  await app.signIn(organisation.admin);

  await app.pressButton('Commodities and rates');
  await app.pressButton('Wheat');
  await app.pressButton('Save and set rates');
  await app.fillFields({ 'Grade A': '25.50' });
  await app.pressButton('Review rates');
  await app.pressButton('Save rates');

  await app.pressButton('Collection point');
  await app.fillFields({ Name: 'Shirur yard' });
  await app.pressButton(/^Save$/);

  await app.pressButton('Your team');
  await app.fillFields({
    Name: collector.name,
    'Mobile number': collector.phoneNumber,
    Email: collector.email,
  });
  await page.getByRole('checkbox', { name: 'Collection agent' }).click();
  await app.pressButton('Save member');
  await expect(app.getText('Phones')).toBeVisible();
  await app.pressButton('Back');

  await app.pressButton('Your farmers');
  await app.pressButton('Import from Excel');
  await importFarmers(app, 1200);
  await expect
    .poll(async () => (await organisation.listServerRows('farmers')).length, { timeout: 120_000 })
    .toBe(1200);

  await page.goto('/');
  await expect(app.getText('0 changes waiting to sync')).toBeVisible();
  await app.signOut();
  await app.signIn(collector);
  await app.pressButton('New collection');
  await page.getByRole('searchbox').fill('M-00001');
  await app.pressButton('Ramesh Anand Patil');
  await app.fillFields({ Bags: '10', 'Gross weight': '520', Tare: '5' });
  await app.pressButton('Save and issue receipt');

  await expect(app.getText('Saved and synced')).toBeVisible();
  expect(await organisation.listServerRows('collections')).toMatchObject([{ amount: '13132.50' }]);
});
