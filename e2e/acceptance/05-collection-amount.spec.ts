import { expect, test } from '../support/fixtures';

test('issues a receipt of 515 kg and ₹13,132.50', async ({ app, page, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['collector']));

  await app.fillCollection();
  await app.pressButton('Save and issue receipt');

  const receipt = page.getByTestId('receipt');
  await expect(receipt).toContainText('Net weight515.00 kg');
  await expect(receipt).toContainText('Amount₹13,132.50');
  await expect(app.getText(/^T\w+-[A-Z2-9]{2}-\d{6}-001$/)).toBeVisible();
});
