import { ne } from 'drizzle-orm';

import { openNodeDatabase } from '../../dev/simulation/openNodeDatabase';
import { LocalDatabase } from './LocalDatabase';
import { deleteInBatches, replaceRows } from './sqlHelpers';
import { serverCopies } from './tables/queueTables';

it('deletes every matching row of a table that takes several batches', async () => {
  const database = await LocalDatabase.open(openNodeDatabase(':memory:'));
  const rows = Array.from({ length: 4500 }, (_, index) => ({ table: 'farmers', row_id: String(index) }));
  await database.write('sync', (db) => replaceRows(db, serverCopies, rows));

  await database.write('sync', (db) => deleteInBatches(db, serverCopies, ne(serverCopies.row_id, '7')));

  expect(await database.read((db) => db.select().from(serverCopies))).toMatchObject([{ row_id: '7' }]);
});
