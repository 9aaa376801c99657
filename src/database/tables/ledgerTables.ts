import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ledgerEntryKinds, paymentModes } from '../../../domain/ledger/ledgerEntry';
import { hundredths, syncColumns } from './columns';

export const ledgerEntries = sqliteTable('ledger_entries', {
  ...syncColumns,
  farmer_id: text().notNull(),
  kind: text({ enum: ledgerEntryKinds }).notNull(),
  amount: hundredths().notNull(),
  balance_change: hundredths().notNull(),
  entry_date: text().notNull(),
  mode: text({ enum: paymentModes }),
  reference: text(),
  reason: text(),
  reversed_entry_id: text(),
  created_by: text().notNull(),
  created_at: text().notNull(),
});
export type FarmerLedgerEntry = typeof ledgerEntries.$inferSelect;

/** The dues list's cache, which is not synced. Triggers invalidate a farmer's row when their records change. */
export const cachedBalances = sqliteTable('cached_balances', {
  farmer_id: text().primaryKey(),
  balance: hundredths().notNull(),
  /** The business date of the oldest amount that is not fully paid. Null unless `balance` is positive. */
  unpaid_since: text(),
  is_stale: integer({ mode: 'boolean' }).notNull(),
});
