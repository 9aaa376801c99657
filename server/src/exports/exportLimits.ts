import { DomainError } from '../../../domain/errors';
import { MAX_EXPORT_ROW_COUNT } from '../../../domain/exports';
import { BYTES_PER_MEGABYTE } from '../../../domain/farmerImport/importFile';
import type { Transaction } from '../database/transaction';
import { countExportRows, type ExportQuery } from './exportQuery';

const MAX_EXPORT_MEGABYTES = 50;

function createTooLargeError(): DomainError {
  return new DomainError('export_too_large', {
    max_row_count: MAX_EXPORT_ROW_COUNT,
    max_megabytes: MAX_EXPORT_MEGABYTES,
  });
}

export async function assertRowCountPermitted(transaction: Transaction, query: ExportQuery): Promise<void> {
  if ((await countExportRows(transaction, query)) > MAX_EXPORT_ROW_COUNT) throw createTooLargeError();
}

/** Joins `chunks` into a file, and stops reading them when they exceed MAX_EXPORT_MEGABYTES. */
export async function collectFile(chunks: AsyncIterable<Uint8Array>): Promise<Buffer<ArrayBuffer>> {
  const collectedChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_EXPORT_MEGABYTES * BYTES_PER_MEGABYTE) throw createTooLargeError();
    collectedChunks.push(chunk);
  }
  return Buffer.concat(collectedChunks);
}
