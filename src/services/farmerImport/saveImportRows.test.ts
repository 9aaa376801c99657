import { planImport } from '../../../domain/farmerImport/planImport';
import { createOfflineSession } from '../../../test/support/createOfflineSession';
import { addFarmer, buildFarmerFields } from '../../../test/support/records';
import { listStoredFarmers } from '../../database/repositories/farmerImportRepository';
import { saveFarmer } from '../../database/repositories/farmerRepository';
import { syncItems } from '../../database/tables/queueTables';
import { saveImportRows } from './saveImportRows';

let device;
beforeEach(async () => {
  device = await createOfflineSession();
});

async function planRows(fieldsList) {
  const rows = fieldsList.map((fields, index) => ({ row_number: index + 2, fields }));
  return planImport(rows, await device.read(listStoredFarmers));
}

function planNewFarmers(count) {
  return planRows(
    Array.from({ length: count }, (_, index) =>
      buildFarmerFields({ member_code: `M${index}`, name: `Farmer ${index}`, phone: null }),
    ),
  );
}

/** Returns the counts of each progress report. */
async function savePlans(plans) {
  const reports = [];
  await saveImportRows(device.session, plans, {
    onProgress: (counts) => reports.push(counts),
    signal: new AbortController().signal,
  });
  return reports;
}

it('queues one sync item for each farmer', async () => {
  await savePlans(await planNewFarmers(120));
  expect(await device.read((db) => db.$count(syncItems))).toBe(120);
});

it('reports progress after each chunk', async () => {
  const reports = await savePlans(await planNewFarmers(420));
  expect(reports.map((counts) => counts.added)).toEqual([200, 400, 420]);
});

it('keeps the committed chunk when it is stopped', async () => {
  const controller = new AbortController();
  await saveImportRows(device.session, await planNewFarmers(420), {
    onProgress: () => controller.abort(),
    signal: controller.signal,
  });
  expect(await device.read(listStoredFarmers)).toHaveLength(200);
});

it('recognises farmers that have not synced yet', async () => {
  await savePlans(await planNewFarmers(2));
  expect(await planNewFarmers(2)).toMatchObject([{ kind: 'unchanged' }, { kind: 'unchanged' }]);
});

it('keeps the stored phone and bank digits in an update with blank cells', async () => {
  await device.addSyncedRows((context) => addFarmer(context, buildFarmerFields()));
  await savePlans(await planRows([buildFarmerFields({ village: 'Pabal', phone: null, bank_last4: null })]));
  expect(await device.read(listStoredFarmers)).toMatchObject([
    { village: 'Pabal', phone: '+919822012345', bank_last4: '7391' },
  ]);
});

it('keeps an edit of another field that arrived after the preview', async () => {
  const id = await device.addSyncedRows((context) => addFarmer(context, buildFarmerFields()));
  const plans = await planRows([buildFarmerFields({ village: 'Pabal' })]);
  await device.addSyncedRows((context) => saveFarmer(context, id, buildFarmerFields({ bank_last4: '0001' })));
  await savePlans(plans);
  expect(await device.read(listStoredFarmers)).toMatchObject([{ village: 'Pabal', bank_last4: '0001' }]);
});

it('skips a row whose member ID was taken after the preview', async () => {
  const plans = await planNewFarmers(2);
  await device.addSyncedRows((context) => addFarmer(context, { member_code: 'M0' }));
  expect(await savePlans(plans)).toEqual([{ added: 1, updated: 0, skipped: 1 }]);
});
