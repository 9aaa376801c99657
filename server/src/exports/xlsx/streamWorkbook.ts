import { Zip, ZipDeflate } from 'fflate';

import { renderPackageParts, SHEET_PATH } from './packageParts';
import { type CellValue, renderRow, renderSheetEnd, renderSheetStart, type SheetColumn } from './sheetXml';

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
  function addEntry(path: string): ZipDeflate {
    const entry = new ZipDeflate(path, { level: 3 });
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
