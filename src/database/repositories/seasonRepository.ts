import { and, desc, eq, getTableColumns, gte, lte, ne } from 'drizzle-orm';

import {
  assertSeasonTransition,
  assertSowingDateReached,
  saveSeasonOperation,
  type SeasonFields,
  type SeasonStatus,
  setSeasonStatusOperation,
} from '../../../domain/cropSeason';
import { addBusinessDays, getBusinessDate } from '../../../domain/date';
import type { Db } from '../LocalDatabase';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { findRow, getRow } from '../rows';
import { type CropSeason, cropSeasons, farms } from '../tables/farmTables';
import type { WriteContext } from '../writeContext';

/** Farmers store produce, so a season is offered for a year after its expected harvest. */
const COLLECTABLE_DAY_COUNT = 365;

/** Lists a farm's seasons, latest first. */
export function listSeasons(db: Db, farmId: string): Promise<CropSeason[]> {
  return db
    .select()
    .from(cropSeasons)
    .where(eq(cropSeasons.farm_id, farmId))
    .orderBy(desc(cropSeasons.sowing_date));
}

/** Lists the seasons that a farmer's produce can come from, latest first. */
export function listCollectableSeasons(
  db: Db,
  farmerId: string,
  today: string,
): Promise<(CropSeason & { farmName: string })[]> {
  return db
    .select({ ...getTableColumns(cropSeasons), farmName: farms.name })
    .from(farms)
    .innerJoin(cropSeasons, eq(cropSeasons.farm_id, farms.id))
    .where(
      and(
        eq(farms.farmer_id, farmerId),
        eq(farms.deleted, false),
        ne(cropSeasons.status, 'abandoned'),
        lte(cropSeasons.sowing_date, today),
        gte(cropSeasons.expected_harvest, addBusinessDays(today, -COLLECTABLE_DAY_COUNT)),
        // A receipt must not wait for a season that the server refused.
        ne(cropSeasons.sync_state, 'rejected'),
      ),
    )
    .orderBy(desc(cropSeasons.sowing_date));
}

export async function saveSeason(
  context: WriteContext,
  id: string,
  farmId: string,
  fields: SeasonFields,
): Promise<void> {
  const season = await findRow(context.db, cropSeasons, id);
  if (season) assertSowingDateReached(season.status, fields.sowing_date, getBusinessDate(context.now));
  await enqueueSave(context, {
    table: 'crop_seasons',
    operation: saveSeasonOperation,
    fields: { ...fields, id, farm_id: farmId },
    creationDefaults: { status: 'planned' },
    referencedRowIds: [farmId],
  });
}

export async function setSeasonStatus(
  context: WriteContext,
  id: string,
  status: SeasonStatus,
): Promise<void> {
  const season = await getRow(context.db, cropSeasons, id);
  assertSeasonTransition(season.status, status);
  assertSowingDateReached(status, season.sowing_date, getBusinessDate(context.now));
  const payload = { id, status };
  await enqueueItem(context, {
    operation: setSeasonStatusOperation,
    payload,
    changes: [buildUpdateChange('crop_seasons', payload)],
  });
}
