import Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '../../src/device/deviceAdapters';

/** The app's SQLite interface on better-sqlite3. `filePath` may be ":memory:". */
export function openNodeDatabase(filePath: string): SqliteConnection {
  const database = new Database(filePath);
  return {
    executeScript: async (script) => void database.exec(script),
    async executeStatement(statement, params) {
      const preparedStatement = database.prepare<SqlValue[], SqlValue[]>(statement);
      if (preparedStatement.reader) return preparedStatement.raw().all(...params);
      preparedStatement.run(...params);
      return [];
    },
    close: async () => void database.close(),
  };
}
