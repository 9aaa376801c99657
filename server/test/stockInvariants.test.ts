import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildStatusItem, createStockFixture } from './support/stock';

const COLLECTION_COUNT = 6;
const JOURNEYS = [
  ['loaded', 'in_transit', 'delivered'],
  ['loaded', 'in_transit', 'delivered'],
  ['loaded', 'in_transit'],
  ['loaded', 'cancelled'],
  ['cancelled', 'loaded'],
];

const quantityArbitrary = fc
  .integer({ min: 1, max: 60_000 })
  .map((hundredths) => new Big(hundredths).div(100).toFixed(2));
const actionArbitrary = fc.record({
  type: fc.constantFrom(
    'receive',
    'receive',
    'dispatch',
    'increase',
    'decrease',
    'transfer',
    'transfer',
    'pickup',
  ),
  warehouseIndex: fc.nat(1),
  collectionIndex: fc.nat(COLLECTION_COUNT - 1),
  qtyKg: quantityArbitrary,
  weighedKg: fc.option(quantityArbitrary, { freq: 2 }),
  isToBuyer: fc.boolean(),
  statuses: fc.constantFrom(...JOURNEYS),
  /** How many later actions pass between two items of this one, so that trips overlap with other actions. */
  itemSpacing: fc.nat(4),
});

function buildActionItems(stock, collections, action) {
  const warehouseIds = [stock.shirurId, stock.nashikId];
  const warehouse_id = warehouseIds[action.warehouseIndex];
  const collection = collections[action.collectionIndex];
  const weighed_load = action.weighedKg ? [stock.buildLine(action.weighedKg)] : [];
  if (action.type === 'receive')
    return [stock.buildReceiveItem([collection], { warehouse_id, weighed_load })];
  if (action.type === 'dispatch') return [stock.buildDispatchItem(action.qtyKg, { warehouse_id })];
  if (action.type === 'increase' || action.type === 'decrease') {
    return [stock.buildAdjustmentItem(action.type, action.qtyKg, { warehouse_id })];
  }

  const destination = action.isToBuyer
    ? { dest_warehouse_id: null, buyer_id: stock.buyerId }
    : { dest_warehouse_id: warehouseIds[1 - action.warehouseIndex] };
  const trip =
    action.type === 'pickup'
      ? stock.buildPickupItem(collection, destination)
      : stock.buildTripItem(action.qtyKg, { origin_warehouse_id: warehouse_id, ...destination });
  return [
    trip,
    ...action.statuses.map((status) =>
      buildStatusItem(trip, status, status === 'delivered' ? { weighed_load } : {}),
    ),
  ];
}

/** Each query returns the rows that violate its invariant. */
const violationQueries = {
  negativeOrWrongBalances: `
    SELECT * FROM (
      SELECT id, balance_kg, sum(qty_kg) OVER (PARTITION BY warehouse_id ORDER BY sequence) AS total_kg FROM stock_movements
    ) AS running WHERE total_kg < 0 OR total_kg <> balance_kg`,
  overAllocatedLots: `
    SELECT id FROM stock_lots WHERE remaining_kg < 0 OR qty_kg - remaining_kg <>
      (SELECT coalesce(sum(qty_kg), 0) FROM stock_allocations WHERE lot_id = stock_lots.id AND NOT released)`,
  partlyAllocatedOutflows: `
    SELECT id FROM stock_movements WHERE qty_kg < 0 AND -qty_kg <>
      (SELECT coalesce(sum(qty_kg), 0) FROM stock_allocations WHERE movement_id = stock_movements.id)`,
  warehousesWhoseLotsDifferFromTheBalance: `
    SELECT id FROM warehouses WHERE
      (SELECT coalesce(sum(remaining_kg), 0) FROM stock_lots WHERE warehouse_id = warehouses.id) <>
      (SELECT coalesce(sum(qty_kg), 0) FROM stock_movements WHERE warehouse_id = warehouses.id)`,
  wrongCollectionStatuses: `
    SELECT collections.id FROM collections JOIN stock_lots ON collection_id = collections.id AND is_intake
    WHERE status <> CASE WHEN remaining_kg = 0 THEN 'dispatched' ELSE 'in_warehouse' END`,
  // What was collected or adjusted is still at a point, in a warehouse, on the road or with a buyer.
  unconservedWeight: `
    SELECT * FROM (
      SELECT
        (SELECT sum(net_kg) FROM collections)
          + (SELECT coalesce(sum(qty_kg), 0) FROM stock_movements WHERE kind = 'adjustment') AS entered_kg,
        (SELECT coalesce(sum(net_kg), 0) FROM collections WHERE status = 'recorded' AND trip_id IS NULL)
          + (SELECT coalesce(sum(qty_kg), 0) FROM stock_movements)
          + (SELECT coalesce(sum(-qty_kg), 0) FROM stock_movements WHERE kind = 'dispatch')
          + (SELECT coalesce(sum((load -> 0 ->> 'qty_kg')::numeric), 0) FROM trips
             WHERE status IN ('loaded', 'in_transit') OR (status = 'delivered' AND buyer_id IS NOT NULL)) AS located_kg
    ) AS totals WHERE entered_kg <> located_kg`,
};

async function checkActions(actions) {
  const stock = await createStockFixture();
  const collections = [];
  for (let index = 0; index < COLLECTION_COUNT; index += 1)
    collections.push(await stock.addCollection(150 + index * 70));

  const items = actions
    .flatMap((action, actionIndex) =>
      buildActionItems(stock, collections, action).map((item, itemIndex) => ({
        item,
        time: actionIndex + itemIndex * action.itemSpacing,
      })),
    )
    .sort((first, second) => first.time - second.time);
  const results = await stock.admin.push(...items.map(({ item }) => item));

  const refusalCodes = [
    'insufficient_stock',
    'invalid_trip_transition',
    'collection_on_trip',
    'collection_not_available',
    'collection_already_received',
  ];
  expect(results.filter(({ error }) => error && !refusalCodes.includes(error.code))).toEqual([]);
  for (const [name, statement] of Object.entries(violationQueries))
    expect(await stock.query(statement), name).toEqual([]);
}

it(
  'keeps balances non-negative, weight conserved and lots within their quantity',
  { timeout: 120_000 },
  async () => {
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 15, maxLength: 30 });
    await fc.assert(fc.asyncProperty(actionsArbitrary, checkActions), { seed: 2027, numRuns: 20 });
  },
);
