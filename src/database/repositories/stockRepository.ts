/**
 * Warehouse actions. Each replaces a rejected item with the same id.
 * An outflow does not depend on the pending receipt that added its stock: if another device received the same
 * collections first, that receipt is rejected but the stock is there, so the server's balance decides.
 */
import { parseInput } from '../../../domain/fields';
import {
  getAdjustmentEffects,
  getDispatchEffects,
  getReceiveEffects,
  type StockEffects,
} from '../../../domain/stock/stockEffects';
import { findByStockKey } from '../../../domain/stock/stockLine';
import {
  type AdjustmentPayload,
  adjustStockOperation,
  type DispatchPayload,
  dispatchStockOperation,
  receiveCollectionsOperation,
  type ReceivePayload,
} from '../../../domain/stock/stockOperations';
import type { SyncOperation } from '../../../domain/sync/operation';
import { enqueueItem } from '../queue/enqueueItem';
import { findRejectedItem } from '../queue/rejectedItems';
import type { WriteContext } from '../writeContext';
import { getBalanceState } from './stockBalances';
import { buildStockChanges, getCollections } from './stockChanges';

type Input<Payload> = Omit<Payload, 'created_at' | 'expected_balance_kg'>;

async function enqueueStockAction<Payload extends { id: string }>(
  context: WriteContext,
  operation: SyncOperation<Payload>,
  input: object,
  getEffects: (payload: Payload) => StockEffects | Promise<StockEffects>,
): Promise<void> {
  const payload = parseInput(operation.payloadSchema, { ...input, created_at: context.now.toISOString() });
  const effects = await getEffects(payload);
  await enqueueItem(context, {
    operation,
    payload,
    changes: await buildStockChanges(context, effects),
    referencedRowIds: effects.movements
      .flatMap((movement) => [movement.warehouse_id, movement.commodity_id, movement.buyer_id])
      .filter((id) => id !== null),
    replacedItemId: (await findRejectedItem(context.db, operation, payload.id))?.id,
  });
}

export function receiveCollections(context: WriteContext, input: Input<ReceivePayload>): Promise<void> {
  return enqueueStockAction(context, receiveCollectionsOperation, input, async (payload) =>
    getReceiveEffects(payload, await getCollections(context.db, payload.collection_ids)),
  );
}

export function dispatchStock(context: WriteContext, input: Input<DispatchPayload>): Promise<void> {
  return enqueueStockAction(context, dispatchStockOperation, input, getDispatchEffects);
}

/** `countedAgainstKg` is the balance that the user saw when they entered a count. It defaults to the current one. */
export async function adjustStock(
  context: WriteContext,
  input: Input<AdjustmentPayload>,
  countedAgainstKg?: string,
): Promise<void> {
  const { balances } = await getBalanceState(context.db, input.warehouse_id);
  const balanceKg = findByStockKey(balances, input)?.qty_kg ?? '0.00';
  const expected_balance_kg = input.method === 'count' ? (countedAgainstKg ?? balanceKg) : null;
  await enqueueStockAction(context, adjustStockOperation, { ...input, expected_balance_kg }, (payload) =>
    getAdjustmentEffects(payload, balanceKg),
  );
}
