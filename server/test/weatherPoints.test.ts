import { randomBytes, randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';

import { runMigrations } from '../src/database/migrations';
import { createPool } from '../src/database/pool';
import { insertRow } from '../src/database/rows';
import { lockNextChangeVersion, runTransaction } from '../src/database/transaction';
import { createOrganisation } from '../src/organisations/createOrganisation';
import { listForecastPoints } from '../src/weather/listForecastPoints';
import { storeForecasts } from '../src/weather/storeForecasts';
import { buildHours } from './support/forecasts';
import { buildOrganisationOptions } from './support/members';
import { pool as sharedPool } from './support/server';

/** Returns the transaction settings of the new organisation's admin. */
async function createOrganisationWithFarms(pool, farms) {
  const { orgId, adminId } = await createOrganisation(pool, buildOrganisationOptions());
  const settings = { org_id: orgId, member_id: adminId, roles: 'admin' };
  await runTransaction(pool, settings, async (transaction) => {
    await lockNextChangeVersion(transaction);
    const farmer = {
      id: randomUUID(),
      name: 'Ramesh Patil',
      village: 'Shirur',
      member_code: 'M1',
      updated_at: new Date(),
    };
    await insertRow(transaction, 'farmers', farmer);
    for (const farm of farms) {
      await insertRow(transaction, 'farms', {
        id: randomUUID(),
        farmer_id: farmer.id,
        name: 'Canal plot',
        boundary: {},
        area_ha: 1,
        updated_at: new Date(),
        ...farm,
      });
    }
  });
  return settings;
}

// The command reads every organisation, so each case has a database of its own.
describe.each([
  ['the role of DATABASE_URL, by default a superuser', false],
  ['an owner without other privileges', true],
])('as %s', (_, usesPlainOwner) => {
  const name = `kothar_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  let pool, adminSettings;

  beforeAll(async () => {
    await sharedPool.query(
      `CREATE ROLE ${name} LOGIN PASSWORD '${password}' IN ROLE kothar_app ROLE CURRENT_USER`,
    );
    await sharedPool.query(`CREATE DATABASE ${name} OWNER ${name}`);
    const url = Object.assign(new URL(inject('databaseUrl')), { pathname: name });
    if (usesPlainOwner) Object.assign(url, { username: name, password });
    await runMigrations(url.href, 'migrations');
    pool = createPool(url.href);

    adminSettings = await createOrganisationWithFarms(pool, [
      { centroid_lat: 18.8271, centroid_lng: 74.3733 },
    ]);
    await createOrganisationWithFarms(pool, [
      { centroid_lat: 18.7912, centroid_lng: 74.4105 },
      { centroid_lat: 15.4909, centroid_lng: 73.8278 },
      { centroid_lat: 26.9124, centroid_lng: 75.7873, deleted: true },
    ]);
  }, 60_000);

  afterAll(async () => {
    await pool.end();
    await sharedPool.query(`DROP DATABASE ${name}`);
    await sharedPool.query(`DROP ROLE ${name}`);
  }, 60_000);

  it("lists each grid point of all organisations' current farms once", async () => {
    expect(await listForecastPoints(pool)).toEqual([
      { lat: 15.5, lng: 73.8 },
      { lat: 18.8, lng: 74.4 },
    ]);
  });

  it('stores a forecast', async () => {
    await storeForecasts(pool, [{ lat: 18.8, lng: 74.4, hours: buildHours(Date.now(), 48) }], new Date());
    expect((await pool.query('SELECT lat FROM weather_forecasts')).rows).toEqual([{ lat: 18.8 }]);
  });

  it.each(['organisations', 'farms'])('confines the application role to its own %s', async (table) => {
    const { rows } = await runTransaction(pool, adminSettings, (transaction) =>
      transaction.query(`SELECT org_id FROM ${table}`),
    );
    expect(rows).toEqual([{ org_id: adminSettings.org_id }]);
  });
});
