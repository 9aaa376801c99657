import { zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  CLEAN_FIELDS,
  CLEAN_ROWS,
  createCsv,
  createXlsx,
  editSheetXml,
  HEADERS,
  RAMESH_ROW,
} from './support/farmerFiles';
import { createAdmin, createMember } from './support/members';
import { api, logLines } from './support/server';

const PARSE_PATH = '/farmers/import/parse';
const TEMPLATE_PATH = '/farmers/import/template';
const MEGABYTE = 1024 * 1024;

let admin;
beforeAll(async () => {
  admin = await createAdmin();
});

function uploadFile(content, query = {}, member = admin) {
  return member.post(PARSE_PATH).query(query).type('application/octet-stream').send(content);
}

function createNumberedRows(rowCount) {
  return [
    HEADERS,
    ...Array.from({ length: rowCount }, (_, index) => [`M${index}`, 'Ramesh Patil', 'Shirur']),
  ];
}

describe('access', () => {
  it('refuses an upload without a token', async () => {
    expect(
      (await api.post(PARSE_PATH).type('application/octet-stream').send(createCsv(CLEAN_ROWS))).status,
    ).toBe(401);
  });

  it("refuses a field officer's upload", async () => {
    const response = await uploadFile(createCsv(CLEAN_ROWS), {}, await createMember(admin, ['field']));
    expect(response.body.code).toBe('permission_denied');
  });

  it('refuses the template to a field officer', async () => {
    const fieldOfficer = await createMember(admin, ['field']);
    expect((await fieldOfficer.get(TEMPLATE_PATH)).body.code).toBe('permission_denied');
  });
});

it.each([
  ['CSV', createCsv],
  ['XLSX', createXlsx],
])('returns the rows of an uploaded %s file', async (_format, createFile) => {
  const { body } = await uploadFile(await createFile(CLEAN_ROWS));
  expect(body.valid_rows.map((row) => row.fields)).toEqual(CLEAN_FIELDS);
});

it('stores no farmer', async () => {
  await uploadFile(createCsv(CLEAN_ROWS)).expect(200);
  expect(await admin.listRows('farmers')).toEqual([]);
});

it('sends the template as a workbook', async () => {
  const response = await admin.get(TEMPLATE_PATH).query({ language: 'mr' }).responseType('blob');
  expect([response.type, response.body.toString('latin1', 0, 2)]).toEqual([
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'PK',
  ]);
});

describe('mapping', () => {
  it('reads only the requested columns', async () => {
    const { body } = await uploadFile(createCsv(CLEAN_ROWS), { member_code: 0, name: 2, village: 1 });
    expect(body.valid_rows[0].fields).toEqual({
      member_code: '0042',
      name: 'Shirur',
      village: 'Ramesh Patil',
      phone: null,
      bank_last4: null,
    });
  });

  it.each([
    [{ member_code: 0, name: 1 }, 'village', 'required'],
    [{ member_code: 0, name: 1, village: 1 }, 'name', 'column_repeated'],
    [{ member_code: 0, name: 1, village: 9 }, 'village', 'column_not_found'],
    [{ member_code: 4, name: 1, village: 2 }, 'member_code', 'column_holds_accounts'],
  ])('refuses %j', async (query, field, reason) => {
    expect((await uploadFile(createCsv(CLEAN_ROWS), query)).body).toMatchObject({
      code: 'invalid_field',
      params: { field, reason },
    });
  });
});

it.each([
  ['a valid row', CLEAN_ROWS],
  ['the short form of a cooperative bank', [HEADERS, RAMESH_ROW.with(4, '3051234')]],
  ['an invalid row', [HEADERS, RAMESH_ROW.with(1, '')]],
  ['an unreadable account cell', [HEADERS, RAMESH_ROW.with(4, 'SBI 30512340391 joint')]],
  ['the name column', [HEADERS, RAMESH_ROW.with(1, '30512340391')]],
  ['an unmapped column', [HEADERS.with(4, 'Remarks'), RAMESH_ROW]],
  ['a file without a header', [RAMESH_ROW]],
])('neither returns nor logs a full account number in %s', async (_position, rows) => {
  const { text } = await uploadFile(createCsv(rows)).expect(200);
  expect(text + logLines.join('')).not.toContain('3051234');
});

describe('unreadable files', () => {
  const text = createCsv(CLEAN_ROWS).toString();

  it.each([
    [
      'Windows-1252',
      Buffer.from('Member ID,Name,Village\n1,José,Querim', 'latin1'),
      'import_encoding_unsupported',
    ],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 'import_encoding_unsupported'],
    [
      'UTF-16 without a byte-order mark',
      Buffer.from(HEADERS.join(), 'utf16le'),
      'import_encoding_unsupported',
    ],
    ['XLS', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_file_unsupported'],
    ['HTML', Buffer.from('<html><table></table></html>'), 'import_file_unsupported'],
    [
      'another ZIP archive',
      Buffer.from(zipSync({ 'content.xml': new Uint8Array(1) })),
      'import_file_unsupported',
    ],
    ['an empty file', Buffer.alloc(0), 'import_file_empty'],
    ['a header alone', createCsv([HEADERS]), 'import_file_empty'],
  ])('refuses %s', async (_form, content, code) => {
    expect((await uploadFile(content)).body.code).toBe(code);
  });

  it('refuses a truncated workbook', async () => {
    const workbook = await createXlsx(CLEAN_ROWS);
    expect((await uploadFile(workbook.subarray(0, workbook.length / 2))).body.code).toBe(
      'import_file_unsupported',
    );
  });

  it('refuses a workbook with malformed XML', async () => {
    const content = editSheetXml(await createXlsx(CLEAN_ROWS), (xml) => xml.replace('</row>', '</other>'));
    expect((await uploadFile(content)).body.code).toBe('import_file_unsupported');
  });
});

describe('limits', () => {
  it('accepts 20,000 rows', async () => {
    expect((await uploadFile(createCsv(createNumberedRows(20_000)))).body.valid_rows).toHaveLength(20_000);
  });

  it.each([
    ['CSV', createCsv],
    ['XLSX', createXlsx],
  ])('refuses 20,001 rows of %s', async (_format, createFile) => {
    expect((await uploadFile(await createFile(createNumberedRows(20_001)))).body.code).toBe(
      'import_too_many_rows',
    );
  });

  it('refuses 201 columns', async () => {
    expect((await uploadFile(createCsv([HEADERS, Array(201).fill('x')]))).body.code).toBe(
      'import_too_many_columns',
    );
  });

  it('refuses a file over 10 MB', async () => {
    expect((await uploadFile(Buffer.alloc(10 * MEGABYTE + 1, 'x'))).body.code).toBe('request_too_large');
  });

  it('refuses a workbook over 50 MB after decompression', async () => {
    const content = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(51 * MEGABYTE) }, { level: 1 }));
    expect((await uploadFile(content)).body.code).toBe('import_content_too_large');
  });

  it.each([
    ['a value in the last cell of the grid', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['a row number beyond the grid', '<row r="4000000000"/>'],
  ])('refuses a small workbook with %s', async (_form, rowXml) => {
    const content = editSheetXml(await createXlsx(CLEAN_ROWS), (xml) =>
      xml.replace('</sheetData>', `${rowXml}$&`),
    );
    expect((await uploadFile(content)).body.code).toBe('import_content_too_large');
  });

  it('accepts a distant cell that is only formatted', async () => {
    const rowXml = '<row r="50000"><c r="XFD50000" s="0"/></row>';
    const content = editSheetXml(await createXlsx(CLEAN_ROWS), (xml) =>
      xml.replace('</sheetData>', `${rowXml}$&`),
    );
    expect((await uploadFile(content)).body.valid_rows).toHaveLength(2);
  });
});
