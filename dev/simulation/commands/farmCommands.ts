import sharp from 'sharp';

import {
  nextSeasonStatuses,
  saveSeasonOperation,
  setSeasonStatusOperation,
} from '../../../domain/cropSeason';
import { addBusinessDays, getBusinessDate } from '../../../domain/date';
import {
  assignFarmOperation,
  canManageFarm,
  deleteFarmOperation,
  saveFarmOperation,
} from '../../../domain/farm';
import { deleteFarmerOperation, type FarmerFields, saveFarmerOperation } from '../../../domain/farmer';
import { recordObservationOperation, uploadPhotoOperation } from '../../../domain/observation';
import { deleteFarmer, saveFarmer, saveFarmers } from '../../../src/database/repositories/farmerRepository';
import { assignFarms, deleteFarm, saveFarm } from '../../../src/database/repositories/farmRepository';
import { listActiveMembers } from '../../../src/database/repositories/memberRepository';
import { recordObservation } from '../../../src/database/repositories/observationRepository';
import { saveSeason, setSeasonStatus } from '../../../src/database/repositories/seasonRepository';
import { type Farmer, farmers } from '../../../src/database/tables/farmers';
import { cropSeasons, type Farm, farms } from '../../../src/database/tables/farmTables';
import {
  type CommandContext,
  defineCommands,
  generateDecimal,
  generateName,
  hasChance,
  listRows,
  pickEditedRow,
  pickRow,
} from './writeCommand';

export function generateFarmerFields(context: CommandContext, member_code: string): FarmerFields {
  return {
    name: generateName(context, 'Farmer'),
    village: 'Shirur',
    member_code,
    phone: null,
    bank_last4: null,
  };
}

export function pickFarmer(context: CommandContext): Promise<Farmer> {
  return pickRow(context, farmers, (farmer) => !farmer.deleted);
}

function pickFarm(context: CommandContext): Promise<Farm> {
  return pickRow(context, farms, (farm) => !farm.deleted && canManageFarm(farm, context.member));
}

export async function saveGeneratedFarm(context: CommandContext, id: string): Promise<void> {
  const lat = 18.52 + context.random.nextInteger(0, 20) / 1000;
  const boundary = [
    { lat, lng: 73.85 },
    { lat, lng: 73.851 },
    { lat: lat + 0.001, lng: 73.851 },
  ];
  const farmer_id = (await pickFarmer(context)).id;
  await saveFarm(context, id, { farmer_id, name: generateName(context, 'Plot'), survey_no: null, boundary });
}

async function savePhoto({ createUuid, photoFiles }: CommandContext): Promise<string> {
  const photoId = createUuid();
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  await photoFiles.saveUnsentPhoto(photoId, await image.jpeg().toBuffer());
  return photoId;
}

export const farmCommands = defineCommands([
  {
    name: 'save farmer',
    operations: [saveFarmerOperation],
    weight: 12,
    run: async (context) => {
      const farmer = await pickEditedRow(context, farmers, ({ deleted }) => !deleted);
      const memberCode = farmer && hasChance(context, 60) ? farmer.member_code : generateName(context, 'ID');
      await saveFarmer(
        context,
        farmer?.id ?? context.createUuid(),
        generateFarmerFields(context, memberCode),
      );
    },
  },
  {
    name: 'import farmers',
    operations: [saveFarmerOperation],
    weight: 1,
    run: (context) =>
      saveFarmers(
        context,
        ['ID 1', 'ID 2', 'ID 3'].map((code) => ({
          ...generateFarmerFields(context, code),
          id: context.createUuid(),
        })),
      ),
  },
  {
    name: 'delete farmer',
    operations: [deleteFarmerOperation],
    weight: 1,
    run: async (context) => deleteFarmer(context, (await pickFarmer(context)).id),
  },
  {
    name: 'save farm',
    operations: [saveFarmOperation],
    weight: 6,
    run: async (context) =>
      saveGeneratedFarm(
        context,
        hasChance(context, 50) ? (await pickFarm(context)).id : context.createUuid(),
      ),
  },
  {
    name: 'assign farms',
    operations: [assignFarmOperation],
    weight: 8,
    run: async (context) => {
      const farmIds = new Set([(await pickFarm(context)).id, (await pickFarm(context)).id]);
      const officerIds = (await listActiveMembers(context.db, 'field')).map((officer) => officer.id);
      await assignFarms(context, [...farmIds], context.random.pickItem([...officerIds, null]));
    },
  },
  {
    name: 'delete farm',
    operations: [deleteFarmOperation],
    weight: 0.5,
    run: async (context) => deleteFarm(context, (await pickFarm(context)).id),
  },
  {
    name: 'save season',
    operations: [saveSeasonOperation],
    weight: 7,
    run: async (context) => {
      const farm = await pickFarm(context);
      const season = await pickEditedRow(context, cropSeasons, ({ farm_id }) => farm_id === farm.id);
      const today = getBusinessDate(context.now);
      await saveSeason(context, season?.id ?? context.createUuid(), farm.id, {
        crop: generateName(context, 'Crop'),
        variety: null,
        sowing_date: addBusinessDays(today, -30),
        expected_harvest: addBusinessDays(today, 60),
        expected_yield_kg: generateDecimal(context, 3000),
      });
    },
  },
  {
    name: 'set season status',
    operations: [setSeasonStatusOperation],
    weight: 6,
    run: async (context) => {
      const farm = await pickFarm(context);
      const season = await pickRow(
        context,
        cropSeasons,
        ({ farm_id, status }) => farm_id === farm.id && nextSeasonStatuses[status].length > 0,
      );
      await setSeasonStatus(context, season.id, context.random.pickItem(nextSeasonStatuses[season.status]));
    },
  },
  {
    name: 'record observation',
    operations: [recordObservationOperation, uploadPhotoOperation],
    weight: 6,
    run: async (context) => {
      const farm = await pickFarm(context);
      const seasons = await listRows(context, cropSeasons, ({ farm_id }) => farm_id === farm.id);
      await recordObservation(context, {
        id: context.createUuid(),
        farm_id: farm.id,
        season_id: context.random.pickItem([...seasons.map((season) => season.id), null]),
        type: 'pest',
        severity: context.random.nextInteger(1, 5),
        note: generateName(context, 'Note'),
        photo_ids: hasChance(context, 50) ? [await savePhoto(context)] : [],
        lat: null,
        lng: null,
        accuracy_m: null,
        observed_at: context.now.toISOString(),
      });
    },
  },
]);
