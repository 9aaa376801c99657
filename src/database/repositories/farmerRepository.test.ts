import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { addFarmer } from '../../../test/support/records';
import { listFarmers } from './farmerRepository';

let read, write;

beforeEach(async () => {
  ({ read, write } = await createOfflineSession());
  await write(async (context) => {
    await addFarmer(context, {
      name: 'Ramesh Patil',
      village: 'Shirur',
      member_code: 'SFP-0412',
      phone: '+919822012345',
    });
    await addFarmer(context, { name: 'सुनीता जाधव', village: 'Pabal', member_code: 'SFP-0007', phone: null });
    await addFarmer(context, { name: '100%_', village: 'Nighoj', member_code: 'X', phone: null });
  });
});

it.each([
  ['patil ram', 'Ramesh Patil'],
  ['ramesh shirur', 'Ramesh Patil'],
  ['जाधव', 'सुनीता जाधव'],
  ['pabal', 'सुनीता जाधव'],
  ['412', 'Ramesh Patil'],
  ['४१२', 'Ramesh Patil'],
  ['098220 12345', 'Ramesh Patil'],
  ['12345', 'Ramesh Patil'],
  ['%', '100%_'],
  ['_', '100%_'],
])('finds "%s" only in %s', async (searchText, expectedName) => {
  const farmers = await read((db) => listFarmers(db, searchText, { offset: 0, limit: 10 }));
  expect(farmers.map((farmer) => farmer.name)).toEqual([expectedName]);
});

it("refuses another farmer's member ID in any letter case", async () => {
  await expect(write((context) => addFarmer(context, { member_code: 'sfp-0412' }))).rejects.toMatchObject({
    code: 'duplicate_member_code',
  });
});
