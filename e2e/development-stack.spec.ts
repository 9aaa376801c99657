import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { Backend } from '../dev/backend/Backend';
import { dropDatabase, getConfiguredDatabaseUrl, replaceDatabaseName } from '../dev/backend/databases';
import { findFreePort, LOOPBACK_HOST } from '../dev/backend/ports';
import { demoLogins } from '../dev/demo/demoLogins';
import { listQueue } from '../test/support/devices';
import { addDispatch, addStockedWarehouse } from '../test/support/stockRecords';
import { TestOrganisation } from '../test/support/TestOrganisation';

/** Metro compiles the whole app on the first request. */
const STARTUP_TIMEOUT_MS = 400_000;

function generateDatabaseUrl() {
  return replaceDatabaseName(getConfiguredDatabaseUrl(), `kothar_test_${randomBytes(6).toString('hex')}`);
}

test('signs in through the preview of `npm run dev` and shows the demo data', async ({ page }) => {
  test.setTimeout(2 * STARTUP_TIMEOUT_MS);
  const databaseUrl = generateDatabaseUrl();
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

test('rejects a sync item that breaks a domain rule while the server watches its source', async () => {
  const backend = await Backend.start({
    databaseUrl: generateDatabaseUrl(),
    host: LOOPBACK_HOST,
    port: await findFreePort(),
    watchesSource: true,
  });
  try {
    const organisation = await TestOrganisation.create(backend);
    const ids = await organisation.writeAsAdmin(addStockedWarehouse);
    const managerDevice = await organisation.createDevice(
      await organisation.addMember(['warehouse'], 'Meena Kulkarni'),
    );
    await organisation.writeAsAdmin((context) => addDispatch(context, ids, '500'));
    await managerDevice.write((context) => addDispatch(context, ids, '500'));
    await managerDevice.synchronize();
    expect(await listQueue(managerDevice)).toMatchObject([
      { state: 'rejected', last_error: { code: 'insufficient_stock' } },
    ]);
    await organisation.destroy();
  } finally {
    await backend.destroy();
  }
});
