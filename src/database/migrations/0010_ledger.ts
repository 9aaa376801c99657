/** Synced rows change only through INSERT OR REPLACE and DELETE. A deletion leaves no balance after a sign-out. */
function createInvalidationTriggers(table: string): string {
  return `
    CREATE TRIGGER ${table}_insert_balance AFTER INSERT ON ${table} BEGIN
      UPDATE cached_balances SET is_stale = 1 WHERE farmer_id = NEW.farmer_id AND NOT is_stale;
    END;
    CREATE TRIGGER ${table}_delete_balance AFTER DELETE ON ${table} BEGIN
      DELETE FROM cached_balances WHERE farmer_id = OLD.farmer_id;
    END;
  `;
}

export const ledgerMigration = `
  CREATE TABLE ledger_entries (
    id TEXT PRIMARY KEY,
    sync_state TEXT NOT NULL,
    farmer_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    amount INTEGER NOT NULL,
    balance_change INTEGER NOT NULL,
    entry_date TEXT NOT NULL,
    mode TEXT,
    reference TEXT,
    reason TEXT,
    reversed_entry_id TEXT,
    created_by TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX ledger_entries_farmer ON ledger_entries (farmer_id, entry_date, sync_state, balance_change);
  CREATE INDEX ledger_entries_date ON ledger_entries (entry_date, created_at, farmer_id, reference);
  CREATE INDEX ledger_entries_reversed ON ledger_entries (reversed_entry_id) WHERE reversed_entry_id IS NOT NULL;

  DROP INDEX collections_farmer;
  CREATE INDEX collections_farmer ON collections (farmer_id, collected_at, status, sync_state, net_payable);

  CREATE TABLE cached_balances (
    farmer_id TEXT PRIMARY KEY,
    balance INTEGER NOT NULL,
    unpaid_since TEXT,
    is_stale INTEGER NOT NULL
  ) WITHOUT ROWID;
  ${createInvalidationTriggers('collections')}
  ${createInvalidationTriggers('ledger_entries')}
`;
