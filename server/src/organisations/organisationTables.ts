import { z } from 'zod';

import { roles } from '../../../domain/permissions';
import type { SyncTable } from '../sync/syncTable';

export const organisationSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    code: z.string(),
    state: z.string(),
    district: z.string(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Organisation' });
export type Organisation = z.output<typeof organisationSchema>;

export const memberSchema = z
  .object({
    id: z.uuid(),
    phone: z.string(),
    email: z.string().nullable(),
    name: z.string(),
    roles: z.array(z.enum(roles)),
    active: z.boolean(),
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

export const organisationsTable: SyncTable = {
  name: 'organisations',
  rowSchema: organisationSchema,
  handlers: [],
};

export const membersTable: SyncTable = { name: 'members', rowSchema: memberSchema, handlers: [] };
