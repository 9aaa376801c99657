import { z } from 'zod';

import {
  assertSeasonTransition,
  saveSeasonOperation,
  seasonStatuses,
  setSeasonStatusOperation,
} from '../../../domain/cropSeason';
import { getRow, updateRow } from '../database/rows';
import { saveWithLastWriteWins } from '../sync/commonHandlers';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';

const cropSeasonSchema = z
  .object({
    id: z.uuid(),
    farm_id: z.uuid(),
    crop: z.string(),
    variety: z.string().nullable(),
    sowing_date: z.iso.date(),
    expected_harvest: z.iso.date(),
    expected_yield_kg: decimalSchema,
    status: z.enum(seasonStatuses),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: 'CropSeason' });

export const saveSeasonHandler = defineHandler({
  operation: saveSeasonOperation,
  apply: (context, { farm_id, ...fields }) =>
    saveWithLastWriteWins(context, 'crop_seasons', fields, { farm_id }),
});

const setSeasonStatusHandler = defineHandler({
  operation: setSeasonStatusOperation,
  async apply({ transaction }, payload) {
    const season = await getRow<z.output<typeof cropSeasonSchema>>(transaction, 'crop_seasons', payload.id);
    if (season.status === payload.status) return 'superseded';
    assertSeasonTransition(season.status, payload.status);
    await updateRow(transaction, 'crop_seasons', payload);
    return 'applied';
  },
});

export const cropSeasonsTable: SyncTable = {
  name: 'crop_seasons',
  rowSchema: cropSeasonSchema,
  handlers: [saveSeasonHandler, setSeasonStatusHandler],
};
