/** Stores the effects of a warehouse action or a trip. The organisation's version lock settles every race. */
import { negateDecimal } from '../../../domain/decimal';
import { DomainError } from '../../../domain/errors';
import { calculateBalanceAfter, isOutgoing, type NewMovement } from '../../../domain/stock/movement';
import type { CollectionState, StockEffects } from '../../../domain/stock/stockEffects';
import { formatStockKey, type StockKey } from '../../../domain/stock/stockLine';
import { capTimestamp } from '../../../domain/sync/timestamps';
import type { MemberContext } from '../auth/authenticateMember';
import { getRow, insertRows } from '../database/rows';
import type { Transaction } from '../database/transaction';
import type { Member } from '../members/membersTable';
import { allocateLots, createLots, createTransferredLots, releaseAllocations } from './lots';
import type { StockMovement } from './stockSchemas';

/** Finds the movement whose `balance_kg` is the current balance. */
export async function findLatestMovement(
  transaction: Transaction,
  { warehouse_id, commodity_id, grade }: StockKey & { warehouse_id: string },
): Promise<StockMovement | undefined> {
  const { rows } = await transaction.query<StockMovement>(
    `SELECT * FROM stock_movements WHERE warehouse_id = $1 AND commodity_id = $2 AND grade = $3
     ORDER BY sequence DESC LIMIT 1`,
    [warehouse_id, commodity_id, grade],
  );
  return rows[0];
}

async function getWarehouseState(
  transaction: Transaction,
  warehouseId: string,
): Promise<{ name: string; next_sequence: number }> {
  const { rows } = await transaction.query<{ name: string; next_sequence: number }>(
    `SELECT name, 1 + coalesce((SELECT sequence FROM stock_movements WHERE warehouse_id = $1 ORDER BY sequence DESC LIMIT 1), 0) AS next_sequence
     FROM warehouses WHERE id = $1`,
    [warehouseId],
  );
  if (!rows[0]) throw new DomainError('reference_not_found');
  return rows[0];
}

/** Applies `movement` to the stored balance. A refusal names the latest outflow, which the member's device may not have known. */
async function getBalanceAfter(
  transaction: Transaction,
  movement: NewMovement,
  warehouseName: string,
): Promise<string> {
  const latest = await findLatestMovement(transaction, movement);
  try {
    return calculateBalanceAfter(latest?.balance_kg ?? '0.00', movement, warehouseName);
  } catch (error) {
    if (!(error instanceof DomainError) || !latest || !isOutgoing(latest)) throw error;
    const author = await getRow<Member>(transaction, 'members', latest.created_by);
    const outflow = { last_outflow_kg: negateDecimal(latest.qty_kg), last_outflow_by: author.name };
    throw new DomainError(error.code, { ...error.params, ...outflow });
  }
}

async function findTransferOut(
  transaction: Transaction,
  movement: NewMovement,
): Promise<StockMovement | undefined> {
  if (movement.kind !== 'transfer_in') return undefined;
  const { rows } = await transaction.query<StockMovement>(
    `SELECT * FROM stock_movements WHERE trip_id = $1 AND kind = 'transfer_out' AND commodity_id = $2 AND grade = $3`,
    [movement.trip_id, movement.commodity_id, movement.grade],
  );
  return rows[0];
}

async function updateMovementLots(
  transaction: Transaction,
  movement: NewMovement,
  inboundIds: string[],
): Promise<void> {
  // An outflow in an action with inbound movements is a weighing shortage, which belongs to the lots that were weighed.
  if (isOutgoing(movement))
    return allocateLots(transaction, movement, inboundIds.length > 0 ? inboundIds : null);

  const transferOut = await findTransferOut(transaction, movement);
  if (!transferOut) return createLots(transaction, [movement]);
  const isReversal = transferOut.warehouse_id === movement.warehouse_id;
  return isReversal
    ? releaseAllocations(transaction, transferOut.id)
    : createTransferredLots(transaction, movement, transferOut.id);
}

async function updateCollections(
  transaction: Transaction,
  updates: CollectionState[],
  now: Date,
): Promise<void> {
  if (updates.length === 0) return;
  const { rowCount } = await transaction.query(
    `UPDATE collections SET status = updates.status, trip_id = updates.trip_id, updated_at = $2
     FROM json_populate_recordset(NULL::collections, $1) AS updates
     WHERE collections.id = ANY($3) AND collections.id = updates.id`,
    [JSON.stringify(updates), now, updates.map((update) => update.id)],
  );
  // PostgreSQL reports no error for the rows that a policy filters out.
  if (rowCount !== updates.length) throw new DomainError('permission_denied');
}

/** Gives each of `movements`, which are all in one warehouse, its sequence number and balance, and inserts them. */
async function insertMovements(transaction: Transaction, movements: NewMovement[], now: Date): Promise<void> {
  if (!movements[0]) return;
  const warehouse = await getWarehouseState(transaction, movements[0].warehouse_id);
  const balancesByStockKey = new Map<string, string>();
  const rows = [];
  for (const [index, movement] of movements.entries()) {
    const earlierBalanceKg = balancesByStockKey.get(formatStockKey(movement));
    const balance_kg = earlierBalanceKg
      ? calculateBalanceAfter(earlierBalanceKg, movement, warehouse.name)
      : await getBalanceAfter(transaction, movement, warehouse.name);
    balancesByStockKey.set(formatStockKey(movement), balance_kg);
    rows.push({
      ...movement,
      balance_kg,
      sequence: warehouse.next_sequence + index,
      created_at: capTimestamp(movement.created_at, now),
    });
  }
  await insertRows(transaction, 'stock_movements', rows);
}

export async function postEffects(
  { transaction, getCurrentTime }: MemberContext,
  { movements, collectionUpdates }: StockEffects,
): Promise<void> {
  const now = getCurrentTime();
  await updateCollections(transaction, collectionUpdates, now);
  await insertMovements(transaction, movements, now);

  await createLots(
    transaction,
    movements.filter((movement) => movement.collection_id !== null),
  );
  const inboundIds = movements.filter((movement) => !isOutgoing(movement)).map((movement) => movement.id);
  for (const movement of movements.filter(({ collection_id }) => collection_id === null)) {
    await updateMovementLots(transaction, movement, inboundIds);
  }
}
