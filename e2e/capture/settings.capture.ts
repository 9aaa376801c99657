import { saveCollectionPoint } from '../../src/database/repositories/referenceRepository';
import { setAirplaneMode } from './steps/network';
import { demoLogins, expect, test } from './support/fixtures';

const referenceLists = [
  { name: 'commodities', formName: 'commodity', path: '/settings/commodities', rowName: 'Wheat' },
  {
    name: 'collection-points',
    formName: 'collection-point',
    path: '/settings/points',
    rowName: 'Shirur yard',
  },
  {
    name: 'warehouse-settings',
    formName: 'warehouse',
    path: '/settings/warehouses',
    rowName: 'Shirur warehouse',
  },
  { name: 'vehicles', formName: 'vehicle', path: '/settings/vehicles', rowName: 'MH 12' },
  { name: 'buyers', formName: 'buyer', path: '/settings/buyers', rowName: 'Bhima Agro Foods' },
];

test('reference lists and forms', async ({ app, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath('/settings');
  await app.capture('settings-filled');
  await app.pressButton(t('settings.organisation.description'));
  await app.capture('organisation-form-filled');
  for (const { name, formName, path, rowName } of referenceLists) {
    await app.openPath(path);
    await app.capture(`${name}-filled`);
    await app.pressButton(app.getName(rowName));
    await app.capture(`${formName}-form-editing`);
  }
  await app.pressButton(t('settings.archive'));
  await app.capture('buyer-archive-confirmation');
  await app.pressButton(t('settings.archive'));
  await app.capture('buyer-form-archived');
  await app.pressButton(t('common.back'));
  await expect(app.getText(t('settings.archived'))).toBeVisible();
  await app.capture('buyers-archived');
});

test('settings of a new organisation', async ({ app, organisation, t }) => {
  await app.signIn(organisation.admin);
  for (const name of ['rates', 'deductions']) {
    await app.openPath(`/settings/${name}`);
    await app.capture(`${name}-empty`);
  }
  for (const { name, formName, path } of referenceLists) {
    await app.openPath(path);
    await app.capture(`${name}-empty`);
    await app.openPath(`${path}/form`);
    await app.pressButton(
      t(formName === 'commodity' ? 'settings.commodities.saveAndSetRates' : 'common.save'),
    );
    await app.capture(`${formName}-form-validation-error`);
  }

  await setAirplaneMode(app, true);
  const name = app.getName('Shirur yard');
  await app.openPath('/settings/points');
  await app.pressButton(t('settings.points.add'));
  await app.fillFields({ [t('fields.name')]: name });
  await app.pressButton(t('common.save'));
  await app.capture('collection-points-pending');
  await organisation.writeAsAdmin((writeContext) =>
    saveCollectionPoint(writeContext, writeContext.createUuid(), { name }),
  );
  await setAirplaneMode(app, false);
  await expect(app.getText(t('sync.states.rejected'))).toBeVisible();
  await app.capture('collection-points-rejected');
  await app.pressButton(t('sync.states.rejected'));
  await app.capture('collection-point-form-rejected');

  await app.openPath('/settings/commodities/form');
  await app.fillFields({ [t('fields.name')]: app.getName('Onion') });
  await app.pressButton(t('settings.commodities.saveAndSetRates'));
  await expect(app.getButton(t('settings.rates.save'))).toBeVisible();
  await app.openPath('/settings/rates');
  await app.pressButton(app.getName('Onion'));
  await app.capture('rate-history-empty');
});

test('rates and deductions', async ({ app, variant, t }) => {
  await app.signIn(demoLogins.admin);
  await app.openPath('/settings/rates');
  await app.capture('rates-filled');
  await app.pressButton(app.getName('Wheat'));
  await app.capture('rate-history-filled');
  await app.pressButton(t('settings.rates.set'));
  await app.pressButton(t('settings.rates.save'));
  await app.capture('rate-form-validation-error');
  await app.fillFields({
    [t('common.gradeName', { grade: 'A' })]: variant.dataset === 'extreme' ? '399999.50' : '2650',
    [t('common.gradeName', { grade: 'B' })]: '24.75',
  });
  await app.capture('rate-form-filled');
  await app.pressButton(t('settings.rates.save'));
  await app.capture('rate-form-confirmation');
  await setAirplaneMode(app, true);
  await app.pressButton(t('settings.rates.confirm'));
  await app.capture('rate-history-pending');

  await app.openPath('/settings/deductions');
  await app.pressButton(app.getName('Wheat'));
  await app.capture('deduction-form-empty');
  await app.fillFields({
    [t('fields.handling_per_bag')]: '5000',
    [t('fields.moisture_limit_percent')]: '12',
  });
  await app.pressButton(t('common.save'));
  await app.capture('deduction-form-validation-error');
  await app.fillFields({
    [t('fields.tare_per_bag_kg')]: '0.5',
    [t('fields.handling_per_bag')]: '12',
    [t('fields.deduction_percent_per_point')]: '1.5',
  });
  await app.capture('deduction-form-filled');
  await app.pressButton(t('common.save'));
  await app.capture('deductions-filled');
});
