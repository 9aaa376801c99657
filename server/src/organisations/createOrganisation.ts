import { randomUUID } from 'node:crypto';

import pg, { type Pool } from 'pg';
import { z } from 'zod';

import { createTextField, NAME_MAX_LENGTH, phoneNumberField } from '../../../domain/fields';
import { emailField } from '../../../domain/member';
import { organisationFieldsSchema } from '../../../domain/organisation';
import { ORGANISATION_CODE_PATTERN } from '../../../domain/receiptNumber';
import { insertRow } from '../database/rows';
import { lockNextChangeVersion, runTransaction } from '../database/transaction';

const optionsSchema = organisationFieldsSchema.extend({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(ORGANISATION_CODE_PATTERN, 'Expected 2 to 6 letters and digits, starting with a letter'),
  adminName: createTextField(NAME_MAX_LENGTH),
  adminPhone: phoneNumberField,
  adminEmail: emailField,
});

const conflictMessages: Record<string, string> = {
  organisations_code_key: 'Another organisation has this --code',
  members_phone_key: 'A member with this --admin-phone exists',
};

function parseOptions(options: unknown): z.output<typeof optionsSchema> {
  const result = optionsSchema.safeParse(options);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const flag = String(path[0]).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `Invalid --${flag}: ${message}`;
  });
  throw new Error(problems.join('\n'));
}

/** Creates an organisation with its first admin and no other records. */
export async function createOrganisation(
  pool: Pool,
  options: unknown,
): Promise<{ orgId: string; adminId: string }> {
  const { adminName, adminPhone, adminEmail, ...organisation } = parseOptions(options);
  const orgId = randomUUID();
  const adminId = randomUUID();
  try {
    await runTransaction(pool, { org_id: orgId, roles: 'admin' }, async (transaction) => {
      await insertRow(transaction, 'organisation_counters', { org_id: orgId });
      await lockNextChangeVersion(transaction);
      await insertRow(transaction, 'organisations', { id: orgId, ...organisation });
      await insertRow(transaction, 'members', {
        id: adminId,
        name: adminName,
        phone: adminPhone,
        email: adminEmail,
        roles: ['admin'],
      });
    });
  } catch (error) {
    const message = error instanceof pg.DatabaseError && conflictMessages[error.constraint ?? ''];
    throw message ? new Error(message) : error;
  }
  return { orgId, adminId };
}
