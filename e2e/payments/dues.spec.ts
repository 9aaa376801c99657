import { readFile } from 'node:fs/promises';

import { readWorkbook } from '../../test/support/readRegister';
import { expect, test } from '../support/fixtures';

/** Returns the path of the downloaded file. */
async function downloadWithButton(app, buttonName) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  return download.path();
}

test('shows ₹6,132.50 due on the screen, the statement and the export', async ({
  app,
  page,
  organisation,
}) => {
  await organisation.addReferenceData();
  await app.signIn(organisation.admin);

  await test.step('record a collection of ₹13,132.50', async () => {
    await app.pressButton(/^Collections/);
    await app.fillCollection();
    await app.pressButton('Save and issue receipt');
    await expect(page.getByTestId('receipt')).toContainText('Amount₹13,132.50');
  });

  await test.step('record an advance of ₹2,000 and a payment of ₹5,000', async () => {
    await page.goto('/');
    await app.pressButton(/^Payments/);
    await expect(app.getText('Due to farmers')).toBeVisible();
    await app.pressButton('Ramesh Patil');
    await app.pressButton('Give advance');
    await app.fillFields({ Amount: '2,000' });
    await app.pressButton('Save advance');
    await expect(page.getByTestId('balance-card')).toContainText('Due₹11,132.50');
    await app.pressButton(/^Pay$/);
    await app.fillFields({ Amount: '5,000' });
    await app.pressButton('Save payment');
  });

  await test.step("read the farmer's account", async () => {
    await expect(page.getByTestId('balance-card')).toContainText(
      'Supplied₹13,132.50Paid₹7,000.00Due₹6,132.50',
    );
  });

  await test.step('share the statement', async () => {
    await app.pressButton('Statement');
    await expect(app.getText('Closing balance').locator('..')).toContainText('₹6,132.50 due');
    const statementPath = await downloadWithButton(app, 'Share');
    expect(await readFile(statementPath, 'utf8')).toMatch(/Closing balance[^₹]*₹6,132\.50/);
  });

  await test.step('export the dues', async () => {
    await page.goto('/');
    await app.openTab('Reports');
    await app.pressButton('Export');
    await expect(app.getButton(/^Ledger entries/)).toContainText('2 rows');
    expect(await readWorkbook(await downloadWithButton(app, /^Dues/))).toMatchObject([
      {
        Farmer: 'Ramesh Patil',
        'Supplied (₹)': 13132.5,
        'Advances (₹)': 2000,
        'Payments (₹)': 5000,
        'Due (₹)': 6132.5,
      },
    ]);
  });
});
