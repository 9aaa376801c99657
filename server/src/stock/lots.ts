/** Keeps each warehouse's lots in step with its movements: the remaining quantities always sum to the balance. */
import Big from 'big.js';

import type { NewMovement } from '../../../domain/stock/movement';
import { insertRows } from '../database/rows';
import type { Transaction } from '../database/transaction';

const LOT_BATCH_SIZE = 200;

/** A collection is dispatched while nothing remains of the lot with which it entered stock. */
async function updateCollectionStatuses(transaction: Transaction, lotIds: number[]): Promise<void> {
  await transaction.query(
    `WITH intakes AS MATERIALIZED (
       SELECT collection_id, CASE WHEN remaining_kg = 0 THEN 'dispatched' ELSE 'in_warehouse' END AS status
       FROM stock_lots WHERE id = ANY($1) AND is_intake
     )
     UPDATE collections SET status = intakes.status, updated_at = now()
     FROM intakes WHERE collections.id = intakes.collection_id AND collections.status <> intakes.status`,
    [lotIds],
  );
}

/** Gives each of `movements` one lot. */
export function createLots(transaction: Transaction, movements: NewMovement[]): Promise<void> {
  const lots = movements.map(({ id, warehouse_id, commodity_id, grade, collection_id, qty_kg }) => ({
    movement_id: id,
    warehouse_id,
    commodity_id,
    grade,
    collection_id,
    is_intake: collection_id !== null,
    qty_kg,
    remaining_kg: qty_kg,
  }));
  return insertRows(transaction, 'stock_lots', lots);
}

/** Gives a delivered `movement` one lot for each that its trip drew on, so that every part keeps its collection. */
export async function createTransferredLots(
  transaction: Transaction,
  movement: NewMovement,
  transferOutId: string,
): Promise<void> {
  await transaction.query(
    `INSERT INTO stock_lots (movement_id, warehouse_id, commodity_id, grade, collection_id, is_intake, qty_kg, remaining_kg)
     SELECT $1, $2, $3, $4, collection_id, false, qty_kg, qty_kg
     FROM stock_allocations WHERE movement_id = $5 ORDER BY lot_id`,
    [movement.id, movement.warehouse_id, movement.commodity_id, movement.grade, transferOutId],
  );
}

/** Allocates an outgoing `movement` to lots, oldest first. `lotMovementIds` limits it to the lots of those movements. */
export async function allocateLots(
  transaction: Transaction,
  movement: NewMovement,
  lotMovementIds: string[] | null,
): Promise<void> {
  let unallocatedKg = new Big(movement.qty_kg).abs();
  while (unallocatedKg.gt(0)) {
    const { rows } = await transaction.query<{ lot_id: number; qty_kg: string }>(
      `WITH oldest_lots AS (
         SELECT id, collection_id, remaining_kg FROM stock_lots
         WHERE warehouse_id = $2 AND commodity_id = $3 AND grade = $4 AND remaining_kg > 0
           AND ($5::uuid[] IS NULL OR movement_id = ANY($5))
         ORDER BY id LIMIT ${LOT_BATCH_SIZE}
       ), shares AS (
         SELECT id, collection_id, least(remaining_kg, $6 - (sum(remaining_kg) OVER (ORDER BY id) - remaining_kg)) AS qty_kg
         FROM oldest_lots
       )
       INSERT INTO stock_allocations (id, movement_id, lot_id, collection_id, qty_kg)
       -- The id starts with the movement's timestamp, which keeps index writes together.
       SELECT (left($1::uuid::text, 14) || substr(gen_random_uuid()::text, 15))::uuid, $1, id, collection_id, qty_kg
       FROM shares WHERE qty_kg > 0
       RETURNING lot_id, qty_kg`,
      [
        movement.id,
        movement.warehouse_id,
        movement.commodity_id,
        movement.grade,
        lotMovementIds,
        unallocatedKg.toFixed(),
      ],
    );
    if (rows.length === 0) throw new Error(`No lot covers ${unallocatedKg} kg of movement ${movement.id}`);
    await changeRemainingQuantities(transaction, rows, -1);
    unallocatedKg = rows.reduce((remainder, row) => remainder.minus(row.qty_kg), unallocatedKg);
  }
}

/** Returns what `transferOutId` drew to its lots, which keep their age. */
export async function releaseAllocations(transaction: Transaction, transferOutId: string): Promise<void> {
  const { rows } = await transaction.query<{ lot_id: number; qty_kg: string }>(
    'UPDATE stock_allocations SET released = true WHERE movement_id = $1 RETURNING lot_id, qty_kg',
    [transferOutId],
  );
  await changeRemainingQuantities(transaction, rows, 1);
}

async function changeRemainingQuantities(
  transaction: Transaction,
  allocations: { lot_id: number; qty_kg: string }[],
  sign: 1 | -1,
): Promise<void> {
  const lotIds = allocations.map((allocation) => allocation.lot_id);
  await transaction.query(
    `UPDATE stock_lots SET remaining_kg = remaining_kg + $3 * changes.qty_kg
     FROM unnest($1::bigint[], $2::numeric[]) AS changes (lot_id, qty_kg) WHERE id = changes.lot_id`,
    [lotIds, allocations.map((allocation) => allocation.qty_kg), sign],
  );
  await updateCollectionStatuses(transaction, lotIds);
}
