import { constants, deflateRawSync } from 'node:zlib';

import { Zip, ZipPassThrough } from 'fflate';

import { renderPackageParts, SHEET_PATH } from './packageParts';
import { type CellValue, renderRow, renderSheetEnd, renderSheetStart, type SheetColumn } from './sheetXml';

const DEFLATE_METHOD = 8;

/** Compresses with zlib, which is several times faster than fflate's own JavaScript. */
class DeflatedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    // A sync flush ends on a byte boundary without a final block, so the outputs join into one stream.
    const finishFlush = isFinal ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(chunk, { level: 3, finishFlush }), isFinal);
  }
}

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  rowBatches: AsyncIterable<CellValue[][]>;
}

/**
 * Yields the bytes of an XLSX file, and holds one batch of rows at a time. write-excel-file is not used
 * here, because it needs every cell in memory and renders them all in one synchronous call.
 */
export async function* streamWorkbook({ name, columns, rowBatches }: Sheet): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  function addEntry(path: string): DeflatedEntry {
    const entry = new DeflatedEntry(path);
    archive.add(entry);
    return entry;
  }

  for (const [path, xml] of Object.entries(renderPackageParts(name))) {
    addEntry(path).push(Buffer.from(xml), true);
  }

  const sheetEntry = addEntry(SHEET_PATH);
  sheetEntry.push(Buffer.from(renderSheetStart(columns)));
  let lastRowNumber = 1;
  for await (const rows of rowBatches) {
    const firstRowNumber = lastRowNumber + 1;
    const xml = rows.map((values, index) => renderRow(columns, values, firstRowNumber + index)).join('');
    sheetEntry.push(Buffer.from(xml));
    lastRowNumber += rows.length;
    yield* pendingChunks.splice(0);
  }
  sheetEntry.push(Buffer.from(renderSheetEnd(columns, lastRowNumber)), true);
  archive.end();
  yield* pendingChunks;
}
