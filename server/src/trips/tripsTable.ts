import { z } from 'zod';

import { capTimestamp } from '../../../domain/sync/timestamps';
import {
  assertPlanSavable,
  changeTripStatusOperation,
  saveTripOperation,
  targetStatusField,
  tripStatuses,
} from '../../../domain/trips/trip';
import { getTripEffects, isRepeatedChange } from '../../../domain/trips/tripEffects';
import { findRow, getRow, updateRow, wrapJson } from '../database/rows';
import { coordinateColumns } from '../referenceData/referenceTables';
import { postEffects } from '../stock/postEffects';
import { getCollections } from '../stock/stockCollections';
import { stockLineRowSchema } from '../stock/stockSchemas';
import { saveWithLastWriteWins } from '../sync/commonHandlers';
import { defineHandler, type SyncTable } from '../sync/syncTable';

const statusEventSchema = z.object({
  status: targetStatusField,
  changed_at: z.iso.datetime(),
  changed_by: z.uuid(),
  ...coordinateColumns,
});

const tripSchema = z
  .object({
    id: z.uuid(),
    vehicle_id: z.uuid(),
    vehicle_no: z.string(),
    driver_name: z.string(),
    origin: z.string(),
    destination: z.string(),
    origin_warehouse_id: z.uuid().nullable(),
    origin_point_id: z.uuid().nullable(),
    dest_warehouse_id: z.uuid().nullable(),
    buyer_id: z.uuid().nullable(),
    load: z.array(stockLineRowSchema),
    collection_ids: z.array(z.uuid()),
    planned_date: z.iso.date(),
    status: z.enum(tripStatuses),
    status_events: z.array(statusEventSchema),
    weighed_load: z.array(stockLineRowSchema),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: 'Trip' });
type Trip = z.output<typeof tripSchema>;

const saveTripHandler = defineHandler({
  operation: saveTripOperation,
  async apply(context, payload) {
    const { transaction } = context;
    const storedTrip = await findRow<Trip>(transaction, 'trips', payload.id);
    assertPlanSavable(payload, storedTrip, await getCollections(transaction, payload.collection_ids));
    return saveWithLastWriteWins(context, 'trips', { ...payload, load: wrapJson(payload.load) });
  },
});

const changeStatusHandler = defineHandler({
  operation: changeTripStatusOperation,
  async apply(context, payload) {
    const { transaction, member, getCurrentTime } = context;
    const trip = await getRow<Trip>(transaction, 'trips', payload.id);
    if (isRepeatedChange(trip, payload)) return 'superseded';

    const change = {
      trip,
      collections: await getCollections(transaction, trip.collection_ids),
      payload: { ...payload, changed_at: capTimestamp(payload.changed_at, getCurrentTime()) },
    };
    const { tripUpdate, ...effects } = getTripEffects(change, member.id);
    await updateRow(transaction, 'trips', {
      ...tripUpdate,
      status_events: wrapJson(tripUpdate.status_events),
      weighed_load: wrapJson(tripUpdate.weighed_load),
    });
    await postEffects(context, effects);
    return 'applied';
  },
});

export const tripsTable: SyncTable = {
  name: 'trips',
  rowSchema: tripSchema,
  handlers: [saveTripHandler, changeStatusHandler],
};
