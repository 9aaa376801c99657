import { eq, sql } from 'drizzle-orm';

import { NO_DEDUCTION_TERMS } from '../../domain/deductions';
import { voidCollection } from '../../src/database/repositories/collectionRepository';
import { reverseEntry } from '../../src/database/repositories/paymentRepository';
import {
  saveCollectionPoint,
  saveCommodity,
  saveWarehouse,
  setDeductionTerms,
} from '../../src/database/repositories/referenceRepository';
import { receiveCollections } from '../../src/database/repositories/stockRepository';
import { syncItems } from '../../src/database/tables/queueTables';
import { addCorrection, addPayment } from '../support/ledgerRecords';
import { addCollection, addFarmer, addRate } from '../support/records';
import { setBusinessTime } from '../support/reportRecords';
import { formatHundredths, getReversalDate, POINT_COUNT, VILLAGES } from './scenario';

const TARE = 150;

export const formatMemberCode = (farmerIndex) => `SFP-${farmerIndex}`;

async function addCommodity(context, name, { rate, handlingPerBag, moisture }) {
  const id = context.createUuid();
  await saveCommodity(context, id, { name, icon: 'sack' });
  await addRate(context, id, { rate_per_kg: formatHundredths(rate) });
  await setDeductionTerms(context, id, {
    ...NO_DEDUCTION_TERMS,
    handling_per_bag: handlingPerBag && formatHundredths(handlingPerBag),
    moisture_limit_percent: moisture && formatHundredths(moisture.limit),
    deduction_percent_per_point: moisture && formatHundredths(moisture.percentPerPoint),
  });
  return id;
}

async function addScenarioReferenceData(context, commodities) {
  const ids = { farmerIds: [], commodityIds: [], pointIds: [], warehouseId: context.createUuid() };
  for (const [index, village] of VILLAGES.entries()) {
    ids.farmerIds.push(await addFarmer(context, { village, member_code: formatMemberCode(index) }));
  }
  for (const [index, commodity] of commodities.entries()) {
    ids.commodityIds.push(await addCommodity(context, `Commodity ${index}`, commodity));
  }
  for (let index = 0; index < POINT_COUNT; index += 1) {
    ids.pointIds.push(context.createUuid());
    await saveCollectionPoint(context, ids.pointIds[index], { name: `Point ${index}` });
  }
  await saveWarehouse(context, ids.warehouseId, {
    name: 'Shirur warehouse',
    capacity_kg: '500000.00',
    lat: null,
    lng: null,
  });
  return ids;
}

const setCollectionTime = (context, { date, time }) => setBusinessTime(context, `${date}T${time}`);

async function issueReceipt(context, ids, collection) {
  const referenceIds = {
    farmer_id: ids.farmerIds[collection.farmerIndex],
    commodity_id: ids.commodityIds[collection.commodityIndex],
    collection_point_id: ids.pointIds[collection.pointIndex],
  };
  const id = await addCollection(setCollectionTime(context, collection), referenceIds, {
    bags: collection.bags,
    gross_kg: formatHundredths(collection.netWeight + TARE),
    tare_kg: formatHundredths(TARE),
    moisture_percent: formatHundredths(collection.moisture),
  });
  if (collection.outcome === 'void') await voidCollection(context, id, 'Wrong weight');
  if (collection.outcome === 'rejected') {
    // The server rejects a receipt that names a rate which the organisation never set.
    const payload = sql`json_set(payload, '$.grade_rate_id', ${context.createUuid()})`;
    await context.db.update(syncItems).set({ payload }).where(eq(syncItems.row_id, id));
  }
  return id;
}

async function addEntry(context, farmerId, entry) {
  const amount = formatHundredths(entry.amount);
  const id = ['payment', 'advance'].includes(entry.kind)
    ? await addPayment(context, farmerId, amount, { kind: entry.kind, entry_date: entry.date })
    : await addCorrection(context, farmerId, amount, { direction: entry.kind, entry_date: entry.date });
  const reversalDate = getReversalDate(entry);
  if (reversalDate)
    await reverseEntry(setBusinessTime(context, `${reversalDate}T00:10`), id, 'Entered twice');
}

/** Records `scenario` on an admin's and an agent's device, and leaves both in sync. */
export async function recordScenario(organisation, { commodities, collections, entries }) {
  const admin = await organisation.createDevice();
  const ids = await admin.write((context) => addScenarioReferenceData(context, commodities));
  await admin.synchronize();
  const devices = {
    admin,
    agent: await organisation.createDevice(await organisation.addMember(['collector'])),
  };

  const collectionIds = [];
  for (const [author, device] of Object.entries(devices)) {
    await device.write(async (context) => {
      for (const [index, collection] of collections.entries()) {
        if (collection.author === author) collectionIds[index] = await issueReceipt(context, ids, collection);
      }
    });
  }
  await devices.agent.synchronize();
  await admin.synchronize();

  await admin.write(async (context) => {
    for (const entry of entries) await addEntry(context, ids.farmerIds[entry.farmerIndex], entry);
    for (const [index, collection] of collections.entries()) {
      if (collection.outcome !== 'received') continue;
      await receiveCollections(setCollectionTime(context, collection), {
        id: context.createUuid(),
        warehouse_id: ids.warehouseId,
        collection_ids: [collectionIds[index]],
        weighed_load: [],
      });
    }
  });
  await admin.synchronize();
  await devices.agent.synchronize();
  return { devices, farmerIds: ids.farmerIds };
}
