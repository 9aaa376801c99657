import Big from 'big.js';
import { and, desc, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { addBusinessDays, type DateRange } from '../../../../domain/date';
import { negateDecimal, sumDecimals } from '../../../../domain/decimal';
import type { Grade } from '../../../../domain/gradeRate';
import {
  movementKindsByTerm,
  type StockFlow,
  type StockFlowTerm,
  sumStockFlows,
} from '../../../../domain/reports/stockFlow';
import { type MovementKind, WEIGHING_DIFFERENCE_REASON } from '../../../../domain/stock/movement';
import { findByStockKey, sumQuantities } from '../../../../domain/stock/stockLine';
import type { Db } from '../../LocalDatabase';
import {
  isBeforeBusinessDate,
  isInDateRange,
  isSinceBusinessDate,
  type Page,
  sumHundredths,
} from '../../sqlHelpers';
import { stockMovements, warehouses } from '../../tables/stockTables';
import { applyCurrentBalances, type StockLedgerEntry, selectLedgerEntries } from '../ledgerQueries';
import { getBalanceState, type StockBalance } from '../stockBalances';

export interface StockReportFilter {
  dateRange: DateRange;
  /** Absent for all warehouses. */
  warehouseId?: string;
  commodityId?: string;
  grade?: Grade;
}

export interface StockFlowLine extends Omit<StockBalance, 'qty_kg'> {
  flow: StockFlow;
}

export interface StockReport {
  total: StockFlow;
  /** One for each commodity and grade that had stock or moved, in order of name. */
  lines: StockFlowLine[];
}

/** The movements behind a term of the stock report, or behind the intake loss. */
export type MovementCategory = StockFlowTerm | 'intakeLoss';

const { created_at: createdAt } = stockMovements;

/** A unary plus stops SQLite from using the column's index, so that the index of the date range leads. */
export function hasKind(kinds: readonly MovementKind[]): SQL {
  return inArray(sql`+${stockMovements.kind}`, kinds);
}

/** A weighing difference that names no trip was found when collections were received. */
export const isIntakeDifference = and(
  hasKind(['adjustment']),
  eq(stockMovements.reason, WEIGHING_DIFFERENCE_REASON),
  isNull(stockMovements.trip_id),
);

/** Always names the warehouses, because every index of the movements leads with one. */
export function buildScopeCondition({ warehouseId, commodityId, grade }: StockReportFilter): SQL | undefined {
  return and(
    warehouseId
      ? eq(stockMovements.warehouse_id, warehouseId)
      : sql`${stockMovements.warehouse_id} IN (SELECT id FROM warehouses)`,
    commodityId ? eq(sql`+${stockMovements.commodity_id}`, commodityId) : undefined,
    grade && eq(sql`+${stockMovements.grade}`, grade),
  );
}

async function listCurrentBalances(db: Db, filter: StockReportFilter): Promise<StockBalance[]> {
  const selectedWarehouses = await db
    .select({ id: warehouses.id })
    .from(warehouses)
    .where(filter.warehouseId ? eq(warehouses.id, filter.warehouseId) : undefined);
  const totals: StockBalance[] = [];
  for (const { id } of selectedWarehouses) {
    for (const balance of (await getBalanceState(db, id)).balances) {
      const total = findByStockKey(totals, balance);
      if (total) total.qty_kg = sumQuantities([total, balance]);
      else totals.push(balance);
    }
  }
  return totals.filter(
    ({ commodity_id, grade }) =>
      commodity_id === (filter.commodityId ?? commodity_id) && grade === (filter.grade ?? grade),
  );
}

/** The opening stock is the current balance less all movements since, so the cost does not grow with earlier history. */
export async function getStockReport(db: Db, filter: StockReportFilter): Promise<StockReport> {
  const { commodity_id, grade, qty_kg } = stockMovements;
  const sumKinds = (kinds: readonly MovementKind[]): SQL<string> =>
    sumHundredths(sql`iif(${and(hasKind(kinds), isInDateRange(createdAt, filter.dateRange))}, ${qty_kg}, 0)`);
  const movementTotals = await db
    .select({
      commodity_id,
      grade,
      changeSinceOpening: sumHundredths(qty_kg),
      inbound: sumKinds(movementKindsByTerm.inbound),
      outbound: sumKinds(movementKindsByTerm.outbound),
      adjustments: sumKinds(movementKindsByTerm.adjustments),
    })
    .from(stockMovements)
    .where(and(buildScopeCondition(filter), isSinceBusinessDate(createdAt, filter.dateRange.from)))
    .groupBy(sql`+${commodity_id}`, sql`+${grade}`);

  const lines = (await listCurrentBalances(db, filter))
    .map(({ qty_kg: balanceKg, ...line }) => {
      const {
        changeSinceOpening = '0.00',
        inbound = '0.00',
        outbound = '0.00',
        adjustments = '0.00',
      } = findByStockKey(movementTotals, line) ?? {};
      const opening = sumDecimals([balanceKg, negateDecimal(changeSinceOpening)]);
      const closing = sumDecimals([opening, inbound, outbound, adjustments]);
      return { ...line, flow: { opening, inbound, outbound, adjustments, closing } };
    })
    .filter(({ flow }) => Object.values(flow).some((value) => !new Big(value).eq(0)));
  return { total: sumStockFlows(lines.map((line) => line.flow)), lines };
}

function buildCategoryCondition(category: MovementCategory, dateRange: DateRange): SQL | undefined {
  if (category === 'opening') return isBeforeBusinessDate(createdAt, dateRange.from);
  if (category === 'closing') return isBeforeBusinessDate(createdAt, addBusinessDays(dateRange.to, 1));
  return and(
    isInDateRange(createdAt, dateRange),
    category === 'intakeLoss' ? isIntakeDifference : hasKind(movementKindsByTerm[category]),
  );
}

/** Lists the movements that add up to the figure of `category`, the latest first. */
export async function listReportMovements(
  db: Db,
  filter: StockReportFilter,
  category: MovementCategory,
  page: Page,
): Promise<StockLedgerEntry[]> {
  const order = sql`${desc(createdAt)}, ${desc(stockMovements.sequence)}`;
  const pageRowIds = db
    .select({ rowid: sql`rowid` })
    .from(stockMovements)
    .where(and(buildScopeCondition(filter), buildCategoryCondition(category, filter.dateRange)))
    .orderBy(order)
    .limit(page.limit)
    .offset(page.offset);
  let entries = await selectLedgerEntries(db, sql`${stockMovements}.rowid IN ${pageRowIds}`, order);
  for (const warehouseId of new Set(entries.map((entry) => entry.movement.warehouse_id))) {
    entries = await applyCurrentBalances(db, warehouseId, entries);
  }
  return entries;
}
