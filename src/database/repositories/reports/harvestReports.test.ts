import { createOfflineSession } from '../../../../test/support/createOfflineSession';
import { addFarm, addSeason } from '../../../../test/support/farms';
import { addFarmer } from '../../../../test/support/records';
import { ALL_ROWS } from '../../sqlHelpers';
import { cropSeasons } from '../../tables/farmTables';
import { deleteFarm } from '../farmRepository';
import { setSeasonStatus } from '../seasonRepository';
import { getHarvestForecast, listExpectedHarvests } from './harvestReports';

const WEDNESDAY = '2026-06-03';
let session;
let farmId;

beforeEach(async () => {
  session = await createOfflineSession();
  farmId = await session.addSyncedRows(async (context) => addFarm(context, await addFarmer(context)));
});

function addHarvest(expected_harvest, overrides = {}) {
  const fields = { sowing_date: '2026-01-01', expected_harvest, expected_yield_kg: '1000.00', ...overrides };
  return session.write((context) => addSeason(context, farmId, fields));
}

const readForecast = () => session.read((db) => getHarvestForecast(db, WEDNESDAY));

it('totals each week from Monday to Sunday', async () => {
  for (const date of ['2026-06-01', '2026-06-07', '2026-06-08']) await addHarvest(date);
  const { weeks } = await readForecast();
  expect(weeks.slice(0, 3).map((week) => week.expectedKg)).toEqual(['2000.00', '1000.00', '0.00']);
});

it('keeps harvests before and after the 12 weeks apart', async () => {
  for (const date of ['2026-05-31', '2026-08-23', '2026-08-24', '2027-01-01']) await addHarvest(date);
  expect(await readForecast()).toMatchObject({
    overdue: { seasonCount: 1 },
    total: { seasonCount: 1 },
    later: { seasonCount: 2 },
  });
});

it.each(['harvested', 'abandoned'])('excludes a season that is %s', async (status) => {
  const id = await addHarvest(WEDNESDAY);
  await session.write((context) => setSeasonStatus(context, id, status));
  expect((await readForecast()).total.seasonCount).toBe(0);
});

it('excludes the seasons of a deleted farm', async () => {
  await addHarvest(WEDNESDAY);
  await session.write((context) => deleteFarm(context, farmId));
  expect((await readForecast()).total.seasonCount).toBe(0);
});

it('excludes a rejected season', async () => {
  await addHarvest(WEDNESDAY);
  await session.write(({ db }) => db.update(cropSeasons).set({ sync_state: 'rejected' }));
  expect((await readForecast()).total.seasonCount).toBe(0);
});

it("lists a crop's seasons whatever the case of its name", async () => {
  await addHarvest('2026-06-10', { crop: 'wheat' });
  await addHarvest(WEDNESDAY);
  await addHarvest(WEDNESDAY, { crop: 'Onion' });
  const { crops } = await readForecast();
  const items = await session.read((db) => listExpectedHarvests(db, crops[0].filter, ALL_ROWS));
  expect(items.map((item) => item.season.crop)).toEqual(['Wheat', 'wheat']);
});
