import { expect, test } from '../support/fixtures';

test('refuses an unregistered number without showing the OTP screen', async ({ app, page }) => {
  await page.goto('/');

  await app.requestCode('9123456780');

  await expect(app.getText('Number not registered with any organisation')).toBeVisible();
  await expect(page.getByLabel('6-digit code')).toHaveCount(0);
});
