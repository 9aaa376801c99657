import { z } from 'zod';

import {
  createOptionalField,
  createTextField,
  idField,
  NAME_MAX_LENGTH,
  phoneNumberField,
  REASON_MAX_LENGTH,
  timestampField,
} from '../fields';
import { coordinateFields, defineArchiveOperation } from '../referenceData';
import { quantityField } from '../stock/stockLine';
import { defineOperation } from '../sync/operation';
import { convertToAsciiDigits } from '../text';

const VEHICLE_NUMBER_MAX_LENGTH = 30;

/** Gives every spelling of a registration number one form: `mh-12ab4321` becomes `MH 12 AB 4321`. */
function normalizeVehicleNumber(text: string): string {
  const groups = convertToAsciiDigits(text)
    .toUpperCase()
    .match(/\d+|[^\d\s.-]+/g);
  return groups?.join(' ') ?? '';
}

export const vehicleFieldsSchema = z.object({
  /** The registration number. */
  name: z
    .string('required')
    .overwrite(normalizeVehicleNumber)
    .pipe(createTextField(VEHICLE_NUMBER_MAX_LENGTH)),
  driver_name: createOptionalField(createTextField(NAME_MAX_LENGTH)),
  capacity_kg: createOptionalField(quantityField),
});

export const saveVehicleOperation = defineOperation({
  table: 'vehicles',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: vehicleFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
export const archiveVehicleOperation = defineArchiveOperation('vehicles');

export const buyerFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  phone: createOptionalField(phoneNumberField),
  address: createOptionalField(createTextField(REASON_MAX_LENGTH)),
  ...coordinateFields,
});

export const saveBuyerOperation = defineOperation({
  table: 'buyers',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: buyerFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
export const archiveBuyerOperation = defineArchiveOperation('buyers');
