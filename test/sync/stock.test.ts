import { getPlanFingerprint } from '../../domain/trips/trip';
import { discardRejectedItem, retryRejectedItem } from '../../src/database/queue/rejectedItems';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { listLedgerEntries } from '../../src/database/repositories/ledgerQueries';
import {
  getProduceTrace,
  listMovementSources,
  listTripSources,
} from '../../src/database/repositories/traceQueries';
import { changeTripStatus } from '../../src/database/repositories/tripRepository';
import { getRow } from '../../src/database/rows';
import { collections } from '../../src/database/tables/collections';
import { stockMovements } from '../../src/database/tables/stockTables';
import { trips } from '../../src/database/tables/tripTables';
import { listLocalRows, listQueue, synchronizeWithTimeout } from '../support/devices';
import { setUpBackend } from '../support/setUpBackend';
import {
  addAdjustment,
  addDispatch,
  addPickup,
  addReceipt,
  addStockReferenceData,
  addTrip,
  advanceTrip,
  buildLine,
  getStockKg,
} from '../support/stockRecords';

const FIRST_PAGE = { offset: 0, limit: 30 };
const fixture = setUpBackend();
let ids, first, second;

beforeEach(async () => {
  const { organisation } = fixture;
  ids = await organisation.writeAsAdmin(addStockReferenceData);
  first = organisation.adminDevice;
  second = await organisation.createDevice(
    await organisation.addMember(['warehouse', 'logistics'], 'Meena Kulkarni'),
  );
});

/** Syncs `first`, then `second`, then `first` again so that it sees the result. */
async function synchronizeBoth() {
  for (const device of [first, second, first]) await device.synchronize();
}

/** Runs `work` on each device while it is offline, and then syncs both. */
async function writeOnBoth(work) {
  for (const device of [first, second]) await device.write(work);
  await synchronizeBoth();
}

const getBothStocks = async (warehouseId = ids.shirurId) => [
  await getStockKg(first, warehouseId),
  await getStockKg(second, warehouseId),
];
const listErrors = async (device) =>
  (await listQueue(device)).map((item) => item.last_error?.code ?? item.state);

describe('one collection', () => {
  const receiveOne = (context) => addReceipt(context, ids, { collection_ids: [ids.collectionIds[0]] });
  const voidOne = (context) => voidCollection(context, ids.collectionIds[0], 'Wrong weight');

  it('adds to stock once when two devices receive it', async () => {
    await writeOnBoth(receiveOne);
    expect(await getBothStocks()).toEqual(['515.00', '515.00']);
  });

  it('tells the second device who received it', async () => {
    await writeOnBoth(receiveOne);
    expect(await listQueue(second)).toMatchObject([
      { last_error: { code: 'collection_already_received', params: { member: 'Anita Deshmukh' } } },
    ]);
  });

  it("keeps the other device's movement when the rejected receipt is discarded", async () => {
    await writeOnBoth(receiveOne);
    const [item] = await listQueue(second);
    await second.write((context) => discardRejectedItem(context, item.id));
    expect(await listLocalRows(second, stockMovements)).toEqual(await listLocalRows(first, stockMovements));
  });

  it('applies a dispatch whose own receipt was rejected when the stock is there', async () => {
    await first.write(receiveOne);
    await second.write(receiveOne);
    await second.write((context) => addDispatch(context, ids, '500'));
    await synchronizeBoth();
    expect(await getBothStocks()).toEqual(['15.00', '15.00']);
  });

  it('rolls back a receipt that arrives after a void, and the dispatch that drew on it', async () => {
    await first.write(voidOne);
    await second.write(receiveOne);
    await second.write((context) => addDispatch(context, ids, '500'));
    await synchronizeBoth();
    expect(await listErrors(second)).toEqual(['collection_not_available', 'insufficient_stock']);
    expect(await listLocalRows(second, stockMovements)).toEqual([]);
  });

  it('rolls back a void that arrives after the receipt', async () => {
    await first.write(voidOne);
    await second.write(receiveOne);
    await second.synchronize();
    await first.synchronize();
    expect(await listErrors(first)).toEqual(['collection_not_voidable']);
    expect(await first.read((db) => getRow(db, collections, ids.collectionIds[0]))).toMatchObject({
      status: 'in_warehouse',
    });
  });

  it('adds to stock once when a trip delivers it and the manager also receives it', async () => {
    await first.write((context) =>
      addPickup(context, ids, {
        dest_warehouse_id: ids.shirurId,
        statuses: ['loaded', 'in_transit', 'delivered'],
      }),
    );
    await second.write(receiveOne);
    await synchronizeBoth();
    expect(await getBothStocks()).toEqual(['515.00', '515.00']);
  });
});

describe('with 815 kg in stock', () => {
  beforeEach(async () => {
    await first.write((context) => addReceipt(context, ids));
    await synchronizeBoth();
  });

  it('leaves 315 kg on both devices after each dispatches 500 kg', async () => {
    await writeOnBoth((context) => addDispatch(context, ids, '500'));
    expect(await getBothStocks()).toEqual(['315.00', '315.00']);
    expect(await listErrors(second)).toEqual(['insufficient_stock']);
  });

  it('replaces a rejected dispatch with its correction', async () => {
    await writeOnBoth((context) => addDispatch(context, ids, '500'));
    const [item] = await listQueue(second);
    await second.write((context) => addDispatch(context, ids, '300', { id: item.row_id }));
    await synchronizeBoth();
    expect(await getBothStocks()).toEqual(['15.00', '15.00']);
    expect(await listQueue(second)).toEqual([]);
  });

  it('leaves 800 kg after each device counts 800 kg', async () => {
    await writeOnBoth((context) => addAdjustment(context, ids, 'count', '800'));
    expect(await getBothStocks()).toEqual(['800.00', '800.00']);
  });

  it('counts a dispatch once when the response to its push is lost', async () => {
    await second.write((context) => addDispatch(context, ids, '500'));
    await synchronizeWithTimeout(second, '/sync', { isDelivered: true });
    await synchronizeBoth();
    expect(await getBothStocks()).toEqual(['315.00', '315.00']);
  });

  it("orders the ledger by posting, with each movement's balance", async () => {
    await second.write((context) => addDispatch(context, ids, '15'));
    await first.write((context) => addDispatch(context, ids, '100'));
    await synchronizeBoth();
    const entries = await second.read((db) =>
      listLedgerEntries(db, { warehouseId: ids.shirurId }, FIRST_PAGE),
    );
    expect(entries.map(({ movement }) => movement.balance_kg)).toEqual([
      '700.00',
      '715.00',
      '815.00',
      '515.00',
    ]);
  });

  it('rejects a load edit that arrives after loading, and delivers what was loaded', async () => {
    const id = await first.write((context) => addTrip(context, ids, '500.00'));
    await synchronizeBoth();
    await first.write((context) => advanceTrip(context, id, ['loaded']));
    await second.write((context) => addTrip(context, ids, '800.00', { id }));
    await synchronizeBoth();
    await second.write((context) => advanceTrip(context, id, ['in_transit', 'delivered']));
    await synchronizeBoth();
    expect(await listErrors(second)).toEqual(['trip_not_editable']);
    expect(await getBothStocks(ids.nashikId)).toEqual(['500.00', '500.00']);
  });

  describe('a trip that was delivered offline but whose loading is rejected', () => {
    let tripId;

    beforeEach(async () => {
      await first.write((context) => addDispatch(context, ids, '500'));
      tripId = await second.write((context) =>
        addTrip(context, ids, '600.00', { statuses: ['loaded', 'in_transit', 'delivered'] }),
      );
      await synchronizeBoth();
    });

    it('rolls back the held delivery too', async () => {
      expect(await listErrors(second)).toEqual(['insufficient_stock', 'held', 'held']);
      expect(await getStockKg(second, ids.nashikId)).toBe('0.00');
      expect(await listLocalRows(second, trips)).toMatchObject([{ status: 'planned' }]);
    });

    it('shows the delivery again on a retry', async () => {
      const [item] = await listQueue(second);
      await second.write((context) => retryRejectedItem(context, item.id));
      expect(await getStockKg(second, ids.nashikId)).toBe('600.00');
    });

    it('repeats every status change for the corrected load', async () => {
      await second.write((context) => addTrip(context, ids, '300.00', { id: tripId }));
      await synchronizeBoth();
      expect(await listQueue(second)).toEqual([]);
      expect(await getBothStocks(ids.nashikId)).toEqual(['300.00', '300.00']);
    });
  });

  it('does not repeat a weighed delivery for a corrected load', async () => {
    await first.write((context) => addDispatch(context, ids, '500'));
    const id = await second.write((context) =>
      addTrip(context, ids, '600.00', { statuses: ['loaded', 'in_transit'] }),
    );
    await second.write((context) =>
      changeTripStatus(context, { id, status: 'delivered', weighed_load: [buildLine(ids, '598')] }),
    );
    await synchronizeBoth();
    await second.write((context) => addTrip(context, ids, '300.00', { id }));
    await synchronizeBoth();
    expect(await listLocalRows(first, trips)).toMatchObject([{ status: 'in_transit' }]);
    expect(await getBothStocks(ids.nashikId)).toEqual(['0.00', '0.00']);
  });

  it('refuses to load a plan that was edited after it was shown', async () => {
    const id = await first.write((context) => addTrip(context, ids, '500.00'));
    const plan_fingerprint = getPlanFingerprint(await first.read((db) => getRow(db, trips, id)));
    await first.write((context) => addTrip(context, ids, '800.00', { id }));
    await expect(
      first.write((context) => changeTripStatus(context, { id, status: 'loaded', plan_fingerprint })),
    ).rejects.toMatchObject({ code: 'trip_plan_changed' });
  });

  describe('after a transfer of 600 kg and a dispatch of 550 kg from its destination', () => {
    let tripId, dispatchId;

    beforeEach(async () => {
      tripId = await second.write((context) =>
        addTrip(context, ids, '600.00', { statuses: ['loaded', 'in_transit', 'delivered'] }),
      );
      dispatchId = await second.write((context) =>
        addDispatch(context, ids, '550', { warehouse_id: ids.nashikId }),
      );
      await second.synchronize();
    });

    it('lists the receipts of the trip', async () => {
      expect(
        await second.read(async (db) => listTripSources(db, await getRow(db, trips, tripId), FIRST_PAGE)),
      ).toMatchObject([
        { farmerName: 'Ramesh Patil', qtyKg: '515.00' },
        { farmerName: 'Ramesh Patil', qtyKg: '85.00' },
      ]);
    });

    it('lists the receipts of the dispatch', async () => {
      expect(await second.read((db) => listMovementSources(db, dispatchId, FIRST_PAGE))).toMatchObject([
        { collection: { id: ids.collectionIds[0] }, qtyKg: '515.00' },
        { collection: { id: ids.collectionIds[1] }, qtyKg: '35.00' },
      ]);
    });

    it('shows where the produce of a receipt went', async () => {
      expect(
        await second.read(async (db) =>
          getProduceTrace(db, await getRow(db, collections, ids.collectionIds[1])),
        ),
      ).toMatchObject({
        steps: [
          { movement: { kind: 'receipt' }, qtyKg: '300.00' },
          { movement: { kind: 'transfer_out' }, qtyKg: '-85.00' },
          { movement: { kind: 'dispatch' }, qtyKg: '-35.00' },
        ],
        remainingKg: '265.00',
      });
    });
  });
});
