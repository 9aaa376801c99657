import type { GeoPoint } from '../../domain/boundary';
import { addBusinessDays, getBusinessDate } from '../../domain/date';
import type { ObservationType } from '../../domain/observation';
import { saveFarm } from '../../src/database/repositories/farmRepository';
import { recordObservation } from '../../src/database/repositories/observationRepository';
import { saveSeason, setSeasonStatus } from '../../src/database/repositories/seasonRepository';
import type { WriteContext } from '../../src/database/writeContext';
import type { SeededRandom } from './SeededRandom';

const FARM_NAMES = [
  'Canal plot',
  'Well field',
  'Hill side',
  'Road plot',
  'Mango patch',
  'River bank',
  'Home field',
  'Temple side',
];
const CROPS = [
  { crop: 'Wheat', variety: 'Lokwan', dayCount: 120 },
  { crop: 'Onion', variety: 'Bhima Shakti', dayCount: 130 },
  { crop: 'Maize', variety: null, dayCount: 105 },
];
const REPORTS: { type: ObservationType; severity: number; note: string }[] = [
  { type: 'pest', severity: 4, note: 'Aphids along the canal side. Advised a neem spray this week.' },
  { type: 'disease', severity: 3, note: 'Yellow spots on the lower leaves in two rows.' },
  { type: 'growth', severity: 1, note: 'Even stand after the second irrigation.' },
  { type: 'water', severity: 2, note: 'The top corner is drying out.' },
];
const SHIRUR: GeoPoint = { lat: 18.81, lng: 74.35 };
const GRID_COLUMN_COUNT = 8;
/** About 250 m, more than the widest boundary. */
const GRID_SPACING_DEGREES = 0.0024;
const HOUR_MS = 60 * 60 * 1000;

function generateBoundary(random: SeededRandom, center: GeoPoint): GeoPoint[] {
  const pointCount = random.nextInteger(4, 6);
  const startAngle = random.nextInteger(0, 60) / 10;
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / pointCount;
    const radius = random.nextInteger(45, 100) / 100_000;
    return { lat: center.lat + radius * Math.sin(angle), lng: center.lng + radius * Math.cos(angle) };
  });
}

/** Adds a farm with a growing season for each farmer, and an observation on every second farm. */
export async function addDemoFarms(
  context: WriteContext,
  random: SeededRandom,
  farmerIds: string[],
): Promise<void> {
  const today = getBusinessDate(context.now);
  for (const [index, farmerId] of farmerIds.entries()) {
    const [farmId, seasonId] = [context.createUuid(), context.createUuid()];
    const center = {
      lat: SHIRUR.lat + Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
      lng: SHIRUR.lng + (index % GRID_COLUMN_COUNT) * GRID_SPACING_DEGREES,
    };
    await saveFarm(context, farmId, {
      farmer_id: farmerId,
      name: random.pickItem(FARM_NAMES),
      survey_no: `${random.nextInteger(20, 240)}/${random.nextInteger(1, 4)}`,
      boundary: generateBoundary(random, center),
    });

    const { dayCount, ...crop } = random.pickItem(CROPS);
    const sowingDate = addBusinessDays(today, -random.nextInteger(20, 100));
    await saveSeason(context, seasonId, farmId, {
      ...crop,
      sowing_date: sowingDate,
      expected_harvest: addBusinessDays(sowingDate, dayCount),
      expected_yield_kg: String(random.nextInteger(20, 60) * 100),
    });
    await setSeasonStatus(context, seasonId, 'growing');

    if (index % 2 === 1) continue;
    await recordObservation(context, {
      observed_at: new Date(context.now.getTime() - random.nextInteger(1, 240) * HOUR_MS).toISOString(),
      ...random.pickItem(REPORTS),
      ...center,
      id: context.createUuid(),
      farm_id: farmId,
      season_id: seasonId,
      accuracy_m: 6,
      photo_ids: [],
    });
  }
}
