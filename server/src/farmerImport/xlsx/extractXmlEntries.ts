import { Unzip, UnzipInflate } from 'fflate';

import { DomainError } from '../../../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../../../domain/farmerImport/importFile';
import { iterateSlices } from '../iterateSlices';

const MAX_DECOMPRESSED_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
const MAX_ENTRY_COUNT = 1000;
/** DEFLATE expands a slice about 1,000 times at most. */
const SLICE_BYTE_COUNT = 8 * 1024;
const XML_ENTRY_NAME = /\.xml(\.rels)?$/;

/** Decompresses the XML entries of a ZIP archive. It counts the output, because declared sizes can be false. */
export async function extractXmlEntries(archive: Buffer): Promise<Map<string, Buffer>> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let entryCount = 0;
  let byteCount = 0;

  const unzip = new Unzip((entry) => {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) throw new DomainError('import_content_too_large');
    if (!XML_ENTRY_NAME.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByName.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  try {
    for await (const slice of iterateSlices(archive, SLICE_BYTE_COUNT)) {
      unzip.push(slice);
      if (byteCount > MAX_DECOMPRESSED_BYTE_COUNT) throw new DomainError('import_content_too_large');
    }
    unzip.push(new Uint8Array(0), true);
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError('import_file_unsupported');
  }
  return new Map([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}
