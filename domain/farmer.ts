import { z } from 'zod';

import {
  createOptionalField,
  createTextField,
  idField,
  NAME_MAX_LENGTH,
  phoneNumberField,
  timestampField,
} from './fields';
import { defineOperation } from './sync/operation';
import { convertToAsciiDigits, normalizeText } from './text';

const MEMBER_CODE_MAX_LENGTH = 30;

export const farmerFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  phone: createOptionalField(phoneNumberField),
  village: createTextField(NAME_MAX_LENGTH),
  member_code: createTextField(MEMBER_CODE_MAX_LENGTH).overwrite(convertToAsciiDigits),
  bank_last4: createOptionalField(
    z
      .string()
      .overwrite(normalizeText)
      .overwrite(convertToAsciiDigits)
      .regex(/^\d{4}$/, 'invalid_bank_digits'),
  ),
});
export type FarmerFields = z.output<typeof farmerFieldsSchema>;

export const saveFarmerOperation = defineOperation({
  table: 'farmers',
  op: 'upsert',
  action: 'save',
  permission: 'manageFarmers',
  payloadSchema: farmerFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});

export const deleteFarmerOperation = defineOperation({
  table: 'farmers',
  op: 'delete',
  action: 'delete',
  permission: 'manageFarmers',
  payloadSchema: z.object({ id: idField }),
});
