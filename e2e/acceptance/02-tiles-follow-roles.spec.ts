import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, organisation }) => {
  await app.signIn(await organisation.addMember(['collector']));
});

test('shows a collector only the Collections tile', async ({ page }) => {
  await expect(page.getByTestId('home-tile')).toHaveText([/^Collections/]);
});

test('shows a collector "Not permitted" on the Trips route', async ({ app, page }) => {
  await page.goto('/trips');

  await expect(app.getText('Not permitted')).toBeVisible();
});
