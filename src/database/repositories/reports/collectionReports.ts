import { count, countDistinct, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { BUSINESS_UTC_OFFSET_MINUTES, type DateRange } from '../../../../domain/date';
import { sumDecimals } from '../../../../domain/decimal';
import { type CalendarUnit, containsDate, splitDateRange } from '../../../../domain/reports/period';
import type { Db } from '../../LocalDatabase';
import { sumHundredths } from '../../sqlHelpers';
import { collections } from '../../tables/collections';
import { farmers } from '../../tables/farmers';
import { members } from '../../tables/organisationTables';
import { collectionPoints, commodities } from '../../tables/referenceTables';
import { buildFilterCondition, type CollectionFilter, type CollectionTotals } from '../collectionQueries';

export type ReportFilter = CollectionFilter & { dateRange: DateRange };

export interface CollectionSummary extends CollectionTotals {
  farmerCount: number;
  bagCount: number;
  moistureDeduction: string;
  handlingCharge: string;
  netPayable: string;
}

export interface IntervalTotals extends CollectionTotals {
  dateRange: DateRange;
}

export const dimensions = ['commodity', 'point', 'agent', 'village'] as const;
export type Dimension = (typeof dimensions)[number];

export interface GroupTotals extends CollectionTotals {
  /** The id of the commodity, point or agent, or the village. */
  key: string;
  /** The current name, or null while a pull has not delivered it. */
  name: string | null;
}

const totalsFields = {
  receiptCount: count(),
  netKg: sumHundredths(collections.net_kg),
  amount: sumHundredths(collections.amount),
};

function buildCountedCondition(db: Db, filter: ReportFilter): Promise<SQL | undefined> {
  return buildFilterCondition(db, { ...filter, isCounted: true });
}

function sumCollectionTotals(totals: readonly CollectionTotals[]): CollectionTotals {
  return {
    receiptCount: totals.reduce((sum, item) => sum + item.receiptCount, 0),
    netKg: sumDecimals(totals.map((item) => item.netKg)),
    amount: sumDecimals(totals.map((item) => item.amount)),
  };
}

export async function getCollectionSummary(db: Db, filter: ReportFilter): Promise<CollectionSummary> {
  const summary = await db
    .select({
      ...totalsFields,
      farmerCount: countDistinct(collections.farmer_id),
      bagCount: sql<number>`coalesce(sum(${collections.bags}), 0)`,
      moistureDeduction: sumHundredths(collections.moisture_deduction),
      handlingCharge: sumHundredths(collections.handling_charge),
      netPayable: sumHundredths(collections.net_payable),
    })
    .from(collections)
    .where(await buildCountedCondition(db, filter))
    .get();
  return summary as CollectionSummary;
}

/** Totals each `unit` of the filter's date range, in order, those without collections included. */
export async function listIntervalTotals(
  db: Db,
  filter: ReportFilter,
  unit: CalendarUnit,
): Promise<IntervalTotals[]> {
  const businessDate =
    sql<string>`date(${collections.collected_at}, ${`+${BUSINESS_UTC_OFFSET_MINUTES} minutes`})`.as(
      'business_date',
    );
  const dailyTotals = await db
    .select({ ...totalsFields, businessDate })
    .from(collections)
    .where(await buildCountedCondition(db, filter))
    .groupBy(sql`business_date`);
  return splitDateRange(filter.dateRange, unit).map((dateRange) => ({
    dateRange,
    ...sumCollectionTotals(dailyTotals.filter((totals) => containsDate(dateRange, totals.businessDate))),
  }));
}

/** Each dimension's column in `collections`, and the table that it refers to. */
const dimensionSources = {
  commodity: { foreignKey: collections.commodity_id, table: commodities, name: commodities.name },
  point: {
    foreignKey: collections.collection_point_id,
    table: collectionPoints,
    name: collectionPoints.name,
  },
  agent: { foreignKey: collections.agent_id, table: members, name: members.name },
  village: { foreignKey: collections.farmer_id, table: farmers, name: farmers.village },
} satisfies Record<Dimension, { foreignKey: SQLiteColumn; table: unknown; name: SQLiteColumn }>;

/** Totals the collections by `dimension`, the heaviest group first. */
export async function listGroupTotals(
  db: Db,
  filter: ReportFilter,
  dimension: Dimension,
): Promise<GroupTotals[]> {
  const { foreignKey, table, name } = dimensionSources[dimension];
  // Grouping before the join looks up each name once. The unary plus keeps SQLite on the index of the date range.
  const subtotals = db
    .select({
      id: sql<string>`${foreignKey}`.as('group_id'),
      receiptCount: count().as('receipt_count'),
      netKg: sql`sum(${collections.net_kg})`.as('net_kg_sum'),
      amount: sql`sum(${collections.amount})`.as('amount_sum'),
    })
    .from(collections)
    .where(await buildCountedCondition(db, filter))
    .groupBy(sql`+${foreignKey}`)
    .as('subtotals');
  const key =
    dimension === 'village'
      ? sql<string>`coalesce(${name}, '') COLLATE NOCASE`
      : sql<string>`${subtotals.id}`;
  const netKg = sumHundredths(sql`${subtotals.netKg}`);
  return db
    .select({
      key,
      name,
      receiptCount: sql<number>`sum(${subtotals.receiptCount})`,
      netKg,
      amount: sumHundredths(sql`${subtotals.amount}`),
    })
    .from(subtotals)
    .leftJoin(table, eq(table.id, subtotals.id))
    .groupBy(key)
    .orderBy(desc(netKg), name);
}

/** Returns the filter that selects the collections of one group of `listGroupTotals`. */
export function buildGroupFilter(dimension: Dimension, key: string): CollectionFilter {
  const filters = {
    commodity: { commodityId: key },
    point: { pointId: key },
    agent: { agentId: key },
    village: { village: key },
  };
  return filters[dimension];
}

export async function findGroupName(db: Db, dimension: Dimension, key: string): Promise<string | undefined> {
  if (dimension === 'village') return key || undefined;
  const { table, name } = dimensionSources[dimension];
  return (await db.select({ name }).from(table).where(eq(table.id, key)).get())?.name;
}
