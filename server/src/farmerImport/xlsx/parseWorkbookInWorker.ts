import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import { DomainError } from '../../../../domain/errors';

const WORKER_TIMEOUT_MS = 30_000;
const WORKER_HEAP_MEGABYTES = 512;

/** A numeric cell keeps its source text, so that no digit is lost to floating point. */
export type WorkbookValue = string | boolean | { numberText: string } | { dateText: string | null } | null;

export interface WorkbookSheet {
  name: string;
  /** Each is the JSON of a WorkbookValue array. Cloning all cells as objects would block the receiving thread. */
  serializedRows: string[];
}

/** The script is inline, so that the same code runs from source and from the single-file bundle. */
const WORKER_SCRIPT = `
  const { parentPort, workerData: { entries, readerPath, zipPath } } = require('node:worker_threads');
  const archive = Buffer.from(require(zipPath).zipSync(Object.fromEntries(entries), { level: 0 }));
  const serializeRow = (row) => JSON.stringify(row.map((value) => (value instanceof Date ? { dateText: value } : value)));
  require(readerPath)(archive, { parseNumber: (numberText) => ({ numberText }) })
    .then((sheets) => sheets.map(({ sheet, data = [] }) => ({ name: sheet, serializedRows: data.map(serializeRow) })))
    .then((sheets) => parentPort.postMessage(sheets), () => parentPort.postMessage(null));
`;

/**
 * Runs read-excel-file, which parses synchronously, on a thread of its own. It gets an archive rebuilt from
 * `entries`, so it sees only content that passed the size checks.
 */
export async function parseWorkbookInWorker(entries: Map<string, Buffer>): Promise<WorkbookSheet[]> {
  const { resolve } = createRequire(import.meta.url);
  const worker = new Worker(WORKER_SCRIPT, {
    eval: true,
    execArgv: [],
    workerData: { entries, readerPath: resolve('read-excel-file/node'), zipPath: resolve('fflate') },
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
    if (sheets === null) throw new DomainError('import_file_unsupported');
    return sheets;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const isOverLimit = code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw isOverLimit ? new DomainError('import_content_too_large') : error;
  } finally {
    await worker.terminate();
  }
}
