import { z } from 'zod';

import { addBusinessDays, getBusinessDayStart } from '../../../domain/date';
import { dateField, idField } from '../../../domain/fields';
import { defineMemberEndpoint } from '../http/endpoint';

const PAGE_SIZE = 30;
/** Longer values, such as a boundary, stay in the log but are not sent. */
const MAX_VALUE_LENGTH = 2000;

const valuesSchema = z.record(z.string(), z.string().nullable());

const entrySchema = z
  .object({
    id: z.int(),
    member_id: z.uuid().nullable(),
    agent_short_id: z.string().nullable().meta({ description: 'Identifies the device' }),
    table_name: z.string(),
    row_id: z.uuid(),
    row_label: z.string().nullable(),
    action: z.enum(['created', 'updated', 'superseded']),
    previous_values: valuesSchema,
    new_values: valuesSchema,
    created_at: z.iso.datetime(),
  })
  .meta({ id: 'AuditEntry' });
type Entry = z.output<typeof entrySchema>;

function truncateValues(values: Entry['new_values']): Entry['new_values'] {
  return Object.fromEntries(
    Object.entries(values).map(([column, value]) => [column, value?.slice(0, MAX_VALUE_LENGTH) ?? null]),
  );
}

export const auditEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/audit',
    summary: 'Read a page of the audit log, newest first',
    permission: 'reviewRecords',
    inputSchema: z.object({
      table: z
        .string()
        .regex(/^[a-z_]{1,63}$/)
        .optional(),
      row_id: idField.optional(),
      member_id: idField.optional(),
      date: dateField.optional().meta({ description: 'A day in Asia/Kolkata' }),
      before: z.coerce
        .number()
        .int()
        .min(0)
        .optional()
        .meta({ description: 'The id of the last entry of the previous page' }),
    }),
    outputSchema: z
      .object({ entries: z.array(entrySchema), has_more: z.boolean() })
      .meta({ id: 'AuditPage' }),
  },
  async ({ transaction }, { table, row_id, member_id, date, before }) => {
    const dayRange = date ? [date, addBusinessDays(date, 1)].map(getBusinessDayStart) : [null, null];
    const { rows } = await transaction.query<Entry>(
      `SELECT entry.id, entry.member_id, agent_short_id, table_name, row_id, row_label, action,
              previous_values, new_values, entry.created_at
       FROM audit_entries entry LEFT JOIN devices ON devices.id = device_id
       WHERE ($1::text IS NULL OR table_name = $1) AND ($2::uuid IS NULL OR row_id = $2)
         AND ($3::uuid IS NULL OR entry.member_id = $3) AND ($4::bigint IS NULL OR entry.id < $4)
         AND ($5::timestamptz IS NULL OR (entry.created_at >= $5 AND entry.created_at < $6))
       ORDER BY entry.id DESC LIMIT $7`,
      [table, row_id, member_id, before, ...dayRange, PAGE_SIZE + 1],
    );
    const entries = rows.slice(0, PAGE_SIZE).map((entry) => ({
      ...entry,
      previous_values: truncateValues(entry.previous_values),
      new_values: truncateValues(entry.new_values),
    }));
    return { entries, has_more: rows.length > PAGE_SIZE };
  },
);
