import { expect, test } from '../support/fixtures';

test('takes a new organisation to its first synced receipt', async ({ app, page, organisation }) => {
  await app.signIn(organisation.admin);

  await app.pressButton('Farmers');
  await app.pressButton('Add farmer');
  await app.fillFields({ Name: 'रमेश पाटील', Village: 'शिरूर', 'Member ID': '007' });
  await app.pressButton('Save farmer');

  await app.pressButton('New collection');
  await app.pressButton('Add commodity');
  await app.fillFields({ Name: 'Soybean' });
  await app.pressButton('Save and set rates');
  await page.getByRole('radio', { name: 'per quintal' }).click();
  await app.fillFields({ 'Grade A': '4,892' });
  await app.pressButton('Review rates');
  await app.pressButton('Save rates');

  await app.pressButton('Add collection point');
  await app.fillFields({ Name: 'Shirur yard' });
  await app.pressButton(/^Save$/);

  await app.fillFields({ Bags: '2', 'Gross weight': '100' });
  await app.pressButton('Save and issue receipt');

  await expect(app.getText('Saved and synced')).toBeVisible();
  expect(await organisation.listServerRows('collections')).toMatchObject([
    { commodity: 'Soybean', rate_per_kg: '48.92', amount: '4892.00' },
  ]);
});
