import { and, eq } from 'drizzle-orm';

import { parseInput } from '../../../domain/fields';
import {
  assertPlanSavable,
  changeTripStatusOperation,
  getPlanFingerprint,
  listLocationIds,
  type SaveTripPayload,
  saveTripOperation,
  type TripStatusPayload,
} from '../../../domain/trips/trip';
import { getTripEffects, isRepeatedChange } from '../../../domain/trips/tripEffects';
import type { Db } from '../LocalDatabase';
import { isBlockedItem } from '../queue/dependencies';
import { buildUpdateChange, enqueueItem } from '../queue/enqueueItem';
import { enqueueSave } from '../queue/enqueueSave';
import { deleteItems } from '../queue/rebuildRows';
import { findRow, getRow } from '../rows';
import { type SyncItem, syncItems } from '../tables/queueTables';
import { trips } from '../tables/tripTables';
import type { WriteContext } from '../writeContext';
import { buildStockChanges, getCollections, markProvisional } from './stockChanges';

export type TripInput = Omit<SaveTripPayload, 'updated_at'>;
export type TripStatusInput = Pick<TripStatusPayload, 'id' | 'status'> &
  Partial<Pick<TripStatusPayload, 'changed_at' | 'lat' | 'lng' | 'weighed_load' | 'plan_fingerprint'>>;

/** Lists the trip's rejected and held status changes, which are rolled back, in sending order. */
export function listBlockedStatusChanges(db: Db, tripId: string): Promise<SyncItem[]> {
  return db
    .select()
    .from(syncItems)
    .where(
      and(
        eq(syncItems.row_id, tripId),
        eq(syncItems.action, changeTripStatusOperation.action),
        isBlockedItem,
      ),
    )
    .orderBy(syncItems.position);
}

/**
 * Does nothing when the trip already went through `input.status`. `input.plan_fingerprint` names the plan
 * that the user saw, and defaults to the stored one.
 */
export async function changeTripStatus(context: WriteContext, input: TripStatusInput): Promise<void> {
  const { db, memberId, now } = context;
  const trip = await getRow(db, trips, input.id);
  const payload = parseInput(changeTripStatusOperation.payloadSchema, {
    changed_at: now.toISOString(),
    weighed_load: [],
    plan_fingerprint: getPlanFingerprint(trip),
    ...input,
  });
  if (isRepeatedChange(trip, payload)) return;

  const collections = await getCollections(db, trip.collection_ids);
  const { tripUpdate, ...effects } = getTripEffects({ trip, collections, payload }, memberId);
  await enqueueItem(context, {
    operation: changeTripStatusOperation,
    payload,
    changes: [
      markProvisional(buildUpdateChange('trips', tripUpdate)),
      ...(await buildStockChanges(context, effects)),
    ],
  });
}

/**
 * Plans a trip or edits a planned one. Its blocked status changes were made for the previous plan,
 * so they are queued again for this one, with their times and positions. A weighed delivery of another plan
 * is dropped, because its weight would post the difference between the loads as stock.
 */
export async function saveTrip(context: WriteContext, input: TripInput): Promise<void> {
  const { db } = context;
  assertPlanSavable(
    input,
    await findRow(db, trips, input.id),
    await getCollections(db, input.collection_ids),
  );
  const blockedItems = await listBlockedStatusChanges(db, input.id);
  await deleteItems(
    db,
    blockedItems.map((item) => item.id),
  );

  await enqueueSave(context, {
    table: 'trips',
    operation: saveTripOperation,
    fields: input,
    creationDefaults: { status: 'planned', status_events: [], weighed_load: [] },
    referencedRowIds: [
      input.vehicle_id,
      ...listLocationIds(input).filter((id) => id !== null),
      ...input.load.map((line) => line.commodity_id),
      ...input.collection_ids,
    ],
  });

  const fingerprint = getPlanFingerprint(input);
  for (const item of blockedItems) {
    const change = item.payload as TripStatusPayload;
    if (change.weighed_load.length > 0 && change.plan_fingerprint !== fingerprint) continue;
    await changeTripStatus(context, { ...change, plan_fingerprint: fingerprint });
  }
}
