import type { SyncOperation } from '../../../domain/sync/operation';
import type { Member } from '../../../src/database/tables/organisationTables';
import type { SyncedTable } from '../../../src/database/tables/syncedTables';
import type { WriteContext } from '../../../src/database/writeContext';
import type { PhotoFiles } from '../../../src/services/photos/PhotoFiles';
import type { SeededRandom } from '../../demo/SeededRandom';

export interface CommandContext extends WriteContext {
  member: Member;
  random: SeededRandom;
  photoFiles: PhotoFiles;
}

/** One thing that a user can save, through the repository function that its screen calls. */
export interface WriteCommand {
  name: string;
  /** The operations that it can queue. The member needs the permission of each. */
  operations: SyncOperation[];
  /** Its relative frequency. */
  weight: number;
  run(context: CommandContext): Promise<unknown>;
}

export function defineCommands(commands: WriteCommand[]): WriteCommand[] {
  return commands;
}

/** The device has no row to which the command applies, so a user could not have run it. */
export class NoCandidateError extends Error {}

type RowFilter<Table extends SyncedTable> = (row: Table['$inferSelect']) => boolean;

export function pickCandidate<Item>({ random }: CommandContext, items: readonly Item[]): Item {
  if (items.length === 0) throw new NoCandidateError();
  return random.pickItem(items);
}

export function hasChance({ random }: CommandContext, percent: number): boolean {
  return random.nextInteger(1, 100) <= percent;
}

export async function listRows<Table extends SyncedTable>(
  { db }: CommandContext,
  table: Table,
  filter: RowFilter<Table> = () => true,
): Promise<Table['$inferSelect'][]> {
  const rows: Table['$inferSelect'][] = await db.select().from<SyncedTable>(table).orderBy(table.id);
  return rows.filter(filter);
}

export async function pickRow<Table extends SyncedTable>(
  context: CommandContext,
  table: Table,
  filter?: RowFilter<Table>,
): Promise<Table['$inferSelect']> {
  return pickCandidate(context, await listRows(context, table, filter));
}

/** Returns a row to edit in half of the calls, and otherwise undefined, for a creation. */
export async function pickEditedRow<Table extends SyncedTable>(
  context: CommandContext,
  table: Table,
  filter?: RowFilter<Table>,
): Promise<Table['$inferSelect'] | undefined> {
  return hasChance(context, 50) ? pickRow(context, table, filter) : undefined;
}

/** There are few names, so that devices choose the same one and the server rejects the second. */
export function generateName({ random }: CommandContext, prefix: string): string {
  return `${prefix} ${random.nextInteger(1, 6)}`;
}

/** Returns a decimal string from 1 up to `maximum`. */
export function generateDecimal({ random }: CommandContext, maximum: number): string {
  return (random.nextInteger(100, maximum * 100) / 100).toFixed(2);
}
