import { screen, waitFor } from '@testing-library/react-native';

import { trips } from '../../src/database/tables/tripTables';
import { expectText, fillFields, pressControl, renderApp } from '../support/renderApp';
import { addStockedWarehouse, addStockReferenceData, addTrip, getStockKg } from '../support/stockRecords';

const ACTION_LABELS = [
  'Mark as loaded',
  'Mark as in transit',
  'Mark as delivered',
  'Edit trip',
  'Cancel trip',
];

function renderTrip(tripOverrides, { subpath = '', ...options } = {}) {
  return renderApp({
    roles: ['logistics'],
    async seed(context) {
      const ids = await addStockedWarehouse(context);
      return { ...ids, tripId: await addTrip(context, ids, '500.00', tripOverrides) };
    },
    path: ({ tripId }) => `trips/${tripId}${subpath}`,
    ...options,
  });
}

async function listOfferedActions() {
  await expectText('Shirur warehouse → Nashik warehouse');
  return ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));
}

const expectTrips = (app, expected) =>
  waitFor(async () => expect(await app.listRows(trips)).toMatchObject(expected));

it.each([
  [[], ['Mark as loaded', 'Edit trip', 'Cancel trip']],
  [['loaded'], ['Mark as in transit', 'Cancel trip']],
  [['loaded', 'in_transit'], ['Mark as delivered']],
  [['loaded', 'in_transit', 'delivered'], []],
  [['cancelled'], []],
])('offers only the next actions after %j', async (statuses, expected) => {
  await renderTrip({ statuses });
  expect(await listOfferedActions()).toEqual(expected);
});

it('offers a warehouse manager no action', async () => {
  await renderTrip({}, { roles: ['warehouse'] });
  expect(await listOfferedActions()).toEqual([]);
});

it("stamps a status change with the device's position", async () => {
  const location = {
    getPermission: async () => 'granted',
    watchPosition(onFix) {
      onFix({ lat: 18.83, lng: 74.37, accuracyM: 6 });
      return () => undefined;
    },
  };
  const app = await renderTrip({}, { adapters: { location } });
  await expectText('Location found, ±6 m');
  await pressControl('Mark as loaded');
  await pressControl('Mark as loaded');
  await expectTrips(app, [{ status_events: [{ status: 'loaded', lat: 18.83, lng: 74.37 }] }]);
});

it('confirms a status change', async () => {
  await renderTrip({});
  await pressControl('Mark as loaded');
  await pressControl('Mark as loaded');
  await expectText('Saved on this phone');
});

it('adds the weighed quantity to the destination on delivery', async () => {
  const app = await renderTrip({ statuses: ['loaded', 'in_transit'] }, { subpath: '/delivery' });
  await fillFields({ 'Weighed on arrival: Wheat A': '494' });
  await pressControl('Confirm delivery');
  await waitFor(async () => expect(await getStockKg(app, app.ids.nashikId)).toBe('494.00'));
});

it("shares the challan offline, with a driver's name kept as text", async () => {
  const { adapters } = await renderTrip(
    { driver_name: '<b>Dilip', statuses: ['loaded'] },
    { subpath: '/challan' },
  );
  await pressControl('Share');
  await waitFor(() =>
    expect(adapters.documents.shareHtmlAsPdf).toHaveBeenCalledWith(
      expect.stringContaining('&lt;b&gt;Dilip'),
      expect.stringMatching(/^SFP-DC-270110-/),
    ),
  );
});

describe('the form', () => {
  async function chooseRoute(origin, destination) {
    await pressControl('From: Choose');
    await pressControl(origin);
    await pressControl('To: Choose');
    await pressControl(destination);
  }

  it('refuses more than the stock', async () => {
    await renderApp({ seed: addStockedWarehouse, path: 'trips/form' });
    await chooseRoute(/Shirur warehouse/, /Godavari Mills/);
    await fillFields({ 'Wheat A': '816' });
    await pressControl('Save trip');
    await expectText('This is more than the stock');
  });

  it('requires a load', async () => {
    await renderApp({ seed: addStockedWarehouse, path: 'trips/form' });
    await chooseRoute(/Shirur warehouse/, /Godavari Mills/);
    await pressControl('Save trip');
    await expectText('Add something to carry');
  });

  it('plans the collections of a collection point', async () => {
    const app = await renderApp({ seed: addStockReferenceData, path: 'trips/form' });
    await chooseRoute(/Shirur yard/, /Nashik warehouse/);
    await pressControl('Choose collections');
    await pressControl('Select all');
    await expectText('2 receipts');
    await pressControl('Done');
    await pressControl('Save trip');
    await expectTrips(app, [
      { origin: 'Shirur yard', driver_name: 'Dilip Kadam', load: [{ qty_kg: '815.00' }] },
    ]);
  });

  it('confirms a new trip', async () => {
    await renderApp({ seed: addStockedWarehouse, path: 'trips/form' });
    await chooseRoute(/Shirur warehouse/, /Godavari Mills/);
    await fillFields({ 'Wheat A': '500' });
    await pressControl('Save trip');
    await expectText('Saved on this phone');
  });

  it('says in words that the load exceeds the capacity of the vehicle', async () => {
    await renderApp({ seed: addStockedWarehouse, path: 'trips/form' });
    await chooseRoute(/Shirur warehouse/, /Godavari Mills/);
    await fillFields({ 'Wheat A': '701' });
    await expectText('Load is too heavy');
  });

  it('edits the load of a planned trip', async () => {
    const app = await renderTrip({});
    await pressControl('Edit trip');
    await fillFields({ 'Wheat A': '300' });
    await pressControl('Save trip');
    await expectTrips(app, [{ load: [{ qty_kg: '300.00' }] }]);
  });
});
