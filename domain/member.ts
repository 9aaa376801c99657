import { z } from 'zod';

import {
  createOptionalField,
  createTextField,
  idField,
  NAME_MAX_LENGTH,
  phoneNumberField,
  timestampField,
} from './fields';
import { roles } from './permissions';
import { defineOperation } from './sync/operation';
import { normalizeText } from './text';

const EMAIL_MAX_LENGTH = 254;

export const emailField = z
  .string()
  .overwrite(normalizeText)
  .toLowerCase()
  .max(EMAIL_MAX_LENGTH, 'too_long')
  .pipe(z.email('invalid_email'));

/** Outputs the roles once each, in their declared order. */
const rolesField = z
  .array(z.enum(roles))
  .min(1, 'role_required')
  .overwrite((chosenRoles) => roles.filter((role) => chosenRoles.includes(role)));

export const memberFieldsSchema = z.object({
  name: createTextField(NAME_MAX_LENGTH),
  phone: phoneNumberField,
  email: createOptionalField(emailField),
  roles: rolesField,
});
export type MemberFields = z.output<typeof memberFieldsSchema>;

/** Invites or edits a member. `initial_roles` apply only to an invitation. */
export const saveMemberOperation = defineOperation({
  table: 'members',
  op: 'upsert',
  action: 'save',
  permission: 'manageMembers',
  payloadSchema: memberFieldsSchema
    .omit({ roles: true })
    .extend({ id: idField, initial_roles: rolesField, updated_at: timestampField }),
});

export const setMemberRolesOperation = defineOperation({
  table: 'members',
  op: 'upsert',
  action: 'set_roles',
  permission: 'manageMembers',
  payloadSchema: z.object({ id: idField, roles: rolesField }),
});

export const setMemberActiveOperation = defineOperation({
  table: 'members',
  op: 'upsert',
  action: 'set_active',
  permission: 'manageMembers',
  payloadSchema: z.object({ id: idField, active: z.boolean() }),
});
