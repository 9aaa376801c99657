import { and, desc, eq, lte, max, ne } from 'drizzle-orm';

import { addGradeRateOperation, findApplicableRate, type Grade } from '../../../domain/gradeRate';
import { getTimestampAfter } from '../../../domain/sync/timestamps';
import type { Db } from '../LocalDatabase';
import { buildCreateChange, enqueueItem } from '../queue/enqueueItem';
import { findRow, getRow } from '../rows';
import type { Page } from '../sqlHelpers';
import { commodities, type Commodity, type GradeRate, gradeRates } from '../tables/referenceTables';
import type { WriteContext } from '../writeContext';
import { listActiveReferenceRows } from './referenceRepository';

export type RatesByGrade = Record<Grade, GradeRate | undefined>;

export async function findRate(
  db: Db,
  commodityId: string,
  grade: Grade,
  businessDate: string,
): Promise<GradeRate | undefined> {
  const isEligible = and(
    eq(gradeRates.commodity_id, commodityId),
    eq(gradeRates.grade, grade),
    ne(gradeRates.sync_state, 'rejected'),
    lte(gradeRates.valid_from, businessDate),
  );
  const latestValidFrom = db
    .select({ date: max(gradeRates.valid_from) })
    .from(gradeRates)
    .where(isEligible);
  const candidates = await db
    .select()
    .from(gradeRates)
    .where(and(isEligible, eq(gradeRates.valid_from, latestValidFrom)));
  return findApplicableRate(candidates, businessDate);
}

async function findRatesByGrade(db: Db, commodityId: string, businessDate: string): Promise<RatesByGrade> {
  return {
    A: await findRate(db, commodityId, 'A', businessDate),
    B: await findRate(db, commodityId, 'B', businessDate),
    C: await findRate(db, commodityId, 'C', businessDate),
  };
}

export function listRateHistory(db: Db, commodityId: string, { offset, limit }: Page): Promise<GradeRate[]> {
  return db
    .select()
    .from(gradeRates)
    .where(eq(gradeRates.commodity_id, commodityId))
    .orderBy(desc(gradeRates.valid_from), gradeRates.grade, desc(gradeRates.created_at))
    .limit(limit)
    .offset(offset);
}

export async function addGradeRate(
  context: WriteContext,
  fields: Pick<GradeRate, 'commodity_id' | 'grade' | 'rate_per_kg' | 'valid_from'>,
): Promise<void> {
  const { db, now, createUuid } = context;
  const commodity = await getRow(db, commodities, fields.commodity_id);
  const replacedRate = await findRate(db, fields.commodity_id, fields.grade, fields.valid_from);
  const payload = {
    ...fields,
    id: createUuid(),
    created_at: getTimestampAfter(replacedRate?.created_at, now),
  };
  await enqueueItem(context, {
    operation: addGradeRateOperation,
    payload,
    changes: [buildCreateChange('grade_rates', { ...payload, commodity: commodity.name })],
    referencedRowIds: [commodity.id],
  });
}

export interface CommodityRates {
  commodity: Commodity;
  rates: RatesByGrade;
}

export async function findCommodityRates(
  db: Db,
  commodityId: string,
  businessDate: string,
): Promise<CommodityRates | undefined> {
  const commodity = await findRow(db, commodities, commodityId);
  return commodity && { commodity, rates: await findRatesByGrade(db, commodityId, businessDate) };
}

/** Lists the commodities that are not archived, each with its rates on `businessDate`. */
export async function listCommodityRates(
  db: Db,
  businessDate: string,
  { offset, limit }: Page,
): Promise<CommodityRates[]> {
  const activeCommodities = await listActiveReferenceRows(db, commodities);
  const results: CommodityRates[] = [];
  for (const commodity of activeCommodities.slice(offset, offset + limit)) {
    results.push({ commodity, rates: await findRatesByGrade(db, commodity.id, businessDate) });
  }
  return results;
}
