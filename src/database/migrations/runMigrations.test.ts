import { openNodeDatabase } from '../../../dev/simulation/openNodeDatabase';
import { BASELINE_SCRIPT } from '../../../test/support/baselineDevice';
import { runMigrations } from './runMigrations';

/** These columns hold a row as JSON, to which a migration adds the row's new columns. */
const ROW_JSON_COLUMNS = ['row', 'fields'];

let connection;

beforeEach(async () => {
  connection = openNodeDatabase(':memory:');
  await connection.executeScript(BASELINE_SCRIPT);
});

const queryValues = async (statement, params = []) =>
  (await connection.executeStatement(statement, params)).flat();

async function readRows(table) {
  const columns = await queryValues('SELECT name FROM pragma_table_info(?)', [table]);
  const statement = `SELECT "${columns.join('", "')}" FROM ${table} ORDER BY 1, 2`;
  const parseValue = (column, value) => (ROW_JSON_COLUMNS.includes(column) ? JSON.parse(value) : value);
  return (await connection.executeStatement(statement, [])).map((values) =>
    Object.fromEntries(columns.map((column, index) => [column, parseValue(column, values[index])])),
  );
}

async function readTables() {
  const rowsByTable = {};
  for (const table of await queryValues(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
    rowsByTable[table] = await readRows(table);
  }
  return rowsByTable;
}

it('keeps every row and value except the pull cursor', async () => {
  const baselineTables = await readTables();
  await runMigrations(connection);
  expect(await readTables()).toMatchObject({
    ...baselineTables,
    stored_values: baselineTables.stored_values.filter(({ key }) => key !== 'pullCursor'),
  });
});

it('leaves the full amount of each earlier receipt payable', async () => {
  await runMigrations(connection);
  expect(await queryValues('SELECT receipt_no FROM collections WHERE net_payable != amount')).toEqual([]);
});

it('gives the schema of a new installation', async () => {
  const describeSchema = (target) =>
    target.executeStatement(
      `SELECT object.name, field.name, field.type, field."notnull", field.dflt_value
       FROM sqlite_schema object LEFT JOIN pragma_table_xinfo(object.name) field ORDER BY 1, 2`,
      [],
    );
  const newConnection = openNodeDatabase(':memory:');
  await runMigrations(newConnection);
  await runMigrations(connection);
  expect(await describeSchema(connection)).toEqual(await describeSchema(newConnection));
});
