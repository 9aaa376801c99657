import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, organisation }) => {
  await organisation.addReferenceData();
  await app.signIn(await organisation.addMember(['collector']));
});

test('shares the receipt as an image', async ({ app, page }) => {
  await app.fillCollection();
  await app.pressButton('Save and issue receipt');

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);

  expect(download.suggestedFilename()).toMatch(/-001\.png$/);
});

test('opens with its receipts after a restart without the server', async ({ app, page }) => {
  await page.route('/api/**', (route) => route.abort());
  await app.fillCollection();
  await app.pressButton('Save and issue receipt');
  await expect(app.getText('Saved on this phone')).toBeVisible();

  await page.goto('/');

  await expect(app.getButton('Ramesh Patil')).toContainText('₹13,132.50');
  await expect(app.getText(/1 change waiting to sync$/)).toBeVisible();
});
