import { createRequire } from 'node:module';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../dev/backend/paths';

const { readSheet } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('read-excel-file/node');

/** Downloads a register through the API of `device`, and returns its data rows as objects keyed by header. */
export async function readRegister(device, registerName, dateRange) {
  const content = await device.session.api.downloadFile({
    url: `/exports/registers/${registerName}`,
    params: dateRange,
  });
  const [headers, ...rows] = await readSheet(Buffer.from(content));
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}
