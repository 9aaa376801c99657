import { readSheet } from 'read-excel-file/node';

export const ALL_DATES = { from: '2026-01-01', to: '2199-12-31' };

export async function downloadFile(member, path, query = {}) {
  return (await member.get(path).query(query).responseType('blob').expect(200)).body;
}

export function downloadRegister(member, register, query = {}) {
  return downloadFile(member, `/exports/registers/${register}`, { ...ALL_DATES, ...query });
}

/** Returns the data rows of a register as objects keyed by header. A date cell reads as that wall clock in UTC. */
export async function readRegister(member, register, query = {}) {
  const [headers, ...rows] = await readSheet(await downloadRegister(member, register, query));
  return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
}
