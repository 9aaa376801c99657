/**
 * Makes SQLite fail with SQLITE_FULL whenever a sync item is written on `connection`.
 * The file may not grow, and triggers make sure that such a write needs new pages.
 * Returns a function that frees the storage again.
 */
export async function fillStorage(connection) {
  await connection.executeScript(`
    CREATE TABLE filler (content BLOB);
    CREATE TRIGGER fill_on_insert AFTER INSERT ON sync_items BEGIN INSERT INTO filler VALUES (zeroblob(1e6)); END;
    CREATE TRIGGER fill_on_update AFTER UPDATE ON sync_items BEGIN INSERT INTO filler VALUES (zeroblob(1e6)); END;
    PRAGMA max_page_count = 1; -- SQLite raises it to the current size.
  `);
  return () => connection.executeScript('PRAGMA max_page_count = 1000000');
}
