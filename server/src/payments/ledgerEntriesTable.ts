import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import {
  buildCorrectionEntry,
  buildReversalEntry,
  ledgerEntryKinds,
  paymentModes,
  recordCorrectionOperation,
  reverseEntryOperation,
} from '../../../domain/ledger/ledgerEntry';
import { getRow, insertRow } from '../database/rows';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';
import { recordPaymentHandler } from './recordPaymentHandler';

const ledgerEntrySchema = z
  .object({
    id: z.uuid(),
    farmer_id: z.uuid(),
    kind: z.enum(ledgerEntryKinds),
    amount: decimalSchema,
    balance_change: decimalSchema,
    entry_date: z.iso.date(),
    mode: z.enum(paymentModes).nullable(),
    reference: z.string().nullable(),
    reason: z.string().nullable(),
    reversed_entry_id: z.uuid().nullable(),
    created_by: z.uuid(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const recordCorrectionHandler = defineHandler({
  operation: recordCorrectionOperation,
  async apply({ transaction }, payload) {
    await insertRow(transaction, 'ledger_entries', buildCorrectionEntry(payload));
    return 'applied';
  },
});

export const reverseEntryHandler = defineHandler({
  operation: reverseEntryOperation,
  async apply({ transaction }, payload) {
    const original = await getRow<LedgerEntry>(transaction, 'ledger_entries', payload.reversed_entry_id);
    const { rows } = await transaction.query<{ name: string }>(
      'SELECT name FROM ledger_entries JOIN members ON members.id = created_by WHERE reversed_entry_id = $1',
      [original.id],
    );
    if (rows[0]) throw new DomainError('entry_already_reversed', { name: rows[0].name });
    await insertRow(transaction, 'ledger_entries', buildReversalEntry(payload, original));
    return 'applied';
  },
});

export const ledgerEntriesTable: SyncTable = {
  name: 'ledger_entries',
  rowSchema: ledgerEntrySchema,
  handlers: [recordPaymentHandler, recordCorrectionHandler, reverseEntryHandler],
};
