import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import {
  saveMemberOperation,
  setMemberActiveOperation,
  setMemberRolesOperation,
} from '../../../domain/member';
import { roles } from '../../../domain/permissions';
import type { SyncOperation } from '../../../domain/sync/operation';
import { updateRow } from '../database/rows';
import { saveWithLastWriteWins } from '../sync/commonHandlers';
import { defineHandler, type SyncHandler, type SyncTable } from '../sync/syncTable';

export const memberSchema = z
  .object({
    id: z.uuid(),
    phone: z.string(),
    email: z.string().nullable(),
    name: z.string(),
    roles: z.array(z.enum(roles)),
    active: z.boolean(),
    created_at: z.iso.datetime(),
    updated_at: z.iso.datetime(),
  })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

const saveMemberHandler = defineHandler({
  operation: saveMemberOperation,
  async apply(context, { initial_roles, ...fields }) {
    if (!fields.email && !context.config.SMS_GATEWAY_ADDRESS)
      throw new DomainError('member_unreachable', { field: 'email' });
    return saveWithLastWriteWins(context, 'members', fields, { roles: initial_roles });
  },
});

/** The organisation's version lock keeps two admins from removing each other at once. */
function createAccessHandler(operation: SyncOperation): SyncHandler {
  return defineHandler({
    operation,
    async apply({ transaction }, payload) {
      await updateRow(transaction, 'members', payload);
      const activeAdmins = await transaction.query(
        `SELECT FROM members WHERE active AND 'admin' = ANY(roles)`,
      );
      if (activeAdmins.rowCount === 0) throw new DomainError('last_admin');
      return 'applied';
    },
  });
}

export const membersTable: SyncTable = {
  name: 'members',
  rowSchema: memberSchema,
  handlers: [
    saveMemberHandler,
    createAccessHandler(setMemberRolesOperation),
    createAccessHandler(setMemberActiveOperation),
  ],
  uniqueConstraintErrors: { members_phone_key: 'phone_unavailable' },
};
