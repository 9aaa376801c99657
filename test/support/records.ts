import { recordCollection } from '../../src/database/repositories/collectionRepository';
import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { addGradeRate } from '../../src/database/repositories/gradeRateRepository';
import { saveCollectionPoint, saveCommodity } from '../../src/database/repositories/referenceRepository';

export function buildFarmerFields(overrides = {}) {
  return {
    name: 'Ramesh Patil',
    village: 'Shirur',
    member_code: 'SFP-0412',
    phone: '+919822012345',
    bank_last4: '7391',
    ...overrides,
  };
}

export async function addFarmer(context, overrides = {}) {
  const id = context.createUuid();
  await saveFarmer(context, id, buildFarmerFields({ member_code: id.slice(-8), ...overrides }));
  return id;
}

export function addRate(context, commodityId, overrides = {}) {
  return addGradeRate(context, {
    commodity_id: commodityId,
    grade: 'A',
    rate_per_kg: '25.50',
    valid_from: '2026-01-01',
    ...overrides,
  });
}

/** Adds Ramesh Patil, Shirur yard, and wheat at 25.50 for grade A and 24.00 for grade B. */
export async function addReferenceData(context) {
  const ids = {
    farmer_id: await addFarmer(context, { member_code: 'SFP-0412' }),
    commodity_id: context.createUuid(),
    collection_point_id: context.createUuid(),
  };
  await saveCommodity(context, ids.commodity_id, { name: 'Wheat', icon: 'wheat' });
  await saveCollectionPoint(context, ids.collection_point_id, { name: 'Shirur yard' });
  await addRate(context, ids.commodity_id);
  await addRate(context, ids.commodity_id, { grade: 'B', rate_per_kg: '24.00' });
  return ids;
}

/** Records 10 bags of 515 kg net at grade A, and returns the collection's id. */
export async function addCollection(context, referenceIds, overrides = {}) {
  const input = {
    id: context.createUuid(),
    ...referenceIds,
    bags: 10,
    gross_kg: '520',
    tare_kg: '5',
    grade: 'A',
    lat: null,
    lng: null,
    ...overrides,
  };
  await recordCollection(context, input);
  return input.id;
}

export async function addCollections(context, referenceIds, count) {
  for (let index = 0; index < count; index += 1) await addCollection(context, referenceIds);
}
