import { saveBuyer, saveVehicle, saveWarehouse } from '../../src/database/repositories/referenceRepository';
import { findWarehouseStock } from '../../src/database/repositories/stockBalances';
import {
  adjustStock,
  dispatchStock,
  receiveCollections,
} from '../../src/database/repositories/stockRepository';
import { changeTripStatus, saveTrip } from '../../src/database/repositories/tripRepository';
import { addCollection, addReferenceData } from './records';

/** Adds the reference data, two warehouses, a vehicle, a buyer, and recorded collections of 515 kg and 300 kg. */
export async function addStockReferenceData(context) {
  const referenceIds = await addReferenceData(context);
  const [shirurId, nashikId, vehicleId, buyerId] = Array.from({ length: 4 }, () => context.createUuid());
  await saveWarehouse(context, shirurId, {
    name: 'Shirur warehouse',
    capacity_kg: '900.00',
    lat: 18.83,
    lng: 74.37,
  });
  await saveWarehouse(context, nashikId, {
    name: 'Nashik warehouse',
    capacity_kg: '50000.00',
    lat: 20,
    lng: 73.79,
  });
  await saveVehicle(context, vehicleId, {
    name: 'MH 12 AB 4321',
    driver_name: 'Dilip Kadam',
    capacity_kg: '700.00',
  });
  await saveBuyer(context, buyerId, {
    name: 'Godavari Mills',
    phone: null,
    address: null,
    lat: null,
    lng: null,
  });
  const collectionIds = [
    await addCollection(context, referenceIds),
    await addCollection(context, referenceIds, { gross_kg: '305' }),
  ];
  return { referenceIds, shirurId, nashikId, vehicleId, buyerId, collectionIds };
}

/** As `addStockReferenceData`, with both collections received: 815 kg of wheat A in the Shirur warehouse. */
export async function addStockedWarehouse(context) {
  const ids = await addStockReferenceData(context);
  await addReceipt(context, ids);
  return ids;
}

export function buildLine(ids, qty_kg) {
  return { commodity_id: ids.referenceIds.commodity_id, commodity: 'Wheat', grade: 'A', qty_kg };
}

export function addReceipt(context, ids, overrides = {}) {
  const input = {
    id: context.createUuid(),
    warehouse_id: ids.shirurId,
    collection_ids: ids.collectionIds,
    weighed_load: [],
  };
  return receiveCollections(context, { ...input, ...overrides });
}

export async function addDispatch(context, ids, qtyKg, overrides = {}) {
  const input = {
    id: context.createUuid(),
    warehouse_id: ids.shirurId,
    buyer_id: null,
    sale_rate_per_kg: null,
    ...overrides,
  };
  await dispatchStock(context, { ...buildLine(ids, qtyKg), ...input });
  return input.id;
}

export function addAdjustment(context, ids, method, qtyKg) {
  const input = { id: context.createUuid(), warehouse_id: ids.shirurId, method, reason: 'Stock count' };
  return adjustStock(context, { ...buildLine(ids, qtyKg), ...input });
}

export async function advanceTrip(context, id, statuses = ['loaded', 'in_transit', 'delivered']) {
  for (const status of statuses) await changeTripStatus(context, { id, status });
}

/** Plans a trip from the Shirur to the Nashik warehouse, takes it through `statuses` and returns its id. */
export async function addTrip(context, ids, qtyKg, { statuses = [], ...overrides } = {}) {
  const input = {
    id: context.createUuid(),
    vehicle_id: ids.vehicleId,
    vehicle_no: 'MH 12 AB 4321',
    driver_name: 'Dilip Kadam',
    origin: 'Shirur warehouse',
    destination: 'Nashik warehouse',
    origin_warehouse_id: ids.shirurId,
    origin_point_id: null,
    dest_warehouse_id: ids.nashikId,
    buyer_id: null,
    load: [buildLine(ids, qtyKg)],
    collection_ids: [],
    planned_date: '2027-01-10',
    ...overrides,
  };
  await saveTrip(context, input);
  await advanceTrip(context, input.id, statuses);
  return input.id;
}

/** As `addTrip`, for a trip that is delivered and weighed at `weighedKg`. */
export async function addWeighedTrip(context, ids, loadedKg, weighedKg, overrides = {}) {
  const id = await addTrip(context, ids, loadedKg, { statuses: ['loaded', 'in_transit'], ...overrides });
  await changeTripStatus(context, { id, status: 'delivered', weighed_load: [buildLine(ids, weighedKg)] });
  return id;
}

/** As `addTrip`, for the 515 kg collection from its collection point. */
export function addPickup(context, ids, overrides = {}) {
  return addTrip(context, ids, '515.00', {
    origin: 'Shirur yard',
    origin_warehouse_id: null,
    origin_point_id: ids.referenceIds.collection_point_id,
    collection_ids: [ids.collectionIds[0]],
    ...overrides,
  });
}

/** `reader` is a simulated device, an offline session or a rendered app. */
export async function getStockKg(reader, warehouseId) {
  return (await reader.read((db) => findWarehouseStock(db, warehouseId))).totalKg;
}
