import { addBusinessDays } from '../../domain/date';
import { saveFarm } from '../../src/database/repositories/farmRepository';
import { recordObservation } from '../../src/database/repositories/observationRepository';
import { saveSeason } from '../../src/database/repositories/seasonRepository';

/** A 100 m square near Pune. */
const SQUARE = [
  { lat: 18.52, lng: 73.85 },
  { lat: 18.52, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.8509471 },
  { lat: 18.5209035, lng: 73.85 },
];

export function buildFarmFields(farmerId, overrides = {}) {
  return { farmer_id: farmerId, name: 'Canal plot', survey_no: '118/2', boundary: SQUARE, ...overrides };
}

export async function addFarm(context, farmerId, overrides) {
  const id = context.createUuid();
  await saveFarm(context, id, buildFarmFields(farmerId, overrides));
  return id;
}

export async function addSeason(context, farmId, overrides = {}) {
  const id = context.createUuid();
  const today = context.now.toISOString().slice(0, 10);
  await saveSeason(context, id, farmId, {
    crop: 'Wheat',
    variety: 'Lokwan',
    sowing_date: today,
    expected_harvest: addBusinessDays(today, 120),
    expected_yield_kg: '2060.00',
    ...overrides,
  });
  return id;
}

export async function addObservation(context, farmId, overrides = {}) {
  const id = context.createUuid();
  const fields = {
    type: 'pest',
    severity: 4,
    note: 'Aphids',
    season_id: null,
    photo_ids: [],
    lat: null,
    lng: null,
    accuracy_m: null,
  };
  await recordObservation(context, {
    ...fields,
    observed_at: context.now.toISOString(),
    id,
    farm_id: farmId,
    ...overrides,
  });
  return id;
}
