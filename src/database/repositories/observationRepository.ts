import { and, desc, eq, gte, ne } from 'drizzle-orm';

import { addBusinessDays } from '../../../domain/date';
import {
  MIN_SEVERE_SEVERITY,
  type ObservationType,
  recordObservationOperation,
  type RecordObservationPayload,
  uploadPhotoOperation,
} from '../../../domain/observation';
import type { Db } from '../LocalDatabase';
import { buildCreateChange, enqueueItem } from '../queue/enqueueItem';
import { findRow } from '../rows';
import { isSinceBusinessDate, type Page } from '../sqlHelpers';
import { farms, type Observation, observations } from '../tables/farmTables';
import type { WriteContext } from '../writeContext';

export interface ObservationFilter {
  farmId?: string;
  type?: ObservationType;
  minimumSeverity?: number;
}

/** `farmName` is null when the farm is not on this device. */
export interface ObservationListItem {
  observation: Observation;
  farmName: string | null;
}

/** Lists observations, newest first. */
export function listObservations(
  db: Db,
  { farmId, type, minimumSeverity }: ObservationFilter,
  page: Page,
): Promise<ObservationListItem[]> {
  return db
    .select({ observation: observations, farmName: farms.name })
    .from(observations)
    .leftJoin(farms, eq(farms.id, observations.farm_id))
    .where(
      and(
        farmId ? eq(observations.farm_id, farmId) : undefined,
        type && eq(observations.type, type),
        minimumSeverity ? gte(observations.severity, minimumSeverity) : undefined,
      ),
    )
    .orderBy(desc(observations.observed_at), observations.id)
    .limit(page.limit)
    .offset(page.offset);
}

/** Counts the severe observations of the 7 days that end with `today`. */
export function countRecentSevereObservations(db: Db, today: string): Promise<number> {
  return db.$count(
    observations,
    and(
      isSinceBusinessDate(observations.observed_at, addBusinessDays(today, -6)),
      gte(observations.severity, MIN_SEVERE_SEVERITY),
      ne(observations.sync_state, 'rejected'),
    ),
  );
}

/** Queues an observation and an upload for each of its photos. A second call with the same `payload.id` does nothing. */
export async function recordObservation(
  context: WriteContext,
  payload: RecordObservationPayload,
): Promise<void> {
  if (await findRow(context.db, observations, payload.id)) return;
  await enqueueItem(context, {
    operation: recordObservationOperation,
    payload,
    changes: [
      buildCreateChange('observations', { ...payload, photo_paths: [], author_id: context.memberId }),
    ],
    referencedRowIds: payload.season_id ? [payload.farm_id, payload.season_id] : [payload.farm_id],
  });
  for (const photoId of payload.photo_ids) {
    await enqueueItem(context, {
      operation: uploadPhotoOperation,
      payload: { id: photoId, observation_id: payload.id },
      changes: [],
      referencedRowIds: [payload.id],
    });
  }
}
