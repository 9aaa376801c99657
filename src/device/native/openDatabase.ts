import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../deviceAdapters';

export async function openDatabase(fileName: string): Promise<SqliteConnection> {
  // A cached connection could still be inside a transaction of the previous JavaScript runtime.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (script) => database.execAsync(script),
    async executeStatement(statement, params) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
