import { createBackup, restoreBackup } from '../../test/support/backups';
import { addFarmer } from '../../test/support/records';
import { issueReceipt } from './steps/collections';
import { registerFarmer } from './steps/farmers';
import { setAirplaneMode } from './steps/network';
import { demoLogins, expect, test } from './support/fixtures';

test('a new farmer and their receipt that do not sync', async ({ app, page, demo, t }) => {
  await app.signIn(await demo.addMember(['field', 'collector'], app.getName('Dilip Kadam')));
  await app.openTab(t('tabs.Sync'));
  await app.capture('sync-empty');

  await setAirplaneMode(app, true);
  await registerFarmer(app, 'SFP-0500');
  await issueReceipt(app, { memberCode: 'SFP-0500' });
  await app.openPath('/');
  await app.capture('home-offline');
  await app.openTab(t('tabs.Sync'));
  await app.capture('sync-offline');
  await app.openTab(t('tabs.Profile'));
  await app.pressButton(t('profile.signOut'));
  await app.capture('profile-unsynced-dialog');
  await app.pressButton(t('common.cancel'));

  await page.route('**/api/sync', (route) => route.abort());
  await setAirplaneMode(app, false);
  await app.openTab(t('tabs.Sync'));
  await expect(async () => {
    await app.pressButton(t('sync.retryNow'));
    await expect(app.getText(t('sync.states.failed'))).toHaveCount(2, { timeout: 500 });
  }).toPass();
  await app.capture('sync-failed');

  await demo.writeAsAdmin((writeContext) => addFarmer(writeContext, { member_code: 'SFP-0500' }));
  await page.unroute('**/api/sync');
  await page.reload();
  await app.getText(t('sync.states.held')).waitFor();
  await app.capture('sync-rejected-and-held');
  await app.pressButton(t('common.discard'));
  await app.capture('sync-discard-refused');
  await page.reload();
  await app.pressButton(t('sync.editAndRetry'));
  await app.capture('farmer-form-rejected');
  await app.openPath('/');
  await app.capture('home-rejected');
  await app.pressButton(t('sync.states.pending'));
  await app.capture('receipt-held');
});

test('a receipt of a member who lost the role', async ({ app, page, demo, t }) => {
  const member = await demo.addMember(['collector'], app.getName('Dilip Kadam'));
  await app.signIn(member);
  await setAirplaneMode(app, true);
  await issueReceipt(app);
  await demo.setMemberRoles(member, ['field']);
  await setAirplaneMode(app, false);
  await app.getText(t('collections.receipt.rejectedMessage')).waitFor();
  await app.capture('receipt-rejected');
  await app.pressButton(t('collections.receipt.rejectedMessage'));
  await page.getByText(t('sync.review.open')).waitFor();
  await app.capture('sync-rejected-receipt');
  await app.pressButton(t('common.discard'));
  await app.capture('sync-discard-dialog');
});

test('a receipt after a restore of the server', async ({ app, page, backend, demo, t }, testInfo) => {
  const backupDirectory = await createBackup(backend, testInfo.outputPath());
  await demo.writeAsAdmin((context) => addFarmer(context, { member_code: 'SFP-0500' }));
  await app.signIn(demoLogins.collector);
  await issueReceipt(app, { memberCode: 'SFP-0500' });
  await app.getText(t('collections.receipt.synced')).waitFor();

  await restoreBackup(backend, backupDirectory);
  await page.reload();
  await app.signIn(demoLogins.collector);
  await app.openTab(t('tabs.Sync'));
  await app.getText(t('sync.replayMessage')).waitFor();
  await expect(app.getButton(t('sync.syncNow'))).toBeEnabled();
  await app.capture('sync-after-restore');
});

test('the first pull', async ({ app, page, backend, t }) => {
  // The first two pages have 20 rows each. The third is never answered.
  let pageCount = 0;
  await page.route('**/api/changes*', async (route) => {
    pageCount += 1;
    if (pageCount <= 2)
      await route.continue({
        url: route
          .request()
          .url()
          .replace(/limit=\d+/, 'limit=20'),
      });
  });
  await page.goto('/');
  await app.fillFields({ [t('auth.phoneLabel')]: demoLogins.collector.phoneNumber });
  await app.pressButton(t('auth.sendCode'));
  await app.getText(t('auth.otpTitle')).waitFor();
  await app.fillFields({ [t('auth.codeLabel')]: backend.inbox.getLatestCode(demoLogins.collector.email) });
  await app.getText(t('sync.incompleteData')).waitFor();
  await app.capture('home-first-pull');
  await app.openTab(t('tabs.Sync'));
  await app.capture('sync-first-pull');
  await app.openPath('/collections/new');
  await app.capture('collection-form-first-pull');
});
