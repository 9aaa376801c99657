import type { RowPlan } from '../../../domain/farmerImport/planImport';
import { type RowOutcome, savePlannedRows } from '../../database/repositories/farmerImportRepository';
import type { MemberSession } from '../session/MemberSession';
import { yieldToEventLoop } from './yieldToEventLoop';

/** A chunk is one transaction, during which screens and sync wait for the database. */
const CHUNK_ROW_COUNT = 200;

export type OutcomeCounts = Record<RowOutcome, number>;

export const initialOutcomeCounts: OutcomeCounts = { added: 0, updated: 0, skipped: 0 };

interface SaveOptions {
  /** Called after each committed chunk. */
  onProgress: (counts: OutcomeCounts) => void;
  /** Stops before the next chunk. Committed chunks stay. */
  signal: AbortSignal;
}

/** Writes `plans` through the sync queue. */
export async function saveImportRows(
  session: MemberSession,
  plans: RowPlan[],
  { onProgress, signal }: SaveOptions,
): Promise<void> {
  const counts = { ...initialOutcomeCounts };
  for (let offset = 0; offset < plans.length && !signal.aborted; offset += CHUNK_ROW_COUNT) {
    const chunk = plans.slice(offset, offset + CHUNK_ROW_COUNT);
    for (const outcome of await session.write((context) => savePlannedRows(context, chunk)))
      counts[outcome] += 1;
    onProgress({ ...counts });
    await yieldToEventLoop();
  }
}
