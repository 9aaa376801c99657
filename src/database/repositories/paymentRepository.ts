import { getBusinessDate } from '../../../domain/date';
import { DomainError } from '../../../domain/errors';
import { parseInput } from '../../../domain/fields';
import type { FarmerTotals } from '../../../domain/ledger/balance';
import {
  buildCorrectionEntry,
  buildPaymentEntry,
  buildReversalEntry,
  type CorrectionPayload,
  getReversalId,
  type LedgerEntryFields,
  type PaymentPayload,
  recordCorrectionOperation,
  recordPaymentOperation,
  reverseEntryOperation,
} from '../../../domain/ledger/ledgerEntry';
import { buildCreateChange, enqueueItem, enqueueItems, type LocalChange } from '../queue/enqueueItem';
import { findRejectedItem } from '../queue/rejectedItems';
import { findRow, getRow, listRowsByIds } from '../rows';
import { defineStoredValue } from '../storedValues';
import { ledgerEntries } from '../tables/ledgerTables';
import { members } from '../tables/organisationTables';
import type { WriteContext } from '../writeContext';
import { loadFarmerTotals } from './farmerBalances';

export type PaymentInput = Omit<PaymentPayload, 'known_balance' | 'known_paid' | 'created_at'> & {
  /** The totals that the user saw when saving. The default is the current totals. */
  knownTotals?: FarmerTotals;
};
export type CorrectionInput = Omit<CorrectionPayload, 'created_at'>;

export const lastPaymentMode = defineStoredValue<PaymentPayload['mode']>('lastPaymentMode');

function buildEntryChange({ memberId }: WriteContext, entry: LedgerEntryFields): LocalChange {
  return buildCreateChange('ledger_entries', { ...entry, created_by: memberId });
}

/** Records payments or advances to distinct farmers. An input whose `id` is already stored is skipped. */
export async function recordPayments(context: WriteContext, inputs: PaymentInput[]): Promise<void> {
  const { db, now } = context;
  const storedEntries = await listRowsByIds(
    db,
    ledgerEntries,
    inputs.map((input) => input.id),
  );
  const storedIds = new Set(storedEntries.map((entry) => entry.id));
  const newInputs = inputs.filter((input) => !storedIds.has(input.id));
  if (!newInputs[0]) return;

  const getTotals = await loadFarmerTotals(
    db,
    newInputs.filter((input) => !input.knownTotals).map((input) => input.farmer_id),
  );
  await enqueueItems(
    context,
    newInputs.map(({ knownTotals, ...input }) => {
      const { balance, paid } = knownTotals ?? getTotals(input.farmer_id);
      const payload = parseInput(recordPaymentOperation.payloadSchema, {
        ...input,
        known_balance: balance,
        known_paid: paid,
        created_at: now.toISOString(),
      });
      return {
        operation: recordPaymentOperation,
        payload,
        changes: [buildEntryChange(context, buildPaymentEntry(payload))],
        referencedRowIds: [input.farmer_id],
      };
    }),
  );
  await lastPaymentMode.set(db, newInputs[0].mode);
}

export function recordPayment(context: WriteContext, input: PaymentInput): Promise<void> {
  return recordPayments(context, [input]);
}

/** A second call with the same `input.id` does nothing. */
export async function recordCorrection(context: WriteContext, input: CorrectionInput): Promise<void> {
  if (await findRow(context.db, ledgerEntries, input.id)) return;
  const payload = parseInput(recordCorrectionOperation.payloadSchema, {
    ...input,
    created_at: context.now.toISOString(),
  });
  await enqueueItem(context, {
    operation: recordCorrectionOperation,
    payload,
    changes: [buildEntryChange(context, buildCorrectionEntry(payload))],
    referencedRowIds: [input.farmer_id],
  });
}

/** Appends the opposite of an entry, dated today. It replaces a rejected reversal of the same entry. */
export async function reverseEntry(context: WriteContext, entryId: string, reason: string): Promise<void> {
  const { db, now } = context;
  const original = await getRow(db, ledgerEntries, entryId);
  if (original.sync_state === 'rejected') throw new DomainError('entry_not_reversible');
  const id = getReversalId(entryId);
  const reversal = await findRow(db, ledgerEntries, id);
  if (reversal) {
    const author = await findRow(db, members, reversal.created_by);
    throw new DomainError('entry_already_reversed', { name: author?.name ?? '' });
  }

  const payload = parseInput(reverseEntryOperation.payloadSchema, {
    id,
    reversed_entry_id: entryId,
    reason,
    entry_date: getBusinessDate(now),
    created_at: now.toISOString(),
  });
  await enqueueItem(context, {
    operation: reverseEntryOperation,
    payload,
    // Provisional, so that it does not count alone when the server rejects the original.
    changes: [{ ...buildEntryChange(context, buildReversalEntry(payload, original)), is_provisional: true }],
    referencedRowIds: [entryId],
    replacedItemId: (await findRejectedItem(db, reverseEntryOperation, id))?.id,
  });
}
