import { z } from 'zod';

export const syncEpochSchema = z
  .uuid()
  .meta({ id: 'SyncEpoch', description: 'Changes when the database is restored from a backup' });

const positionSchema = z.object({
  table: z.string(),
  /** The last row that was delivered from `table`. */
  lastRow: z.object({ changeVersion: z.int(), id: z.uuid() }),
});
export type TablePosition = z.output<typeof positionSchema>;

const cursorSchema = z.object({
  /** The sync epoch and the member's roles. A cursor of another scope is not resumed. */
  scope: z.string(),
  /** Every readable row up to this change_version was delivered by a completed cycle. */
  completedVersion: z.int(),
  /** Present while a cycle is incomplete. `version` and `rowCount` are as at its start. */
  cycle: z
    .object({
      version: z.int(),
      rowCount: z.int().min(0),
      deliveredRowCount: z.int().min(0),
      position: positionSchema,
    })
    .optional(),
});
export type Cursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeJson(encodedText: string): unknown {
  try {
    return JSON.parse(Buffer.from(encodedText, 'base64url').toString());
  } catch {
    return null;
  }
}

export const encodedCursorSchema = z.string().max(1000).transform(decodeJson).pipe(cursorSchema);
