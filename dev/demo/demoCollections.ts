import Big from 'big.js';

import { addBusinessDays, getBusinessDate } from '../../domain/date';
import type { DeductionTerms } from '../../domain/deductions';
import type { Grade } from '../../domain/gradeRate';
import { recordCollection, voidCollection } from '../../src/database/repositories/collectionRepository';
import { saveFarmer } from '../../src/database/repositories/farmerRepository';
import { addGradeRate } from '../../src/database/repositories/gradeRateRepository';
import {
  saveCollectionPoint,
  saveCommodity,
  setDeductionTerms,
} from '../../src/database/repositories/referenceRepository';
import type { WriteContext } from '../../src/database/writeContext';
import type { SeededRandom } from './SeededRandom';

const GIVEN_NAMES =
  'Ramesh Sunita Vitthal Kavita Ganesh Baban Meera Dnyaneshwar Shobha Tukaram Lata Santosh Mangal Dattatray Rekha Popat'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Patil Jadhav More Shinde Pawar Kale Gaikwad Thorat Chavan Dhumal Wagh Kadam Salunkhe'.split(' ');
const VILLAGES = ['Shirur', 'Nighoj', 'Pabal', 'Kendur', 'Ranjangaon', 'Malthan', 'Nhavare'];
const POINTS = [
  { name: 'Shirur yard', lat: 18.8276, lng: 74.3737 },
  { name: 'Nighoj', lat: 18.9553, lng: 74.2786 },
  { name: 'Pabal', lat: 18.8305, lng: 74.0525 },
];
const SOYBEAN_TERMS: DeductionTerms = {
  tare_per_bag_kg: '0.50',
  handling_per_bag: '5.00',
  moisture_limit_percent: '12.00',
  deduction_percent_per_point: '1.00',
};
/** Wheat has no rate for grade C, which shows the missing-rate message. */
const COMMODITIES: {
  name: string;
  icon: string;
  rates: Partial<Record<Grade, string>>;
  terms?: DeductionTerms;
}[] = [
  { name: 'Wheat', icon: 'wheat', rates: { A: '25.50', B: '24.00' } },
  { name: 'Soybean', icon: 'soybean', rates: { A: '48.92', B: '46.00', C: '42.50' }, terms: SOYBEAN_TERMS },
  { name: 'Onion', icon: 'onion', rates: { A: '17.00', B: '14.50', C: '9.00' } },
  { name: 'Maize', icon: 'maize', rates: { A: '22.25', B: '21.00', C: '19.00' } },
];
const MINUTE_MS = 60 * 1000;

export interface DemoReferenceIds {
  commodityIds: string[];
  pointIds: string[];
  farmerIds: string[];
}

async function addDemoCommodities(context: WriteContext, historyDayCount: number): Promise<string[]> {
  const today = getBusinessDate(context.now);
  const commodityIds: string[] = [];
  for (const { name, icon, rates, terms } of COMMODITIES) {
    const commodityId = context.createUuid();
    commodityIds.push(commodityId);
    await saveCommodity(context, commodityId, { name, icon });
    if (terms) await setDeductionTerms(context, commodityId, terms);
    for (const [grade, rate] of Object.entries(rates)) {
      const fields = { commodity_id: commodityId, grade: grade as Grade };
      await addGradeRate(context, {
        ...fields,
        rate_per_kg: new Big(rate).minus(1).toFixed(2),
        valid_from: addBusinessDays(today, -historyDayCount - 1),
      });
      await addGradeRate(context, { ...fields, rate_per_kg: rate, valid_from: addBusinessDays(today, -5) });
    }
  }
  return commodityIds;
}

/** Adds commodities with rates, collection points and farmers. Needs an admin. */
export async function addDemoReferenceData(
  context: WriteContext,
  random: SeededRandom,
  { farmerCount, historyDayCount }: { farmerCount: number; historyDayCount: number },
): Promise<DemoReferenceIds> {
  const points = POINTS.map((fields) => ({ id: context.createUuid(), fields }));
  for (const { id, fields } of points) await saveCollectionPoint(context, id, fields);

  const farmerIds = Array.from({ length: farmerCount }, () => context.createUuid());
  for (const [index, id] of farmerIds.entries()) {
    await saveFarmer(context, id, {
      name: `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`,
      village: random.pickItem(VILLAGES),
      member_code: `SFP-${String(index + 1).padStart(4, '0')}`,
      phone: index % 5 === 4 ? null : `+9190001${String(index).padStart(5, '0')}`,
      bank_last4: String(random.nextInteger(1000, 9999)),
    });
  }
  return {
    commodityIds: await addDemoCommodities(context, historyDayCount),
    pointIds: points.map(({ id }) => id),
    farmerIds,
  };
}

/** Adds collections for each of the last `dayCount` days, in the hours before the current time of day. */
export async function addDemoCollections(
  context: WriteContext,
  random: SeededRandom,
  ids: DemoReferenceIds,
  {
    dayCount,
    averageDailyCount,
    loadFactor,
  }: { dayCount: number; averageDailyCount: number; loadFactor: number },
): Promise<void> {
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const dailyCount = random.nextInteger(
      Math.ceil(averageDailyCount / 2),
      Math.floor(averageDailyCount * 1.5),
    );
    for (let remainingCount = dailyCount; remainingCount > 0; remainingCount -= 1) {
      const minutesAgo = daysAgo * 24 * 60 + (remainingCount * 150) / dailyCount;
      const pastContext = { ...context, now: new Date(context.now.getTime() - minutesAgo * MINUTE_MS) };
      const id = context.createUuid();
      const bags = random.nextInteger(4, 36) * loadFactor;
      await recordCollection(pastContext, {
        id,
        farmer_id: random.pickItem(ids.farmerIds),
        commodity_id: random.pickItem(ids.commodityIds),
        collection_point_id: random.pickItem(ids.pointIds),
        grade: random.pickItem(['A', 'A', 'B']),
        bags,
        gross_kg: String(bags * 50 + random.nextInteger(0, 40)),
        tare_kg: String(bags / 2),
        // Ignored for a commodity without a moisture limit.
        moisture_percent: String(random.nextInteger(20, 30) / 2),
        lat: (188_270 + random.nextInteger(0, 20)) / 10_000,
        lng: (743_730 + random.nextInteger(0, 20)) / 10_000,
      });
      if (random.nextInteger(1, 25) === 1) await voidCollection(pastContext, id, 'Wrong weight');
    }
  }
}
