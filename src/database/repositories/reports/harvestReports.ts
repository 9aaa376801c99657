import { and, count, desc, eq, gte, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';

import { nextSeasonStatuses, seasonStatuses } from '../../../../domain/cropSeason';
import { addBusinessDays, type DateRange } from '../../../../domain/date';
import { DAYS_PER_WEEK, getWeekStart, splitDateRange } from '../../../../domain/reports/period';
import type { Db } from '../../LocalDatabase';
import { type Page, sumHundredths } from '../../sqlHelpers';
import { farmers } from '../../tables/farmers';
import { type CropSeason, cropSeasons, farms } from '../../tables/farmTables';

const HARVEST_WEEK_COUNT = 12;

/** `from` and `to` bound the expected harvest date, and are both included. */
export interface HarvestFilter extends Partial<DateRange> {
  /** Matched ignoring ASCII case. */
  crop?: string;
}

export interface HarvestTotals {
  /** Selects the seasons of these totals. */
  filter: HarvestFilter;
  seasonCount: number;
  expectedKg: string;
}

export interface HarvestForecast {
  /** From the Monday of the current week, for `HARVEST_WEEK_COUNT` weeks. */
  dateRange: DateRange;
  total: HarvestTotals;
  weeks: (HarvestTotals & { dateRange: DateRange })[];
  crops: (HarvestTotals & { crop: string })[];
  overdue: HarvestTotals;
  later: HarvestTotals;
}

export interface HarvestListItem {
  season: CropSeason;
  farmName: string;
  farmerName: string | null;
}

const openStatuses = seasonStatuses.filter((status) => nextSeasonStatuses[status].length > 0);
const cropName = sql<string>`${cropSeasons.crop} COLLATE NOCASE`;
const totalsFields = { seasonCount: count(), expectedKg: sumHundredths(cropSeasons.expected_yield_kg) };
const isFarmOfSeason = eq(farms.id, cropSeasons.farm_id);

function buildHarvestCondition({ from, to, crop }: HarvestFilter): SQL | undefined {
  return and(
    inArray(cropSeasons.status, openStatuses),
    from ? gte(cropSeasons.expected_harvest, from) : undefined,
    to ? lte(cropSeasons.expected_harvest, to) : undefined,
    crop ? eq(cropName, crop) : undefined,
    ne(cropSeasons.sync_state, 'rejected'),
    ne(farms.sync_state, 'rejected'),
    // The unary plus keeps SQLite from leading with the index of all farms.
    sql`NOT +${farms.deleted}`,
  );
}

export async function getHarvestTotals(db: Db, filter: HarvestFilter): Promise<HarvestTotals> {
  const totals = await db
    .select(totalsFields)
    .from(cropSeasons)
    .innerJoin(farms, isFarmOfSeason)
    .where(buildHarvestCondition(filter))
    .get();
  return { ...totals, filter } as HarvestTotals;
}

/** Totals the expected yield of the seasons that are neither harvested nor abandoned. */
export async function getHarvestForecast(db: Db, today: string): Promise<HarvestForecast> {
  const from = getWeekStart(today);
  const to = addBusinessDays(from, HARVEST_WEEK_COUNT * DAYS_PER_WEEK - 1);
  const weeks: HarvestForecast['weeks'] = [];
  for (const dateRange of splitDateRange({ from, to }, 'week')) {
    weeks.push({ ...(await getHarvestTotals(db, dateRange)), dateRange });
  }
  const crops = await db
    .select({ ...totalsFields, crop: cropName })
    .from(cropSeasons)
    .innerJoin(farms, isFarmOfSeason)
    .where(buildHarvestCondition({ from, to }))
    .groupBy(cropName)
    .orderBy(desc(totalsFields.expectedKg), cropName);
  return {
    dateRange: { from, to },
    total: await getHarvestTotals(db, { from, to }),
    weeks,
    crops: crops.map((totals) => ({ ...totals, filter: { from, to, crop: totals.crop } })),
    overdue: await getHarvestTotals(db, { to: addBusinessDays(from, -1) }),
    later: await getHarvestTotals(db, { from: addBusinessDays(to, 1) }),
  };
}

/** Lists open seasons, the earliest expected harvest first. */
export function listExpectedHarvests(db: Db, filter: HarvestFilter, page: Page): Promise<HarvestListItem[]> {
  return db
    .select({ season: cropSeasons, farmName: farms.name, farmerName: farmers.name })
    .from(cropSeasons)
    .innerJoin(farms, isFarmOfSeason)
    .leftJoin(farmers, eq(farmers.id, farms.farmer_id))
    .where(buildHarvestCondition(filter))
    .orderBy(cropSeasons.expected_harvest, cropSeasons.id)
    .limit(page.limit)
    .offset(page.offset);
}
