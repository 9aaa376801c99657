import Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '../../../src/device/deviceAdapters';

/**
 * Opens SQLite files for an app that can be killed between two statements. The file is then closed without
 * a COMMIT or ROLLBACK, and no statement of that app returns any more.
 */
export class KillableStorage {
  private remainingStatementCount = Infinity;
  private reportKill: () => void = () => undefined;

  constructor(private readonly reportError: (message: string) => void) {}

  /** Resolves with false when `work` ends, or with true when it is killed at the statement after `statementCount`. */
  async runWithStatementLimit(statementCount: number, work: () => Promise<void>): Promise<boolean> {
    this.remainingStatementCount = statementCount;
    const kill = new Promise<boolean>((resolve) => (this.reportKill = () => resolve(true)));
    return Promise.race([work().then(() => false), kill]).finally(
      () => (this.remainingStatementCount = Infinity),
    );
  }

  /** Statements are prepared once and nothing waits for the disk. */
  openDatabase(filePath: string): SqliteConnection {
    const database = new Database(filePath);
    const statementsByText = new Map<string, Database.Statement<SqlValue[], SqlValue[]>>();
    let isKilled = false;

    const runStatement = (text: string, params: SqlValue[]): SqlValue[][] => {
      const statement = statementsByText.get(text) ?? database.prepare<SqlValue[], SqlValue[]>(text);
      statementsByText.set(text, statement);
      if (statement.reader) return statement.raw().all(...params);
      statement.run(...params);
      return [];
    };

    return {
      executeScript: async (script) => void database.exec(script).pragma('synchronous = OFF'),
      executeStatement: async (text, params) => {
        if (!isKilled && (this.remainingStatementCount -= 1) < 0) {
          isKilled = true;
          database.close();
          this.reportKill();
        }
        if (isKilled) return new Promise(() => undefined);
        try {
          return runStatement(text, params);
        } catch (error) {
          this.reportError(`${String(error)} in ${text}`);
          throw error;
        }
      },
      close: async () => void database.close(),
    };
  }
}
