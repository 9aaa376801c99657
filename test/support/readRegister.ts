import { createRequire } from 'node:module';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../dev/backend/paths';

const { readSheet } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('read-excel-file/node');

/** Returns the data rows of a workbook as objects keyed by header. `source` is a Buffer or a file path. */
export async function readWorkbook(source) {
  const [headers, ...rows] = await readSheet(source);
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}

/** Downloads a register through the API of `device`, and returns its data rows. */
export async function readRegister(device, registerName, dateRange) {
  const content = await device.session.api.downloadFile({
    url: `/exports/registers/${registerName}`,
    params: dateRange,
  });
  return readWorkbook(Buffer.from(content));
}
