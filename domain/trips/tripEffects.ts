/** What each status change of a trip does. The device shows these effects at once, and the server stores them. */
import { negateDecimal } from '../decimal';
import { DomainError } from '../errors';
import { buildMovement, deriveId, type NewMovement } from '../stock/movement';
import {
  assertCollectionsAvailable,
  buildIntakeMovements,
  buildWeighingAdjustments,
  type CollectionState,
  type StockCollection,
  type StockEffects,
} from '../stock/stockEffects';
import { findByStockKey, formatStockKey, type StockLine } from '../stock/stockLine';
import {
  getPlanFingerprint,
  nextStatusesByStatus,
  type TripPlan,
  type TripStatus,
  type TripStatusEvent,
  type TripStatusPayload,
} from './trip';

export interface TripProgress {
  id: string;
  status: TripStatus;
  status_events: TripStatusEvent[];
  weighed_load: StockLine[];
}

interface StatusChange {
  trip: TripPlan & TripProgress;
  /** Those of `trip.collection_ids`. */
  collections: readonly StockCollection[];
  payload: TripStatusPayload;
}

const NO_EFFECTS: StockEffects = { movements: [], collectionUpdates: [] };

function buildTransfers(
  { trip, payload }: StatusChange,
  kind: 'transfer_in' | 'transfer_out',
  warehouseId: string | null,
): NewMovement[] {
  if (warehouseId === null) return [];
  return trip.load.map((line) =>
    buildMovement({
      ...line,
      id: deriveId(trip.id, `${payload.status} ${formatStockKey(line)}`),
      warehouse_id: warehouseId,
      kind,
      qty_kg: kind === 'transfer_out' ? negateDecimal(line.qty_kg) : line.qty_kg,
      trip_id: trip.id,
      created_at: payload.changed_at,
    }),
  );
}

function buildCollectionUpdates(
  { collections }: StatusChange,
  state: Omit<CollectionState, 'id'>,
): CollectionState[] {
  return collections.map(({ id }) => ({ id, ...state }));
}

function getLoadingEffects(change: StatusChange): StockEffects {
  assertCollectionsAvailable(change.collections);
  return {
    movements: buildTransfers(change, 'transfer_out', change.trip.origin_warehouse_id),
    collectionUpdates: buildCollectionUpdates(change, { status: 'recorded', trip_id: change.trip.id }),
  };
}

function getCancellationEffects(change: StatusChange): StockEffects {
  if (change.trip.status === 'planned') return NO_EFFECTS;
  return {
    movements: buildTransfers(change, 'transfer_in', change.trip.origin_warehouse_id),
    collectionUpdates: buildCollectionUpdates(change, { status: 'recorded', trip_id: null }),
  };
}

function getDeliveryEffects(change: StatusChange): StockEffects {
  const { trip, collections, payload } = change;
  if (trip.dest_warehouse_id === null) {
    return {
      movements: [],
      collectionUpdates: buildCollectionUpdates(change, { status: 'dispatched', trip_id: trip.id }),
    };
  }
  const fields = { warehouse_id: trip.dest_warehouse_id, trip_id: trip.id, created_at: payload.changed_at };
  const transfers =
    trip.origin_point_id === null
      ? buildTransfers(change, 'transfer_in', trip.dest_warehouse_id)
      : buildIntakeMovements(collections, { ...fields, kind: 'transfer_in' });
  const adjustments = buildWeighingAdjustments(
    trip.id,
    { load: trip.load, weighedLoad: payload.weighed_load },
    fields,
  );
  return {
    movements: [...transfers, ...adjustments],
    collectionUpdates: buildCollectionUpdates(change, { status: 'in_warehouse', trip_id: trip.id }),
  };
}

const effectBuilders = {
  loaded: getLoadingEffects,
  in_transit: () => NO_EFFECTS,
  delivered: getDeliveryEffects,
  cancelled: getCancellationEffects,
};

/** True when another device already recorded the same change, so that `payload` holds nothing new. */
export function isRepeatedChange(trip: TripPlan & TripProgress, payload: TripStatusPayload): boolean {
  if (trip.status === 'cancelled') return payload.status === 'cancelled';
  return (
    trip.status_events.some((event) => event.status === payload.status) &&
    payload.plan_fingerprint === getPlanFingerprint(trip) &&
    payload.weighed_load.length === 0
  );
}

export function getTripEffects(
  change: StatusChange,
  memberId: string,
): StockEffects & { tripUpdate: TripProgress } {
  const { trip, payload } = change;
  const { status, changed_at, lat, lng } = payload;
  if (!nextStatusesByStatus[trip.status].includes(status)) {
    throw new DomainError('invalid_trip_transition', { status: trip.status });
  }
  if (status !== 'cancelled' && payload.plan_fingerprint !== getPlanFingerprint(trip)) {
    throw new DomainError('trip_plan_changed');
  }
  return {
    ...effectBuilders[status](change),
    tripUpdate: {
      id: trip.id,
      status,
      status_events: [...trip.status_events, { status, changed_at, changed_by: memberId, lat, lng }],
      weighed_load:
        status === 'delivered' ? payload.weighed_load.filter((line) => findByStockKey(trip.load, line)) : [],
    },
  };
}
