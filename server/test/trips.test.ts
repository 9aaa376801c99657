import { beforeEach, describe, expect, it } from 'vitest';

import { voidCollectionOperation } from '../../domain/collection';
import { buildItem } from './support/items';
import { runAsMember } from './support/members';
import { buildJourneyItems, buildStatusItem, createStockFixture, listOutcomes } from './support/stock';

let stock, manager, coordinator, collection;

beforeEach(async () => {
  stock = await createStockFixture();
  ({ manager, coordinator } = stock);
  collection = await stock.addCollection(10_000);
});

const getLastOutcome = async (...items) => listOutcomes(await coordinator.push(...items)).at(-1);

describe('a trip from a warehouse', () => {
  let trip;

  beforeEach(async () => {
    await manager.push(stock.buildReceiveItem([collection]));
    trip = stock.buildTripItem('10000.00');
  });

  const buildEditItem = (qtyKg) => stock.buildTripItem(qtyKg, { id: trip.payload.id });

  it('moves the load from the origin to the destination', async () => {
    await coordinator.push(...buildJourneyItems(stock.buildTripItem('4000.00')));
    expect([await stock.getBalance(), await stock.getBalance(stock.nashikId)]).toEqual([
      '6000.00',
      '4000.00',
    ]);
  });

  it('audits only the changed fields of an edit that lost to a later one', async () => {
    const { id } = trip.payload;
    const overrides = { id, driver_name: 'Sunil More', updated_at: '2026-01-01T00:00:00.000Z' };
    await coordinator.push(trip, stock.buildTripItem('10000.00', overrides));
    const { body } = await stock.admin.get('/audit').query({ row_id: id });
    expect(body.entries[0].new_values).toEqual({ driver_name: 'Sunil More' });
  });

  it('rejects loading more than the stock balance', async () => {
    expect(await getLastOutcome(...buildJourneyItems(stock.buildTripItem('10000.01'), ['loaded']))).toBe(
      'insufficient_stock',
    );
  });

  it('loads none of its lines when one exceeds its balance', async () => {
    const load = [stock.buildLine('100.00'), stock.buildLine('1.00', 'B')];
    await coordinator.push(...buildJourneyItems(stock.buildTripItem('0', { load }), ['loaded']));
    expect(await stock.getBalance()).toBe('10000.00');
  });

  it('keeps the grades of a mixed load apart', async () => {
    await manager.push(stock.buildAdjustmentItem('increase', '50', { grade: 'B' }));
    const load = [stock.buildLine('100.00'), stock.buildLine('20.00', 'B')];
    await coordinator.push(...buildJourneyItems(stock.buildTripItem('0', { load })));
    const statement =
      'SELECT grade, collection_id, remaining_kg FROM stock_lots WHERE warehouse_id = $1 ORDER BY grade';
    expect(await stock.query(statement, [stock.nashikId])).toEqual([
      { grade: 'A', collection_id: collection.id, remaining_kg: '100.00' },
      { grade: 'B', collection_id: null, remaining_kg: '20.00' },
    ]);
  });

  it('returns the load to the origin when it is cancelled after loading', async () => {
    await coordinator.push(...buildJourneyItems(stock.buildTripItem('5000.00'), ['loaded', 'cancelled']));
    expect(await stock.getBalance()).toBe('10000.00');
  });

  it('releases the allocations of a cancelled trip and creates no lot', async () => {
    await coordinator.push(...buildJourneyItems(trip, ['loaded', 'cancelled']));
    expect(await stock.query('SELECT remaining_kg FROM stock_lots')).toEqual([{ remaining_kg: '10000.00' }]);
    expect(await stock.getCollectionStatus(collection)).toBe('in_warehouse');
  });

  it('posts the full load and an adjustment when less is weighed on arrival', async () => {
    await coordinator.push(
      ...buildJourneyItems(trip, ['loaded', 'in_transit']),
      buildStatusItem(trip, 'delivered', { weighed_load: [stock.buildLine('9940')] }),
    );
    const statement =
      'SELECT kind, qty_kg, trip_id FROM stock_movements WHERE warehouse_id = $1 ORDER BY sequence';
    expect(await stock.query(statement, [stock.nashikId])).toEqual([
      { kind: 'transfer_in', qty_kg: '10000.00', trip_id: trip.payload.id },
      { kind: 'adjustment', qty_kg: '-60.00', trip_id: trip.payload.id },
    ]);
  });

  it('traces a dispatch from the destination to the original collection', async () => {
    await coordinator.push(...buildJourneyItems(trip));
    const dispatch = stock.buildDispatchItem('70', { warehouse_id: stock.nashikId });
    await manager.push(dispatch);
    expect(await stock.listAllocations(dispatch.payload.id)).toEqual([
      { collection_id: collection.id, qty_kg: '70.00' },
    ]);
  });

  it('rejects an edit that arrives after loading', async () => {
    expect(await getLastOutcome(...buildJourneyItems(trip, ['loaded']), buildEditItem('1.00'))).toBe(
      'trip_not_editable',
    );
  });

  it('rejects the loading of a plan that another device changed', async () => {
    expect(await getLastOutcome(trip, buildEditItem('1.00'), buildStatusItem(trip, 'loaded'))).toBe(
      'trip_plan_changed',
    );
  });

  it('loads once when two devices mark it loaded', async () => {
    expect(
      await getLastOutcome(...buildJourneyItems(stock.buildTripItem('10.00'), ['loaded', 'loaded'])),
    ).toBe('superseded');
    expect(await stock.getBalance()).toBe('9990.00');
  });

  it.each([
    [['in_transit']],
    [['loaded', 'delivered']],
    [['loaded', 'in_transit', 'cancelled']],
    [['cancelled', 'loaded']],
  ])('rejects the last of %j', async (statuses) => {
    expect(await getLastOutcome(...buildJourneyItems(trip, statuses))).toBe('invalid_trip_transition');
  });

  it('rejects a destination that is the origin', async () => {
    expect(await getLastOutcome(stock.buildTripItem('1.00', { dest_warehouse_id: stock.shirurId }))).toBe(
      'invalid_field',
    );
  });

  it('rejects a trip from a warehouse manager', async () => {
    expect(listOutcomes(await manager.push(trip))).toEqual(['permission_denied']);
  });

  it('delivers no trips to a collector', async () => {
    await coordinator.push(trip);
    expect(await stock.collector.listRows('trips')).toEqual([]);
  });

  it('refuses a change to a loaded plan in SQL', async () => {
    await coordinator.push(...buildJourneyItems(trip, ['loaded']));
    await expect(runAsMember(stock.admin, `UPDATE trips SET load = '[]'`)).rejects.toThrow(
      'permission denied',
    );
  });
});

describe('a trip from a collection point', () => {
  let trip;

  beforeEach(() => {
    trip = stock.buildPickupItem(collection);
  });

  it('puts its collections in the destination warehouse', async () => {
    await coordinator.push(...buildJourneyItems(trip));
    expect(await stock.getBalance(stock.nashikId)).toBe('10000.00');
    expect(await stock.getCollectionStatus(collection)).toBe('in_warehouse');
  });

  it('marks its collections dispatched on delivery to a buyer', async () => {
    await coordinator.push(
      ...buildJourneyItems(
        stock.buildPickupItem(collection, { dest_warehouse_id: null, buyer_id: stock.buyerId }),
      ),
    );
    expect(await stock.getCollectionStatus(collection)).toBe('dispatched');
  });

  it('rejects a load that differs from its collections', async () => {
    expect(await getLastOutcome(stock.buildPickupItem(collection, { load: [stock.buildLine('1.00')] }))).toBe(
      'trip_load_mismatch',
    );
  });

  it('adds a collection once when it is delivered and received at the same time', async () => {
    await Promise.all([
      coordinator.push(...buildJourneyItems(trip)),
      manager.push(stock.buildReceiveItem([collection], { warehouse_id: stock.nashikId })),
    ]);
    expect(await stock.getBalance(stock.nashikId)).toBe('10000.00');
  });

  describe('once loaded', () => {
    beforeEach(() => coordinator.push(...buildJourneyItems(trip, ['loaded'])));

    it('keeps its collections from being received', async () => {
      expect(listOutcomes(await manager.push(stock.buildReceiveItem([collection])))).toEqual([
        'collection_on_trip',
      ]);
    });

    it('keeps its collections from being voided', async () => {
      const voidItem = buildItem(voidCollectionOperation, { id: collection.id, void_reason: 'Wrong weight' });
      expect(listOutcomes(await stock.collector.push(voidItem))).toEqual(['collection_on_trip']);
    });

    it('keeps its collections off another trip', async () => {
      expect(await getLastOutcome(...buildJourneyItems(stock.buildPickupItem(collection), ['loaded']))).toBe(
        'collection_on_trip',
      );
    });

    it('releases its collections when it is cancelled', async () => {
      await coordinator.push(buildStatusItem(trip, 'cancelled'));
      expect(listOutcomes(await manager.push(stock.buildReceiveItem([collection])))).toEqual(['applied']);
    });
  });
});
