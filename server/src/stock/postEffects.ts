/** Stores the effects of a warehouse action or a trip. The organisation's version lock settles every race. */
import { DomainError } from '../../../domain/errors';
import { calculateBalanceAfter, isOutgoing, type NewMovement } from '../../../domain/stock/movement';
import type { StockEffects } from '../../../domain/stock/stockEffects';
import type { StockKey } from '../../../domain/stock/stockLine';
import { capTimestamp } from '../../../domain/sync/timestamps';
import type { MemberContext } from '../auth/authenticateMember';
import { getRow, insertRow, updateRow } from '../database/rows';
import type { Transaction } from '../database/transaction';
import type { Member } from '../members/membersTable';
import { allocateLots, createLot, createTransferredLots, releaseAllocations } from './lots';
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

/** A refusal names the latest outflow, which the member's device may not have known. */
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
    const outflow = { last_outflow_kg: latest.qty_kg.replace('-', ''), last_outflow_by: author.name };
    throw new DomainError(error.code, { ...error.params, ...outflow });
  }
}

async function findTransferOut(
  transaction: Transaction,
  movement: NewMovement,
): Promise<StockMovement | undefined> {
  if (movement.kind !== 'transfer_in' || movement.collection_id !== null) return undefined;
  const { rows } = await transaction.query<StockMovement>(
    `SELECT * FROM stock_movements WHERE trip_id = $1 AND kind = 'transfer_out' AND commodity_id = $2 AND grade = $3`,
    [movement.trip_id, movement.commodity_id, movement.grade],
  );
  return rows[0];
}

async function updateLots(
  transaction: Transaction,
  movement: NewMovement,
  inboundIds: string[],
): Promise<void> {
  // An outflow in an action with inbound movements is a weighing shortage, which belongs to the lots that were weighed.
  if (isOutgoing(movement))
    return allocateLots(transaction, movement, inboundIds.length > 0 ? inboundIds : null);

  const transferOut = await findTransferOut(transaction, movement);
  if (!transferOut) return createLot(transaction, movement);
  const isReversal = transferOut.warehouse_id === movement.warehouse_id;
  return isReversal
    ? releaseAllocations(transaction, transferOut.id)
    : createTransferredLots(transaction, movement, transferOut.id);
}

export async function postEffects(
  { transaction, getCurrentTime }: MemberContext,
  { movements, collectionUpdates }: StockEffects,
): Promise<void> {
  const now = getCurrentTime();
  for (const update of collectionUpdates)
    await updateRow(transaction, 'collections', { ...update, updated_at: now });

  const inboundIds = movements.filter((movement) => !isOutgoing(movement)).map((movement) => movement.id);
  for (const movement of movements) {
    const warehouse = await getWarehouseState(transaction, movement.warehouse_id);
    await insertRow(transaction, 'stock_movements', {
      ...movement,
      sequence: warehouse.next_sequence,
      balance_kg: await getBalanceAfter(transaction, movement, warehouse.name),
      created_at: capTimestamp(movement.created_at, now),
    });
    await updateLots(transaction, movement, inboundIds);
  }
}
