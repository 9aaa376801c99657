import { randomUUID } from 'node:crypto';

import {
  adjustStockOperation,
  dispatchStockOperation,
  receiveCollectionsOperation,
} from '../../../domain/stock/stockOperations';
import { saveWarehouseOperation } from '../../../domain/stock/warehouse';
import { changeTripStatusOperation, getPlanFingerprint, saveTripOperation } from '../../../domain/trips/trip';
import { saveBuyerOperation, saveVehicleOperation } from '../../../domain/trips/tripReferenceData';
import { buildItem, buildSaveItem, createCollectionFixture } from './items';
import { createMember, runAsMember } from './members';

/** Extends the collection fixture with two warehouses, a vehicle, a buyer, a manager and a coordinator. */
export async function createStockFixture() {
  const fixture = await createCollectionFixture();
  const { admin, collector, commodityId } = fixture;
  const referenceItems = [
    buildSaveItem(saveWarehouseOperation, { name: 'Shirur warehouse', capacity_kg: '1000' }),
    buildSaveItem(saveWarehouseOperation, { name: 'Nashik warehouse', capacity_kg: '1000' }),
    buildSaveItem(saveVehicleOperation, { name: 'MH 12 AB 4321', driver_name: null, capacity_kg: null }),
    buildSaveItem(saveBuyerOperation, { name: 'Godavari Mills', phone: null, address: null }),
  ];
  await admin.push(...referenceItems);
  const [shirurId, nashikId, vehicleId, buyerId] = referenceItems.map((item) => item.payload.id);

  const buildLine = (qty_kg, grade = 'A') => ({
    commodity_id: commodityId,
    commodity: 'Wheat',
    grade,
    qty_kg,
  });
  const buildActionItem = (operation, fields) =>
    buildItem(operation, {
      id: randomUUID(),
      warehouse_id: shirurId,
      created_at: new Date().toISOString(),
      ...fields,
    });
  const query = async (statement, values = []) => (await runAsMember(admin, statement, values)).rows;

  /** Records a collection of a whole number of kg, and returns its payload. */
  async function addCollection(netKg, agent = collector) {
    const weights = {
      gross_kg: `${netKg}`,
      tare_kg: '0',
      net_kg: `${netKg}`,
      amount: (netKg * 25.5).toFixed(2),
    };
    const item = fixture.buildCollectionItem(weights, agent);
    await agent.push(item);
    return item.payload;
  }

  function buildTripItem(qtyKg, overrides = {}) {
    return buildSaveItem(saveTripOperation, {
      vehicle_id: vehicleId,
      vehicle_no: 'MH 12 AB 4321',
      driver_name: 'Dilip Kadam',
      origin: 'Shirur warehouse',
      destination: 'Nashik warehouse',
      origin_warehouse_id: shirurId,
      origin_point_id: null,
      dest_warehouse_id: nashikId,
      buyer_id: null,
      load: [buildLine(qtyKg)],
      collection_ids: [],
      planned_date: '2027-01-10',
      ...overrides,
    });
  }

  return {
    ...fixture,
    manager: await createMember(admin, ['warehouse'], { name: 'Meena Kulkarni' }),
    coordinator: await createMember(admin, ['logistics'], { name: 'Imran Shaikh' }),
    shirurId,
    nashikId,
    buyerId,
    query,
    buildLine,
    addCollection,
    buildTripItem,
    buildPickupItem: (collection, overrides = {}) =>
      buildTripItem(Number(collection.net_kg).toFixed(2), {
        origin_warehouse_id: null,
        origin_point_id: collection.collection_point_id,
        collection_ids: [collection.id],
        ...overrides,
      }),
    buildReceiveItem: (collections, overrides = {}) =>
      buildActionItem(receiveCollectionsOperation, {
        collection_ids: collections.map((collection) => collection.id),
        weighed_load: [],
        ...overrides,
      }),
    buildDispatchItem: (qtyKg, overrides = {}) =>
      buildActionItem(dispatchStockOperation, {
        ...buildLine(qtyKg),
        buyer_id: null,
        sale_rate_per_kg: null,
        ...overrides,
      }),
    buildAdjustmentItem: (method, qtyKg, overrides = {}) =>
      buildActionItem(adjustStockOperation, {
        ...buildLine(qtyKg),
        method,
        reason: 'Moisture loss',
        expected_balance_kg: null,
        ...overrides,
      }),
    async getBalance(warehouseId = shirurId) {
      const statement =
        'SELECT coalesce(sum(qty_kg), 0.00) AS total FROM stock_movements WHERE warehouse_id = $1';
      return (await query(statement, [warehouseId]))[0].total;
    },
    getCollectionStatus: async ({ id }) =>
      (await query('SELECT status FROM collections WHERE id = $1', [id]))[0].status,
    listAllocations: (movementId) =>
      query('SELECT collection_id, qty_kg FROM stock_allocations WHERE movement_id = $1 ORDER BY lot_id', [
        movementId,
      ]),
  };
}

export function buildStatusItem({ payload: trip }, status, overrides = {}) {
  return buildItem(changeTripStatusOperation, {
    id: trip.id,
    status,
    plan_fingerprint: getPlanFingerprint(trip),
    changed_at: new Date().toISOString(),
    weighed_load: [],
    ...overrides,
  });
}

/** The items that plan `tripItem` and take it through `statuses`. */
export function buildJourneyItems(tripItem, statuses = ['loaded', 'in_transit', 'delivered']) {
  return [tripItem, ...statuses.map((status) => buildStatusItem(tripItem, status))];
}

export function listOutcomes(results) {
  return results.map((result) => result.error?.code ?? result.status);
}
