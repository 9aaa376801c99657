import { z } from 'zod';

import { DomainError } from '../errors';
import { createTextField, dateField, idField, NAME_MAX_LENGTH, timestampField } from '../fields';
import { coordinateFields } from '../referenceData';
import { deriveId } from '../stock/movement';
import type { StockCollection } from '../stock/stockEffects';
import { formatStockKey, getCollectionLoad, type StockLine, stockLinesField } from '../stock/stockLine';
import { collectionIdsField } from '../stock/stockOperations';
import { defineOperation, type PayloadOf } from '../sync/operation';

export const tripStatuses = ['planned', 'loaded', 'in_transit', 'delivered', 'cancelled'] as const;
export type TripStatus = (typeof tripStatuses)[number];

export const targetStatusField = z.enum(tripStatuses).exclude(['planned']);
export type TargetStatus = z.output<typeof targetStatusField>;

export const nextStatusesByStatus: Record<TripStatus, TargetStatus[]> = {
  planned: ['loaded', 'cancelled'],
  loaded: ['in_transit', 'cancelled'],
  in_transit: ['delivered'],
  delivered: [],
  cancelled: [],
};

export const driverNameField = createTextField(NAME_MAX_LENGTH);

/** What is fixed from loading on. */
const tripPlanSchema = z.object({
  id: idField,
  origin_warehouse_id: idField.nullable(),
  origin_point_id: idField.nullable(),
  dest_warehouse_id: idField.nullable(),
  buyer_id: idField.nullable(),
  load: stockLinesField.min(1, 'load_required'),
  collection_ids: collectionIdsField,
});
export type TripPlan = z.output<typeof tripPlanSchema>;

export const saveTripOperation = defineOperation({
  table: 'trips',
  op: 'upsert',
  action: 'save',
  permission: 'manageTrips',
  payloadSchema: tripPlanSchema
    .extend({
      vehicle_id: idField,
      vehicle_no: createTextField(NAME_MAX_LENGTH),
      driver_name: driverNameField,
      origin: createTextField(NAME_MAX_LENGTH),
      destination: createTextField(NAME_MAX_LENGTH),
      planned_date: dateField,
      updated_at: timestampField,
    })
    .refine((trip) => (trip.origin_warehouse_id === null) !== (trip.origin_point_id === null), {
      path: ['origin'],
      error: 'required',
    })
    .refine((trip) => (trip.dest_warehouse_id === null) !== (trip.buyer_id === null), {
      path: ['destination'],
      error: 'required',
    })
    .refine(
      (trip) => trip.origin_warehouse_id === null || trip.origin_warehouse_id !== trip.dest_warehouse_id,
      {
        path: ['destination'],
        error: 'same_as_origin',
      },
    ),
});
export type SaveTripPayload = PayloadOf<typeof saveTripOperation>;

export const changeTripStatusOperation = defineOperation({
  table: 'trips',
  op: 'upsert',
  action: 'change_status',
  permission: 'manageTrips',
  payloadSchema: z.object({
    id: idField,
    status: targetStatusField,
    /** Identifies the plan that the device showed. */
    plan_fingerprint: idField,
    changed_at: timestampField,
    ...coordinateFields,
    /** The lines that were weighed on delivery. */
    weighed_load: stockLinesField,
  }),
});
export type TripStatusPayload = PayloadOf<typeof changeTripStatusOperation>;

export interface TripStatusEvent {
  status: TargetStatus;
  changed_at: string;
  changed_by: string;
  lat: number | null;
  lng: number | null;
}

function serializeLoad(load: readonly StockLine[]): string {
  return load
    .map((line) => `${formatStockKey(line)}=${line.qty_kg}`)
    .sort()
    .join();
}

export function listLocationIds(plan: TripPlan): (string | null)[] {
  return [plan.origin_warehouse_id, plan.origin_point_id, plan.dest_warehouse_id, plan.buyer_id];
}

export function getPlanFingerprint(plan: TripPlan): string {
  return deriveId(
    plan.id,
    JSON.stringify([listLocationIds(plan), serializeLoad(plan.load), [...plan.collection_ids].sort()]),
  );
}

/** Throws unless `plan` can be saved over `storedTrip`. `collections` are those of `plan.collection_ids`. */
export function assertPlanSavable(
  plan: TripPlan,
  storedTrip: { status: TripStatus } | undefined,
  collections: readonly StockCollection[],
): void {
  if (storedTrip && storedTrip.status !== 'planned') {
    throw new DomainError('trip_not_editable', { status: storedTrip.status });
  }
  const isAtOrigin = collections.every(
    (collection) => collection.collection_point_id === plan.origin_point_id,
  );
  const isLoadCorrect =
    plan.origin_point_id === null ||
    serializeLoad(plan.load) === serializeLoad(getCollectionLoad(collections));
  if (!isAtOrigin || !isLoadCorrect) throw new DomainError('trip_load_mismatch');
}

/** Formats ORGCODE-DC-yyMMdd-suffix. It follows from the trip alone, so every device prints the same number offline. */
export function formatChallanNumber(
  organisationCode: string,
  trip: { id: string; planned_date: string },
): string {
  const datePart = trip.planned_date.slice(2).replace(/-/g, '');
  return [organisationCode, 'DC', datePart, trip.id.slice(-6).toUpperCase()].join('-');
}
