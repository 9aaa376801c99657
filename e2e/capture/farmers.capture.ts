import { demoLogins, test } from './support/fixtures';

test('farmer list', async ({ app, page, t }) => {
  await app.signIn(demoLogins.admin);
  await app.capture('home-admin');
  await app.captureQueryStates('farmers', '/farmers');
  await app.openPath('/farmers');
  await app.capture('farmers-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.capture('farmers-no-results');
  await app.openPath('/farmers/form');
  await app.pressButton(t('farmers.save'));
  await app.capture('farmer-form-validation-error');
});

test('farmer list of a new organisation', async ({ app, organisation }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/farmers');
  await app.capture('farmers-empty');
});
