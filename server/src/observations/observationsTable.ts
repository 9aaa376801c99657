import { z } from 'zod';

import { observationTypes, recordObservationOperation } from '../../../domain/observation';
import { capTimestamp } from '../../../domain/sync/timestamps';
import { insertRow } from '../database/rows';
import { defineHandler, type SyncTable } from '../sync/syncTable';

const observationSchema = z
  .object({
    id: z.uuid(),
    farm_id: z.uuid(),
    season_id: z.uuid().nullable(),
    type: z.enum(observationTypes),
    severity: z.int(),
    note: z.string(),
    photo_ids: z.array(z.uuid()),
    photo_paths: z.array(z.string()).meta({ description: 'Addresses under /photos of the uploaded photos' }),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracy_m: z.number().nullable(),
    observed_at: z.iso.datetime(),
    author_id: z.uuid(),
  })
  .meta({ id: 'Observation' });
export type Observation = z.output<typeof observationSchema>;

export const recordObservationHandler = defineHandler({
  operation: recordObservationOperation,
  async apply({ transaction, getCurrentTime }, payload) {
    await insertRow(transaction, 'observations', {
      ...payload,
      observed_at: capTimestamp(payload.observed_at, getCurrentTime()),
    });
    return 'applied';
  },
});

export const observationsTable: SyncTable = {
  name: 'observations',
  rowSchema: observationSchema,
  handlers: [recordObservationHandler],
};
