import { openNodeDatabase } from '../../../dev/simulation/openNodeDatabase';
import { BASELINE_SCRIPT } from '../../../test/support/baselineDevice';
import { runMigrations } from './runMigrations';

it.each([
  ['queued receipt', `SELECT fields FROM local_changes WHERE "table" = 'collections' AND kind = 'create'`],
  ['server copy', `SELECT row FROM server_copies WHERE "table" = 'collections' AND row ->> 'id' IS NOT NULL`],
])('leaves the full amount of each %s payable', async (_description, statement) => {
  const connection = openNodeDatabase(':memory:');
  await connection.executeScript(BASELINE_SCRIPT);
  await runMigrations(connection);

  const rows = (await connection.executeStatement(statement, [])).map(([json]) => JSON.parse(json));
  expect(rows.length).toBeGreaterThan(0);
  expect(rows).toMatchObject(
    rows.map(({ amount }) => ({ moisture_deduction: '0.00', handling_charge: '0.00', net_payable: amount })),
  );
});
