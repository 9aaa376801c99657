import { registerFarmer } from './steps/farmers';
import { setAirplaneMode } from './steps/network';
import { demoLogins, test } from './support/fixtures';

test('farmer list and detail', async ({ app, page, demo, t }) => {
  await app.signIn(demoLogins.admin);
  await app.captureQueryStates('farmers', '/farmers');
  await app.openPath('/farmers');
  await app.capture('farmers-filled');
  await page.getByRole('searchbox').fill('zzz');
  await app.getText(t('common.noResults.title')).waitFor();
  await app.capture('farmers-no-results');

  const [collection] = await demo.listServerRows('collections');
  const farmerPath = `/farmers/${collection.farmer_id}`;
  await app.openPath(farmerPath);
  await app.capture('farmer-filled');
  await app.pressButton(t('farmers.edit'));
  await app.capture('farmer-form-filled');
  await app.setDatabaseFault('failing');
  await app.pressButton(t('farmers.save'));
  await app.getText(t('common.notSaved')).waitFor();
  await app.capture('farmer-form-failure');
  await app.setDatabaseFault('none');
  await app.openPath(farmerPath);
  await app.pressButton(t('farmers.delete'));
  await app.capture('farmer-delete-dialog');
  await app.pressButton(t('farmers.delete'));
  await app.openPath(farmerPath);
  await app.capture('farmer-deleted');
});

test('farmer form', async ({ app, page, t }) => {
  await app.signIn(demoLogins.field);
  await setAirplaneMode(app, true);
  await app.openPath('/farmers/form');
  await app.capture('farmer-form-empty');
  await app.fillFields({ [t('fields.phone')]: '98220', [t('fields.bank_last4')]: '12' });
  await app.pressButton(t('farmers.save'));
  await app.capture('farmer-form-validation-error');
  await app.fillFields({ [t('fields.phone')]: '9000100001' });
  await app.capture('farmer-form-duplicate');
  await app.pressButton(t('common.back'));
  await app.capture('farmer-form-discard-dialog');
  await app.pressButton(t('common.discard'));

  await registerFarmer(app, 'SFP-0500');
  await app.capture('farmer-pending');
  await app.pressButton(t('farmers.card'));
  await app.capture('farmer-card-pending');
  await app.openPath('/farmers');
  await page.getByRole('searchbox').fill('SFP-0500');
  await app.getButton(t('sync.states.pending')).waitFor();
  await app.capture('farmers-pending');
});
