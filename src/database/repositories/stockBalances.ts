/** A balance is that of the latest pulled movement plus the provisional ones, so its cost does not grow with the ledger. */
import Big from 'big.js';
import { and, eq, gte, sql } from 'drizzle-orm';

import { convertFromIntegerHundredths, sumDecimals } from '../../../domain/decimal';
import { type Grade, grades } from '../../../domain/gradeRate';
import { findByStockKey, type StockLine, sumQuantities } from '../../../domain/stock/stockLine';
import type { Db } from '../LocalDatabase';
import { findRow } from '../rows';
import { commodities } from '../tables/referenceTables';
import {
  FIRST_PROVISIONAL_SEQUENCE,
  stockMovements,
  type Warehouse,
  warehouses,
} from '../tables/stockTables';

/** `qty_kg` is the balance, and `commodity` the current name. */
export interface StockBalance extends StockLine {
  icon: string;
}

interface BalanceState {
  /** One for each commodity and grade, in order of name, those at 0 included. */
  balances: StockBalance[];
  /** The balance after each provisional movement. */
  balancesByMovementId: Map<string, string>;
  nextProvisionalSequence: number;
}

export interface WarehouseStock {
  warehouse: Warehouse;
  /** Only the balances above 0. */
  balances: StockBalance[];
  totalKg: string;
}

function listPulledBalances(db: Db, warehouseId: string): Promise<StockBalance[]> {
  const latestBalance = sql`coalesce((
    SELECT balance_kg FROM stock_movements
    WHERE warehouse_id = ${warehouseId} AND commodity_id = commodities.id AND grade = grades.value
      AND sequence < ${FIRST_PROVISIONAL_SEQUENCE}
    ORDER BY sequence DESC LIMIT 1
  ), 0)`;
  return db
    .select({
      commodity_id: commodities.id,
      commodity: commodities.name,
      icon: commodities.icon,
      grade: sql<Grade>`grades.value`,
      qty_kg: latestBalance.mapWith(convertFromIntegerHundredths),
    })
    .from(commodities)
    .crossJoin(sql`json_each(${JSON.stringify(grades)}) AS grades`)
    .orderBy(commodities.name, sql`grades.value`);
}

export async function getBalanceState(db: Db, warehouseId: string): Promise<BalanceState> {
  const balances = await listPulledBalances(db, warehouseId);
  const { id, commodity_id, grade, qty_kg, sequence } = stockMovements;
  const provisionalMovements = await db
    .select({ id, commodity_id, grade, qty_kg, sequence })
    .from(stockMovements)
    .where(and(eq(stockMovements.warehouse_id, warehouseId), gte(sequence, FIRST_PROVISIONAL_SEQUENCE)))
    .orderBy(sequence);

  const balancesByMovementId = new Map<string, string>();
  for (const movement of provisionalMovements) {
    const balance = findByStockKey(balances, movement);
    if (!balance) continue;
    balance.qty_kg = sumDecimals([balance.qty_kg, movement.qty_kg]);
    balancesByMovementId.set(movement.id, balance.qty_kg);
  }
  const nextProvisionalSequence = (provisionalMovements.at(-1)?.sequence ?? FIRST_PROVISIONAL_SEQUENCE) + 1;
  return { balances, balancesByMovementId, nextProvisionalSequence };
}

export function hasStock(balance: StockLine): boolean {
  return new Big(balance.qty_kg).gt(0);
}

async function getWarehouseStock(db: Db, warehouse: Warehouse): Promise<WarehouseStock> {
  const balances = (await getBalanceState(db, warehouse.id)).balances.filter(hasStock);
  return { warehouse, balances, totalKg: sumQuantities(balances) };
}

export async function findWarehouseStock(db: Db, warehouseId: string): Promise<WarehouseStock | undefined> {
  const warehouse = await findRow(db, warehouses, warehouseId);
  return warehouse && getWarehouseStock(db, warehouse);
}

/** Lists warehouses by name. An archived one is listed, last, while it holds stock. */
export async function listWarehouseStocks(db: Db): Promise<WarehouseStock[]> {
  const stocks: WarehouseStock[] = [];
  for (const warehouse of await db.select().from(warehouses).orderBy(warehouses.archived, warehouses.name)) {
    stocks.push(await getWarehouseStock(db, warehouse));
  }
  return stocks.filter(({ warehouse, balances }) => !warehouse.archived || balances.length > 0);
}
