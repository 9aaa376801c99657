import { test } from './support/fixtures';

test('profile and privacy', async ({ app, demo, t }) => {
  await app.signIn(await demo.addMember(['field', 'collector', 'warehouse'], app.getName('Dilip Kadam')));
  await app.capture('home-several-roles');
  await app.openTab(t('tabs.Profile'));
  await app.capture('profile-filled');
  await app.pressButton(t('profile.signOut'));
  await app.capture('profile-sign-out-dialog');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('privacy.title'));
  await app.capture('privacy-filled');
});
