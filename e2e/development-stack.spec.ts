import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { dropDatabase, getConfiguredDatabaseUrl, replaceDatabaseName } from '../dev/backend/databases';
import { demoLogins } from '../dev/demo/demoLogins';

/** Metro compiles the whole app on the first request. */
const STARTUP_TIMEOUT_MS = 400_000;

test('signs in through the preview of `npm run dev` and shows the demo data', async ({ page }) => {
  test.setTimeout(2 * STARTUP_TIMEOUT_MS);
  const databaseUrl = replaceDatabaseName(
    getConfiguredDatabaseUrl(),
    `kothar_test_${randomBytes(6).toString('hex')}`,
  );
  const stack = spawn(process.execPath, ['--import', 'tsx', 'dev/startDevelopment.ts'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(stack, 'exit');
  let output = '';
  stack.stdout.on('data', (chunk) => (output += chunk));

  try {
    await expect.poll(() => output, { timeout: STARTUP_TIMEOUT_MS }).toContain('Kothar is running');
    await page.goto(/http:\S+\/preview/.exec(output)[0], { waitUntil: 'commit' });
    const app = page.frameLocator('iframe');
    await app
      .getByLabel('Registered mobile number')
      .fill(demoLogins.admin.phoneNumber, { timeout: STARTUP_TIMEOUT_MS });
    await app.getByRole('button', { name: 'Send code' }).click();
    await expect(page.locator('#code')).toHaveText(/\d{6}/);
    await app.getByLabel('6-digit code').fill(await page.locator('#code').innerText());

    await expect(app.getByText('120 registered')).toBeVisible({ timeout: 120_000 });
  } finally {
    stack.kill('SIGINT');
    await exit;
    await dropDatabase(databaseUrl);
  }
});
