/** Follows produce from a receipt to its buyer and back, through the allocations that the server makes. */
import { and, asc, eq, isNull, or, type SQL } from 'drizzle-orm';

import { negateDecimal } from '../../../domain/decimal';
import { sumQuantities } from '../../../domain/stock/stockLine';
import type { Db } from '../LocalDatabase';
import { findRow } from '../rows';
import { isInList, type Page, sumHundredths } from '../sqlHelpers';
import { type Collection, collections } from '../tables/collections';
import { farmers } from '../tables/farmers';
import { stockAllocations, stockMovements } from '../tables/stockTables';
import { type Trip, trips } from '../tables/tripTables';
import { type StockLedgerEntry, selectLedgerEntries } from './ledgerQueries';

/** `collection` is null for stock that an adjustment added. */
export interface ProduceSource {
  collection: Pick<Collection, 'id' | 'receipt_no' | 'commodity' | 'grade'> | null;
  farmerName: string | null;
  village: string | null;
  qtyKg: string;
}

export interface ProduceTrace {
  /** The trip that took the collection from its collection point. */
  pickupTrip: Trip | undefined;
  /** The intake and each outflow, oldest first, with the collection's signed share of the movement. */
  steps: (StockLedgerEntry & { qtyKg: string })[];
  /** What is still in any warehouse. */
  remainingKg: string;
}

const sourceColumns = {
  collection: {
    id: collections.id,
    receipt_no: collections.receipt_no,
    commodity: collections.commodity,
    grade: collections.grade,
  },
  farmerName: farmers.name,
  village: farmers.village,
};

function listAllocatedSources(
  db: Db,
  movementCondition: SQL | undefined,
  page: Page,
): Promise<ProduceSource[]> {
  return db
    .select({ ...sourceColumns, qtyKg: sumHundredths(stockAllocations.qty_kg) })
    .from(stockMovements)
    .innerJoin(stockAllocations, eq(stockAllocations.movement_id, stockMovements.id))
    .leftJoin(collections, eq(collections.id, stockAllocations.collection_id))
    .leftJoin(farmers, eq(farmers.id, collections.farmer_id))
    .where(and(movementCondition, eq(stockAllocations.released, false)))
    .groupBy(stockAllocations.collection_id)
    .orderBy(isNull(collections.id), collections.collected_at, collections.receipt_no)
    .limit(page.limit)
    .offset(page.offset);
}

/** Lists the receipts that an outgoing movement drew on, oldest first. It is empty until the movement has synced. */
export function listMovementSources(db: Db, movementId: string, page: Page): Promise<ProduceSource[]> {
  return listAllocatedSources(db, eq(stockMovements.id, movementId), page);
}

/** Lists the receipts that a trip carries, oldest first. From a warehouse, they are known once its loading has synced. */
export function listTripSources(db: Db, trip: Trip, page: Page): Promise<ProduceSource[]> {
  if (trip.origin_point_id === null) {
    const isTransferOut = and(eq(stockMovements.trip_id, trip.id), eq(stockMovements.kind, 'transfer_out'));
    return listAllocatedSources(db, isTransferOut, page);
  }
  return db
    .select({ ...sourceColumns, qtyKg: collections.net_kg })
    .from(collections)
    .leftJoin(farmers, eq(farmers.id, collections.farmer_id))
    .where(isInList(collections.id, trip.collection_ids))
    .orderBy(collections.collected_at, collections.receipt_no)
    .limit(page.limit)
    .offset(page.offset);
}

function isDeliveredToWarehouse({ movement, trip }: StockLedgerEntry): boolean {
  return movement.kind === 'transfer_out' && trip?.status === 'delivered' && trip.dest_warehouse_id !== null;
}

export async function getProduceTrace(db: Db, collection: Collection): Promise<ProduceTrace> {
  const shares = await db
    .select({ movementId: stockAllocations.movement_id, qtyKg: sumHundredths(stockAllocations.qty_kg) })
    .from(stockAllocations)
    .where(and(eq(stockAllocations.collection_id, collection.id), eq(stockAllocations.released, false)))
    .groupBy(stockAllocations.movement_id);
  const outflowsByMovementId = new Map(shares.map((share) => [share.movementId, negateDecimal(share.qtyKg)]));
  const entries = await selectLedgerEntries(
    db,
    or(
      eq(stockMovements.collection_id, collection.id),
      isInList(stockMovements.id, [...outflowsByMovementId.keys()]),
    ),
    asc(stockMovements.created_at),
  );

  const steps = entries
    .map((entry) => ({
      ...entry,
      qtyKg: outflowsByMovementId.get(entry.movement.id) ?? entry.movement.qty_kg,
    }))
    // The intake comes first even when a weighing shortage has the same time, or a device's clock was behind.
    .sort((first, second) => Number(!first.movement.collection_id) - Number(!second.movement.collection_id));
  return {
    pickupTrip: collection.trip_id ? await findRow(db, trips, collection.trip_id) : undefined,
    steps,
    remainingKg: sumQuantities(
      steps.filter((step) => !isDeliveredToWarehouse(step)).map((step) => ({ qty_kg: step.qtyKg })),
    ),
  };
}
