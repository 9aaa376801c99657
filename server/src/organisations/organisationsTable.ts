import { z } from 'zod';

import { saveOrganisationOperation } from '../../../domain/organisation';
import { createSaveHandler } from '../sync/commonHandlers';
import type { SyncTable } from '../sync/syncTable';

export const organisationSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    code: z.string(),
    state: z.string(),
    district: z.string(),
    created_at: z.iso.datetime(),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: 'Organisation' });

export const organisationsTable: SyncTable = {
  name: 'organisations',
  rowSchema: organisationSchema,
  handlers: [createSaveHandler(saveOrganisationOperation)],
};
