import { addDispatch, addStockedWarehouse, addTrip } from '../../test/support/stockRecords';
import { selectChip, selectOption } from './steps/controls';
import { setAirplaneMode } from './steps/network';
import { capturePrintout } from './steps/printouts';
import { findRowId } from './steps/rows';
import { fillWeighedQuantity, openRejectedChange } from './steps/stock';
import { demoLogins, expect, test } from './support/fixtures';

const A4_WIDTH_PX = 595;
const SHIRUR_POSITION = { latitude: 18.83, longitude: 74.37, accuracy: 6 };

async function getTripPath(demo, status) {
  return `/trips/${await findRowId(demo, 'trips', `status = '${status}'`)}`;
}

test('trips in each status', async ({ app, demo, t }) => {
  await app.signIn(demoLogins.logistics);
  await app.openPath('/trips');
  await app.capture('trips-filled');
  for (const status of ['planned', 'in_transit', 'delivered', 'cancelled', 'loaded']) {
    await app.openPath(await getTripPath(demo, status));
    await app.capture(`trip-${status.replace('_', '-')}`);
  }
  await app.pressButton(t('trips.actions.cancelled'));
  await app.capture('trip-cancel-confirmation');
  await app.pressButton(t('common.notNow'));
  await app.openPath(`${await getTripPath(demo, 'in_transit')}/receipts`);
  await app.capture('trip-sources-filled');
  await app.openPath(`/trips/form?tripId=${await findRowId(demo, 'trips', `status = 'loaded'`)}`);
  await app.capture('trip-form-not-editable');
});

test('delivery and challan', async ({ app, demo, t }) => {
  await app.signIn(demoLogins.logistics);
  await app.openPath(`${await getTripPath(demo, 'planned')}/challan`);
  await app.capture('challan-draft');
  await app.openPath(await getTripPath(demo, 'in_transit'));
  await app.pressButton(t('trips.challan.title'));
  await app.capture('challan-filled');
  await capturePrintout(app, 'challan-printed', t('common.print'), A4_WIDTH_PX);
  await app.pressButton(t('common.back'));
  await app.pressButton(t('trips.actions.delivered'));
  await app.capture('trip-delivery-no-location');
  await fillWeighedQuantity(app, '0');
  await app.pressButton(t('trips.delivery.save'));
  await app.capture('trip-delivery-validation-error');
});

test('planning a trip', async ({ app, context, page, t }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(SHIRUR_POSITION);
  await app.signIn(demoLogins.logistics);
  await setAirplaneMode(app, true);
  await app.openPath('/trips');
  await app.pressButton(t('trips.form.add'));
  await app.pressButton(t('trips.form.save'));
  await app.capture('trip-form-validation-error');
  await selectOption(app, t('fields.origin'), app.getName('Shirur yard'));
  await selectOption(app, t('fields.destination'), app.getName('Bhima Agro Foods'));
  await selectOption(app, t('fields.vehicle_id'), 'MH 12 AB 4321');
  await app.pressButton(t('trips.form.chooseCollections'));
  await page.getByRole('checkbox').first().click();
  await app.pressButton(t('common.done'));
  await app.capture('trip-form-from-point');
  await selectOption(app, t('fields.origin'), app.getName('Shirur warehouse'));
  await app.fillFields({ [`${app.getName('Wheat')} A`]: '100000' });
  await app.capture('trip-form-over-capacity');
  await app.fillFields({ [`${app.getName('Wheat')} A`]: '250' });
  await app.pressButton(t('trips.form.save'));
  await app.capture('trip-pending');
  await app.pressButton(t('trips.actions.loaded'));
  await app.capture('trip-load-confirmation');
  await app.pressButton(t('trips.actions.loaded'));
  await app.capture('trip-status-saved');
  await app.pressButton(t('common.back'));
  await selectChip(app, t('trips.statuses.loaded'));
  await app.capture('trips-pending');
});

test('trips of a new organisation', async ({ app, organisation, t }) => {
  await app.signIn(organisation.admin);
  await app.openPath('/trips');
  await app.capture('trips-empty');
  await selectChip(app, t('trips.statuses.loaded'));
  await app.capture('trips-no-results');
  await app.pressButton(t('trips.form.add'));
  await app.capture('trip-form-empty');
});

test('rejected trip', async ({ app, organisation, t }) => {
  const ids = await organisation.writeAsAdmin(addStockedWarehouse);
  const tripId = await organisation.writeAsAdmin((writeContext) => addTrip(writeContext, ids, '500.00'));
  await app.signIn(await organisation.addMember(['logistics']));
  await setAirplaneMode(app, true);
  await app.openPath(`/trips/${tripId}`);
  await app.pressButton(t('trips.actions.loaded'));
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: t('trips.actions.loaded') })
    .click();
  await expect(app.getText(t('sync.states.pending'))).toBeVisible();
  await app.openPath(`/trips/${tripId}/receipts`);
  await app.capture('trip-sources-pending');
  await app.openPath(`/trips/${tripId}`);
  await organisation.writeAsAdmin((writeContext) => addDispatch(writeContext, ids, '600'));
  await setAirplaneMode(app, false);
  await expect(app.getButton(t('sync.states.rejected'))).toBeVisible();
  await app.capture('trip-rejected');
  await openRejectedChange(app);
  await app.capture('trip-form-rejected');
});
