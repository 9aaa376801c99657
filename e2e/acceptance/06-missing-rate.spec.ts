import { expect, test } from '../support/fixtures';

test('blocks a collection of a grade without a rate', async ({ app, page, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['collector']));

  await app.fillCollection();
  await app.selectPickerValue('Grade', 'C');
  await app.pressButton('Save and issue receipt');

  await expect(app.getText('No rate set for this grade')).toBeVisible();
  await expect(page.getByTestId('receipt')).toHaveCount(0);
  expect(await organisation.listServerRows('collections')).toEqual([]);
});
