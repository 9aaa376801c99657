import { getTableColumns, getTableName } from 'drizzle-orm';

import { openNodeDatabase } from '../../dev/simulation/openNodeDatabase';
import { convertToFailure } from '../services/api/ApiError';
import { LocalDatabase } from './LocalDatabase';
import { defineStoredValue } from './storedValues';
import { syncedTables } from './tables/syncedTables';

const counter = defineStoredValue('counter');
let connection, database;

beforeEach(async () => {
  connection = openNodeDatabase(':memory:');
  database = await LocalDatabase.open(connection);
});

it.each(Object.entries(syncedTables))(
  'migrates %s to the columns of its table definition',
  async (_name, table) => {
    const rows = await connection.executeStatement('SELECT name FROM pragma_table_info(?)', [
      getTableName(table),
    ]);
    expect(rows.flat().sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  },
);

it('refuses a file of a newer version', async () => {
  await connection.executeScript('PRAGMA user_version = 999');
  await expect(LocalDatabase.open(connection)).rejects.toThrow('version 999 is newer');
});

it('rolls back only the write that fails among overlapping ones', async () => {
  const incrementCounter = async (db) => counter.set(db, ((await counter.get(db)) ?? 0) + 1);
  await Promise.allSettled([
    database.write('user', incrementCounter),
    database.write('user', (db) =>
      incrementCounter(db).then(() => Promise.reject(new Error('Write failed'))),
    ),
    database.write('user', incrementCounter),
  ]);
  expect(await database.read(counter.get)).toBe(2);
});

it('skips a read that is aborted while it waits', async () => {
  const controller = new AbortController();
  const work = jest.fn();
  const read = database.read(work, controller.signal);
  controller.abort();
  await expect(read).rejects.toThrow('The read was aborted');
  expect(work).not.toHaveBeenCalled();
});

describe('on a full disk', () => {
  const writeLargeValue = () => database.write('user', (db) => counter.set(db, 'x'.repeat(1_000_000)));

  beforeEach(() => connection.executeScript('PRAGMA max_page_count = 1'));

  it('reports the full disk, not the failed rollback', async () => {
    expect(await writeLargeValue().catch(convertToFailure)).toMatchObject({ code: 'storage_full' });
  });

  it('accepts the next write that fits', async () => {
    await writeLargeValue().catch(() => undefined);
    await database.write('user', (db) => counter.set(db, 1));
    expect(await database.read(counter.get)).toBe(1);
  });
});
