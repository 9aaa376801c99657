import { z } from 'zod';

import { createTextField, idField, NAME_MAX_LENGTH, timestampField } from './fields';
import { defineOperation } from './sync/operation';

/** The code is not among these, because it is part of every issued receipt number. */
export const organisationFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  state: createTextField(NAME_MAX_LENGTH),
  district: createTextField(NAME_MAX_LENGTH),
});
export type OrganisationFields = z.output<typeof organisationFieldsSchema>;

export const saveOrganisationOperation = defineOperation({
  table: 'organisations',
  op: 'upsert',
  action: 'save',
  permission: 'manageSettings',
  payloadSchema: organisationFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});
