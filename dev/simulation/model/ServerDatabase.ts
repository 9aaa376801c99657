import { randomInt, randomUUID } from 'node:crypto';

import pg from 'pg';

import type { Role } from '../../../domain/permissions';
import { tableNames } from '../../../src/database/tables/syncedTables';
import type { ServerRow, TableName } from '../../../src/services/api/apiTypes';
import type { Login } from '../../backend/organisations';

export type ServerRows = { [Name in TableName]: ServerRow<Name>[] };
export type SimulatedMember = Login & { id: string; roles: Role[] };

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

/** Creates a pool that returns values in their API form. Its one connection stays open, and holds the backup. */
export function createDatabasePool(databaseUrl: string): pg.Pool {
  const types = new pg.TypeOverrides();
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  types.setTypeParser(DATE, (text) => text);
  types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(INT8, Number);
  return new pg.Pool({ connectionString: databaseUrl, types, max: 1, idleTimeoutMillis: 0 });
}

/** One run's organisation, read and changed as the database's owner and not through the code under test. */
export class ServerDatabase {
  private readonly orgId = randomUUID();

  constructor(private readonly pool: pg.Pool) {}

  /** Does what the operator's command does, without the cost of a process. */
  async createOrganisation(members: SimulatedMember[]): Promise<void> {
    const code = `S${randomInt(36 ** 4, 36 ** 5).toString(36)}`.toUpperCase();
    const rows = members.map((member) => ({ ...member, phone: `+91${member.phoneNumber}` }));
    await this.runStatements(`
      INSERT INTO organisation_counters (change_version) VALUES (1);
      SELECT set_config('app.change_version', '1', true);
      INSERT INTO organisations (id, name, code, state, district)
        VALUES (get_org_id(), 'Sahyog', '${code}', 'Maharashtra', 'Pune');
      INSERT INTO members (id, name, phone, email, roles) SELECT id, name, phone, email, roles
        FROM json_populate_recordset(NULL::members, ${pg.escapeLiteral(JSON.stringify(rows))})`);
  }

  /** Updates the organisation's rows that match `condition`, under a new version. Returns their number. */
  async updateRows(table: string, assignments: string, condition = 'true'): Promise<number> {
    const results = await this.runStatements(`
      UPDATE organisation_counters SET change_version = change_version + 1 WHERE org_id = get_org_id()
        RETURNING set_config('app.change_version', change_version::text, true);
      UPDATE ${table} SET ${assignments} WHERE org_id = get_org_id() AND ${condition}`);
    return results.at(-1)?.rowCount ?? 0;
  }

  async listRows<Row>(table: string): Promise<Row[]> {
    const [result] = await this.runStatements(`SELECT * FROM ${table} WHERE org_id = get_org_id()`);
    return result?.rows ?? [];
  }

  async loadSyncedRows(): Promise<ServerRows> {
    const statements = tableNames.map((name) => `SELECT * FROM ${name} WHERE org_id = get_org_id()`);
    const results = await this.runStatements(statements.join(';'));
    return Object.fromEntries(tableNames.map((name, index) => [name, results[index]?.rows])) as ServerRows;
  }

  /** Copies the organisation's rows to temporary tables, because a dump would hold every earlier run too. Returns their version. */
  async createBackup(): Promise<number> {
    const statements = (await this.listOrganisationTables()).map(
      ({ name, columns }) =>
        `CREATE TEMPORARY TABLE backup_${name} AS SELECT ${columns} FROM ${name} WHERE org_id = get_org_id()`,
    );
    await this.runStatements(['DISCARD TEMP', ...statements].join(';'));
    const [counters] = await this.listRows<{ change_version: number }>('organisation_counters');
    return counters?.change_version ?? 0;
  }

  /** Needs a superuser, because it turns triggers and foreign keys off. */
  async restoreBackup(): Promise<void> {
    const statements = (await this.listOrganisationTables()).flatMap(({ name, columns }) => [
      `DELETE FROM ${name} WHERE org_id = get_org_id()`,
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM backup_${name}`,
    ]);
    await this.runStatements(['SET LOCAL session_replication_role = replica', ...statements].join(';'));
  }

  private async listOrganisationTables(): Promise<{ name: string; columns: string }[]> {
    const { rows } = await this.pool.query(`
      SELECT relname AS name, string_agg(quote_ident(attname), ', ') FILTER (WHERE attgenerated = '') AS columns
      FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
      WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attnum > 0 AND NOT attisdropped
      GROUP BY relname HAVING bool_or(attname = 'org_id')`);
    return rows;
  }

  /** PostgreSQL runs the statements of one query in one transaction. */
  private async runStatements(statements: string): Promise<pg.QueryResult[]> {
    const settings = `SELECT set_config('app.org_id', '${this.orgId}', true), set_config('app.roles', 'admin', true)`;
    const results = await this.pool.query(`${settings}; ${statements}`);
    return (results as unknown as pg.QueryResult[]).slice(1);
  }
}
