import { issueReceipt } from './steps/collections';
import { setAirplaneMode } from './steps/network';
import { captureSharedDocument } from './steps/printouts';
import { demoLogins, test } from './support/fixtures';

const A4_WIDTH_PX = 794;
const RESEND_DELAY_MS = 61_000;

test('sign-in and code entry', async ({ app, page, t }) => {
  async function requestCode(phoneNumber) {
    await app.fillFields({ [t('auth.phoneLabel')]: phoneNumber });
    await app.pressButton(t('auth.sendCode'));
  }
  await page.goto('/');
  await app.getButton(t('auth.sendCode')).waitFor();
  await app.capture('sign-in-empty');
  await requestCode('90000');
  await app.capture('sign-in-validation-error');
  await requestCode('9999999999');
  await app.getText(t('errors.phone_not_registered')).waitFor();
  await app.capture('sign-in-unregistered');
  await setAirplaneMode(app, true);
  await requestCode(demoLogins.admin.phoneNumber);
  await app.capture('sign-in-offline');
  await setAirplaneMode(app, false);

  await requestCode(demoLogins.admin.phoneNumber);
  await app.fillFields({ [t('auth.codeLabel')]: '482' });
  await app.capture('code-entry-filled');
  await page.clock.setSystemTime(Date.now() + RESEND_DELAY_MS);
  await app.fillFields({ [t('auth.codeLabel')]: '482913' });
  await page.getByRole('alert').waitFor();
  await app.capture('code-entry-wrong-code');
});

test('deactivated member', async ({ app, demo, t }) => {
  const member = await demo.addMember(['collector'], app.getName('Dilip Kadam'));
  await app.signIn(member);
  await setAirplaneMode(app, true);
  await issueReceipt(app);
  await demo.setMemberActive(member, false);
  await setAirplaneMode(app, false);
  await app.getText(t('auth.deactivated.title')).waitFor();
  await app.capture('deactivated-filled');
  await captureSharedDocument(app, 'unsynced-records-document', t('auth.deactivated.share'), A4_WIDTH_PX);
  await app.pressButton(t('profile.signOut'));
  await app.getButton(t('auth.sendCode')).waitFor();
  await app.capture('sign-in-deactivated');
});
