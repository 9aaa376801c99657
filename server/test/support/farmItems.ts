import { randomUUID } from 'node:crypto';

import { saveSeasonOperation } from '../../../domain/cropSeason';
import { saveFarmOperation } from '../../../domain/farm';
import { recordObservationOperation } from '../../../domain/observation';
import { buildFarmerItem, buildItem, buildSaveItem } from './items';
import { createAdmin, createMember } from './members';

/** A 100 m square near Pune. */
export const SQUARE = [
  { lat: 18.52, lng: 73.85 },
  { lat: 18.52, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.85 },
];

export function buildFarmItem(farmerId, overrides = {}) {
  return buildSaveItem(saveFarmOperation, {
    farmer_id: farmerId,
    name: 'Canal plot',
    survey_no: null,
    boundary: SQUARE,
    ...overrides,
  });
}

export function buildSeasonItem(farmId, overrides = {}) {
  const fields = {
    crop: 'Wheat',
    variety: null,
    sowing_date: '2026-04-01',
    expected_harvest: '2026-08-01',
    expected_yield_kg: '4200',
  };
  return buildSaveItem(saveSeasonOperation, { farm_id: farmId, ...fields, ...overrides });
}

export function buildObservationItem(farmId, overrides = {}) {
  return buildItem(recordObservationOperation, {
    id: randomUUID(),
    farm_id: farmId,
    season_id: null,
    type: 'pest',
    severity: 4,
    note: 'Aphids',
    photo_ids: [],
    lat: null,
    lng: null,
    accuracy_m: null,
    observed_at: new Date().toISOString(),
    ...overrides,
  });
}

/** Creates an organisation whose field officer has mapped one farm. */
export async function createFarmFixture() {
  const admin = await createAdmin();
  const officer = await createMember(admin, ['field']);
  const farmer = buildFarmerItem();
  const farm = buildFarmItem(farmer.payload.id);
  await officer.push(farmer, farm);
  return { admin, officer, farmerId: farmer.payload.id, farmId: farm.payload.id };
}
