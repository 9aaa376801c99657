import { assignFarms, deleteFarm, saveFarm } from '../../src/database/repositories/farmRepository';
import { setSeasonStatus } from '../../src/database/repositories/seasonRepository';
import { cropSeasons, farms, observations } from '../../src/database/tables/farmTables';
import { listLocalRows, listQueue } from '../support/devices';
import { addFarm, addObservation, addSeason, buildFarmFields } from '../support/farms';
import { addFarmer } from '../support/records';
import { setUpBackend } from '../support/setUpBackend';

const fixture = setUpBackend();
let organisation, farmerId, farmId, seasonId, firstOfficer, secondOfficer, firstDevice;

beforeEach(async () => {
  ({ organisation } = fixture);
  firstOfficer = await organisation.addMember(['field']);
  secondOfficer = await organisation.addMember(['field']);
  await organisation.writeAsAdmin(async (context) => {
    farmerId = await addFarmer(context);
    farmId = await addFarm(context, farmerId);
    seasonId = await addSeason(context, farmId);
    await addObservation(context, farmId);
    await assignFarms(context, [farmId], firstOfficer.id);
  });
  firstDevice = await organisation.createDevice(firstOfficer);
});

const reassignFarm = () =>
  organisation.writeAsAdmin((context) => assignFarms(context, [farmId], secondOfficer.id));

async function synchronizeAndCountRows(device) {
  await device.synchronize();
  const rowLists = await Promise.all(
    [farms, cropSeasons, observations].map((table) => listLocalRows(device, table)),
  );
  return rowLists.map((rows) => rows.length);
}

describe('a reassigned farm', () => {
  it('arrives with its history on the new device', async () => {
    const secondDevice = await organisation.createDevice(secondOfficer);
    await reassignFarm();
    expect(await synchronizeAndCountRows(secondDevice)).toEqual([1, 1, 1]);
  });

  it('leaves the old device with its history', async () => {
    await reassignFarm();
    expect(await synchronizeAndCountRows(firstDevice)).toEqual([0, 0, 0]);
  });

  it('takes only its observations from an officer who is also a collector', async () => {
    await organisation.setMemberRoles(firstOfficer, ['field', 'collector']);
    await firstDevice.synchronize();
    await reassignFarm();
    expect(await synchronizeAndCountRows(firstDevice)).toEqual([1, 1, 0]);
  });

  it('does not take a farm that the old officer is adding', async () => {
    await reassignFarm();
    firstDevice.interceptRequest = async (_config, send) => {
      const response = await send();
      await firstDevice.write((context) => addFarm(context, farmerId, { name: 'New plot' }));
      return response;
    };
    await firstDevice.synchronize();
    expect(await listLocalRows(firstDevice, farms)).toMatchObject([{ name: 'New plot' }]);
  });

  it("rejects the old officer's offline edit", async () => {
    await firstDevice.write((context) =>
      saveFarm(context, farmId, buildFarmFields(farmerId, { name: 'Renamed' })),
    );
    await reassignFarm();
    await firstDevice.synchronize();
    expect(await listQueue(firstDevice)).toMatchObject([{ last_error: { code: 'permission_denied' } }]);
  });
});

it('does not restore a deleted farm with a later offline edit', async () => {
  await organisation.writeAsAdmin((context) => deleteFarm(context, farmId));
  await firstDevice.write((context) =>
    saveFarm(context, farmId, buildFarmFields(farmerId, { name: 'Renamed' })),
  );
  await firstDevice.synchronize();
  expect(await listLocalRows(firstDevice, farms)).toMatchObject([{ name: 'Renamed', deleted: true }]);
});

it('rolls back an offline status that would move a season backwards', async () => {
  await firstDevice.write((context) => setSeasonStatus(context, seasonId, 'sown'));
  await organisation.writeAsAdmin((context) => setSeasonStatus(context, seasonId, 'harvested'));
  await firstDevice.synchronize();
  expect(await listLocalRows(firstDevice, cropSeasons)).toMatchObject([{ status: 'harvested' }]);
});
