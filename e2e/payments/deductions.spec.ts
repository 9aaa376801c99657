import { expect, test } from '../support/fixtures';

test('issues a receipt of ₹12,754.19 net payable at 14.5% moisture', async ({ app, page, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(organisation.admin);
  for (const name of [/^Settings/, /^Deductions/, /^Wheat/]) await app.pressButton(name);
  await app.fillFields({
    'Handling charge per bag': '5',
    'Moisture limit': '12',
    'Deduction for each point above the limit': '1',
  });
  await app.pressButton('Save');
  await expect(app.getButton(/^Wheat/)).toContainText('Handling ₹5.00 a bag');
  await page.goto('/collections');

  await app.fillCollection();
  await app.fillFields({ Moisture: '14.5' });
  await app.pressButton('Save and issue receipt');

  await expect(page.getByTestId('receipt')).toContainText(
    /Amount₹13,132\.50Moisture deduction−₹328\.31.*Handling charge−₹50\.00.*Net payable₹12,754\.19/,
  );
  await expect(app.getText('Saved and synced')).toBeVisible();
});
