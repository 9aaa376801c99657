import { z } from 'zod';

import { deleteFarmerOperation, saveFarmerOperation } from '../../../domain/farmer';
import { createDeleteHandler, createSaveHandler } from '../sync/commonHandlers';
import type { SyncTable } from '../sync/syncTable';

const farmerSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    phone: z.string().nullable(),
    village: z.string(),
    member_code: z.string(),
    bank_last4: z.string().nullable(),
    created_by: z.uuid(),
    updated_at: z.iso.datetime(),
    deleted: z.boolean(),
  })
  .meta({ id: 'Farmer' });

export const saveFarmerHandler = createSaveHandler(saveFarmerOperation);

export const farmersTable: SyncTable = {
  name: 'farmers',
  rowSchema: farmerSchema,
  handlers: [saveFarmerHandler, createDeleteHandler(deleteFarmerOperation)],
  uniqueConstraintErrors: { farmers_member_code_key: 'duplicate_member_code' },
};
