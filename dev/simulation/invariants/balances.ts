/** No stock is negative, and stock and farmers' balances equal their ledgers. */
import assert from 'node:assert/strict';

import Big from 'big.js';

import { sumDecimals } from '../../../domain/decimal';
import { formatStockKey, type StockKey, sumQuantities } from '../../../domain/stock/stockLine';
import { refreshBalanceCache } from '../../../src/database/repositories/balanceCache';
import { getFarmerTotals } from '../../../src/database/repositories/farmerBalances';
import { getBalanceState } from '../../../src/database/repositories/stockBalances';
import { cachedBalances } from '../../../src/database/tables/ledgerTables';
import type { ModelDevice } from '../model/ModelDevice';
import type { ServerRows } from '../model/ServerDatabase';
import { selectReadableRows } from './convergence';

type WarehouseStockKey = StockKey & { warehouse_id: string };
export type StockLot = WarehouseStockKey & { remaining_kg: string };

function formatKey(key: WarehouseStockKey): string {
  return `${key.warehouse_id} ${formatStockKey(key)}`;
}

export function assertStockConsistent(
  { stock_movements: movements, collections, trips }: ServerRows,
  lots: StockLot[],
): void {
  const balancesByKey = new Map<string, string>();
  for (const movement of movements.toSorted((first, second) => first.sequence - second.sequence)) {
    const balanceKg = sumDecimals([balancesByKey.get(formatKey(movement)) ?? '0', movement.qty_kg]);
    assert(new Big(balanceKg).gte(0), `Movement ${movement.id} leaves ${balanceKg} kg`);
    assert.equal(
      movement.balance_kg,
      balanceKg,
      `balance_kg of movement ${movement.id} is not the ledger's sum`,
    );
    balancesByKey.set(formatKey(movement), balanceKg);
  }
  for (const [key, balanceKg] of balancesByKey) {
    const remainingKg = sumDecimals(
      lots.filter((lot) => formatKey(lot) === key).map((lot) => lot.remaining_kg),
    );
    assert.equal(remainingKg, balanceKg, `The lots of ${key} hold ${remainingKg} kg of ${balanceKg} kg`);
  }

  for (const { id, status, trip_id } of collections) {
    const trip = trips.find((candidate) => candidate.id === trip_id);
    const isSoldFromPoint = trip?.status === 'delivered' && trip.buyer_id !== null;
    const hasEnteredStock = (status === 'in_warehouse' || status === 'dispatched') && !isSoldFromPoint;
    const intakeCount = movements.filter((movement) => movement.collection_id === id).length;
    assert.equal(
      intakeCount,
      Number(hasEnteredStock),
      `Collection ${id} is ${status} with ${intakeCount} intakes`,
    );
  }

  for (const { id, status, load, origin_warehouse_id, dest_warehouse_id } of trips) {
    const transfers = movements.filter(
      (movement) => movement.trip_id === id && movement.kind !== 'adjustment',
    );
    const hasLeft = origin_warehouse_id !== null && status !== 'planned' && status !== 'cancelled';
    const hasArrived = dest_warehouse_id !== null && status === 'delivered';
    const expectedKg = new Big(sumQuantities(load)).times(Number(hasArrived) - Number(hasLeft));
    assert(
      expectedKg.eq(sumQuantities(transfers)),
      `The transfers of the ${status} trip ${id} do not match its load`,
    );
  }
}

/** Compares the figures that the device's screens query with sums over the server's rows. */
export async function assertBalancesMatch(
  { app, member, sessionKey }: ModelDevice,
  serverRows: ServerRows,
): Promise<void> {
  const rows = selectReadableRows(serverRows, member.id);
  for (const { id: warehouse_id } of rows.warehouses) {
    for (const balance of (await app.read((db) => getBalanceState(db, warehouse_id))).balances) {
      const key = formatKey({ ...balance, warehouse_id });
      const expectedKg = sumQuantities(
        rows.stock_movements.filter((movement) => formatKey(movement) === key),
      );
      assert.equal(
        balance.qty_kg,
        expectedKg,
        `${sessionKey} shows ${balance.qty_kg} kg of ${key}, not ${expectedKg}`,
      );
    }
  }

  await refreshBalanceCache(app.session.database);
  const cachedRows = await app.read((db) => db.select().from(cachedBalances));
  for (const { id } of rows.farmers) {
    const expected = sumDecimals([
      ...rows.collections
        .filter((row) => row.farmer_id === id && row.status !== 'void')
        .map((row) => row.net_payable),
      ...rows.ledger_entries.filter((entry) => entry.farmer_id === id).map((entry) => entry.balance_change),
    ]);
    const { balance } = await app.read((db) => getFarmerTotals(db, id));
    const cachedBalance = cachedRows.find((row) => row.farmer_id === id)?.balance;
    assert(
      balance === expected && cachedBalance === expected,
      `${sessionKey} shows ${balance} and caches ${cachedBalance} for farmer ${id}, not ${expected}`,
    );
  }
}
