import { z } from 'zod';

import {
  assignFarmOperation,
  calculateFarmGeometry,
  deleteFarmOperation,
  getInitialAssigneeId,
  saveFarmOperation,
} from '../../../domain/farm';
import { updateRow, wrapJson } from '../database/rows';
import { createDeleteHandler, saveWithLastWriteWins } from '../sync/commonHandlers';
import { decimalSchema, defineHandler, type SyncTable } from '../sync/syncTable';
import { publishFarmAssignment } from './farmAccess';

const farmSchema = z
  .object({
    id: z.uuid(),
    farmer_id: z.uuid(),
    name: z.string(),
    survey_no: z.string().nullable(),
    boundary: z.array(z.object({ lat: z.number(), lng: z.number() })),
    area_ha: decimalSchema,
    centroid_lat: z.number(),
    centroid_lng: z.number(),
    assigned_to: z.uuid().nullable(),
    created_by: z.uuid(),
    updated_at: z.iso.datetime(),
    deleted: z.boolean(),
  })
  .meta({ id: 'Farm' });

export const saveFarmHandler = defineHandler({
  operation: saveFarmOperation,
  apply(context, payload) {
    const geometry = calculateFarmGeometry(payload.boundary);
    const row = { ...payload, ...geometry, boundary: wrapJson(geometry.boundary) };
    return saveWithLastWriteWins(context, 'farms', row, {
      assigned_to: getInitialAssigneeId(context.member),
    });
  },
});

const assignFarmHandler = defineHandler({
  operation: assignFarmOperation,
  async apply({ transaction }, payload) {
    await updateRow(transaction, 'farms', payload);
    await publishFarmAssignment(transaction, payload.id);
    return 'applied';
  },
});

export const farmsTable: SyncTable = {
  name: 'farms',
  rowSchema: farmSchema,
  handlers: [saveFarmHandler, assignFarmHandler, createDeleteHandler(deleteFarmOperation)],
  // An edit of a farm that the member can no longer read is attempted as an insert.
  uniqueConstraintErrors: { farms_pkey: 'permission_denied' },
};
