import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DateRange } from '../../../domain/date';
import type { MovementKind } from '../../../domain/stock/movement';
import type { Db } from '../LocalDatabase';
import { findRow } from '../rows';
import { isInDateRange, type Page } from '../sqlHelpers';
import { collections } from '../tables/collections';
import { members } from '../tables/organisationTables';
import { type StockMovement, stockMovements, warehouses } from '../tables/stockTables';
import { buyers, type Trip, trips } from '../tables/tripTables';
import { isAvailableCollection } from './collectionQueries';
import { getBalanceState } from './stockBalances';

export interface LedgerFilter {
  warehouseId: string;
  commodityId?: string;
  kind?: MovementKind;
  dateRange?: DateRange;
}

/** A related value is null when the movement has none, or while a pull has not delivered it. */
export interface StockLedgerEntry {
  movement: StockMovement;
  warehouseName: string | null;
  authorName: string | null;
  receiptNumber: string | null;
  buyerName: string | null;
  trip: Pick<
    Trip,
    'id' | 'origin' | 'destination' | 'origin_warehouse_id' | 'dest_warehouse_id' | 'status'
  > | null;
}

/** Reads entries as they are stored, without the running balance of provisional movements. */
export function selectLedgerEntries(
  db: Db,
  condition: SQL | undefined,
  order: SQL,
): Promise<StockLedgerEntry[]> {
  const { id, origin, destination, origin_warehouse_id, dest_warehouse_id, status } = trips;
  return db
    .select({
      movement: stockMovements,
      warehouseName: warehouses.name,
      authorName: members.name,
      receiptNumber: collections.receipt_no,
      buyerName: buyers.name,
      trip: { id, origin, destination, origin_warehouse_id, dest_warehouse_id, status },
    })
    .from(stockMovements)
    .leftJoin(warehouses, eq(warehouses.id, stockMovements.warehouse_id))
    .leftJoin(members, eq(members.id, stockMovements.created_by))
    .leftJoin(collections, eq(collections.id, stockMovements.collection_id))
    .leftJoin(buyers, eq(buyers.id, stockMovements.buyer_id))
    .leftJoin(trips, eq(trips.id, stockMovements.trip_id))
    .where(condition)
    .orderBy(order);
}

/** Gives the provisional movements of `warehouseId` their running balance. */
export async function applyCurrentBalances(
  db: Db,
  warehouseId: string,
  entries: StockLedgerEntry[],
): Promise<StockLedgerEntry[]> {
  const { balancesByMovementId } = await getBalanceState(db, warehouseId);
  return entries.map(({ movement, ...entry }) => ({
    ...entry,
    movement: { ...movement, balance_kg: balancesByMovementId.get(movement.id) ?? movement.balance_kg },
  }));
}

/** Lists a warehouse's movements, the last posted first. */
export async function listLedgerEntries(
  db: Db,
  filter: LedgerFilter,
  page: Page,
): Promise<StockLedgerEntry[]> {
  const { warehouseId, commodityId, kind, dateRange } = filter;
  // A unary plus stops SQLite from using the column's index. A date range is the narrowest filter, so its index leads.
  const getOperand = (column: SQLiteColumn): SQL => (dateRange ? sql`+${column}` : sql`${column}`);
  const condition = and(
    eq(stockMovements.warehouse_id, warehouseId),
    commodityId ? eq(getOperand(stockMovements.commodity_id), commodityId) : undefined,
    kind && eq(getOperand(stockMovements.kind), kind),
    dateRange && isInDateRange(stockMovements.created_at, dateRange),
  );
  // The page is chosen from an index alone, so that only its rows are read and joined.
  const pageRowIds = db
    .select({ rowid: sql`rowid` })
    .from(stockMovements)
    .where(condition)
    .orderBy(desc(getOperand(stockMovements.sequence)))
    .limit(page.limit)
    .offset(page.offset);
  const entries = await selectLedgerEntries(
    db,
    sql`${stockMovements}.rowid IN ${pageRowIds}`,
    desc(stockMovements.sequence),
  );
  return applyCurrentBalances(db, warehouseId, entries);
}

export async function findLedgerEntry(db: Db, movementId: string): Promise<StockLedgerEntry | undefined> {
  const movement = await findRow(db, stockMovements, movementId);
  if (!movement) return undefined;
  const entries = await selectLedgerEntries(
    db,
    eq(stockMovements.id, movementId),
    desc(stockMovements.sequence),
  );
  return (await applyCurrentBalances(db, movement.warehouse_id, entries))[0];
}

/** Counts the collections that wait to be received, up to `limit`. */
export function countAvailableCollections(db: Db, limit: number): Promise<number> {
  return db.$count(
    db
      .select({ id: collections.id })
      .from(collections)
      .where(isAvailableCollection)
      .limit(limit)
      .as('available'),
  );
}
