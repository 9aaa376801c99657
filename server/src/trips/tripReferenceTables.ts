import { z } from 'zod';

import {
  archiveBuyerOperation,
  archiveVehicleOperation,
  saveBuyerOperation,
  saveVehicleOperation,
} from '../../../domain/trips/tripReferenceData';
import { coordinateColumns, referenceRowSchema } from '../referenceData/referenceTables';
import { createSaveHandler, createUpdateHandler } from '../sync/commonHandlers';
import type { SyncTable } from '../sync/syncTable';

export const vehiclesTable: SyncTable = {
  name: 'vehicles',
  rowSchema: referenceRowSchema
    .extend({ driver_name: z.string().nullable(), capacity_kg: z.string().nullable() })
    .meta({ id: 'Vehicle' }),
  handlers: [createSaveHandler(saveVehicleOperation), createUpdateHandler(archiveVehicleOperation)],
  uniqueConstraintErrors: { vehicles_name_key: 'duplicate_name' },
};

export const buyersTable: SyncTable = {
  name: 'buyers',
  rowSchema: referenceRowSchema
    .extend({ phone: z.string().nullable(), address: z.string().nullable(), ...coordinateColumns })
    .meta({ id: 'Buyer' }),
  handlers: [createSaveHandler(saveBuyerOperation), createUpdateHandler(archiveBuyerOperation)],
  uniqueConstraintErrors: { buyers_name_key: 'duplicate_name' },
};
