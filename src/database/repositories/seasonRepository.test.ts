import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { addFarm, addSeason } from '../../../test/support/farms';
import { addFarmer } from '../../../test/support/records';
import { getRow } from '../rows';
import { cropSeasons } from '../tables/farmTables';
import { saveSeason, setSeasonStatus } from './seasonRepository';

const now = new Date('2027-01-10T06:00:00Z');
let write, farmId;

beforeEach(async () => {
  const session = await createOfflineSession();
  write = (work) => session.write((context) => work({ ...context, now }));
  farmId = await write(async (context) => addFarm(context, await addFarmer(context)));
});

const addDatedSeason = (sowing_date, expected_harvest) =>
  write((context) => addSeason(context, farmId, { sowing_date, expected_harvest }));

function moveSowingDate(id, sowing_date) {
  return write(async (context) => {
    const season = await getRow(context.db, cropSeasons, id);
    await saveSeason(context, id, farmId, { ...season, sowing_date });
    return getRow(context.db, cropSeasons, id);
  });
}

it.each([
  ['2026-07-15', '2028-01-15'],
  ['2017-06-15', '2017-10-15'],
  ['2028-11-01', '2029-03-01'],
])('accepts a season from %s to %s', async (sowingDate, harvestDate) => {
  const id = await addDatedSeason(sowingDate, harvestDate);
  expect(await write(({ db }) => getRow(db, cropSeasons, id))).toMatchObject({ sowing_date: sowingDate });
});

it.each([
  ['2026-11-01', '2072-03-01', 'season_too_long'],
  ['2006-11-01', '2007-03-01', 'sowing_date_out_of_range'],
  ['2037-11-01', '2038-03-01', 'sowing_date_out_of_range'],
])('refuses a season from %s to %s with %s', async (sowingDate, harvestDate, reason) => {
  await expect(addDatedSeason(sowingDate, harvestDate)).rejects.toMatchObject({ params: { reason } });
});

it('moves the sowing date of a planned season into the future', async () => {
  const id = await addDatedSeason('2027-01-01', '2027-05-01');
  expect(await moveSowingDate(id, '2027-01-11')).toMatchObject({ sowing_date: '2027-01-11' });
});

it('refuses to move the sowing date of a growing season into the future', async () => {
  const id = await addDatedSeason('2027-01-01', '2027-05-01');
  await write((context) => setSeasonStatus(context, id, 'growing'));
  await expect(moveSowingDate(id, '2027-01-11')).rejects.toMatchObject({ code: 'sowing_date_in_future' });
});

it('refuses to mark a season as sown before its sowing date', async () => {
  const id = await addDatedSeason('2027-01-11', '2027-05-01');
  await expect(write((context) => setSeasonStatus(context, id, 'sown'))).rejects.toMatchObject({
    code: 'sowing_date_in_future',
  });
});
