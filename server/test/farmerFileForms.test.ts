import { describe, expect, it } from 'vitest';

import { createTemplate, templateLanguages } from '../src/farmerImport/createTemplate';
import { parseFarmerFile } from '../src/farmerImport/parseFarmerFile';
import { recognizeHeader } from '../src/farmerImport/recognizeHeader';
import { readXlsxSheets } from '../src/farmerImport/xlsx/readXlsxSheets';
import {
  buildRowsWithValue,
  CLEAN_FIELDS,
  CLEAN_ROWS,
  createCsv,
  createWorkbook,
  createXlsx,
  editSheetXml,
  HEADERS,
  RAMESH_ROW,
  SUNITA_ROW,
} from './support/farmerFiles';

/** Returns the fields of the valid rows, followed by any invalid rows. */
async function readRows(content, options) {
  const file = await parseFarmerFile(await content, options);
  return [...file.valid_rows.map((row) => row.fields), ...file.invalid_rows];
}

async function listIssueReasons(content) {
  const { invalid_rows } = await parseFarmerFile(await content);
  return invalid_rows.flatMap((row) => row.issues.map(({ field, reason }) => [field, reason]));
}

describe.each([
  ['CSV', createCsv],
  ['XLSX', createXlsx],
])('%s', (_format, createFile) => {
  it.each([
    ['clean rows', CLEAN_ROWS],
    ['a title above the header', [['Sahyog FPC; member list'], ['Village', 'all'], [], ...CLEAN_ROWS]],
    ['empty rows', [[], HEADERS, ['', '', ''], RAMESH_ROW, [], SUNITA_ROW, [' ']]],
    ['an empty first column', CLEAN_ROWS.map((row) => ['', ...row])],
    ['upper-case headers', [HEADERS.map((header) => header.toUpperCase()), RAMESH_ROW, SUNITA_ROW]],
    ['another column order', CLEAN_ROWS.map((row) => row.toReversed())],
    ['Hindi headers', [['सदस्य संख्या', 'किसान का नाम', 'गाँव', 'फ़ोन नंबर', 'खाता संख्या'], RAMESH_ROW, SUNITA_ROW]],
    [
      'Marathi headers',
      [['सभासद क्र.', 'शेतकऱ्याचे नाव', 'गावाचे नाव', 'मोबाईल नं.', 'बँक खाते क्रमांक'], RAMESH_ROW, SUNITA_ROW],
    ],
    ['stray spaces', CLEAN_ROWS.map((row) => row.map((text) => ` ${text.replace(' ', ' \u00a0')}\u200b `))],
    ['a header repeated on each page', [HEADERS, RAMESH_ROW, HEADERS, SUNITA_ROW]],
    [
      'other columns',
      [
        ['Sr. No.', "Father's name", ...HEADERS],
        ['1', 'Anand', ...RAMESH_ROW],
        ['2', 'Hari', ...SUNITA_ROW],
        ['3'],
      ],
    ],
  ])('reads %s', async (_form, rows) => {
    expect(await readRows(createFile(rows))).toEqual(CLEAN_FIELDS);
  });

  it.each([
    ['phone', '+91 98220 12345'],
    ['phone', '919822012345'],
    ['phone', '098220-12345'],
    ['phone', '९८२२०१२३४५'],
    ['phone', '9822012345.0'],
    ['phone', '9.822012345E+09'],
    ['member_code', '००४२'],
    ['member_code', "'0042"],
    ['member_code', '="0042"'],
    ['bank_last4', '0391'],
    ['bank_last4', 'XXXXXXX0391'],
    ['bank_last4', '0012 3456 7890 0391'],
    ['bank_last4', '123456789012340391'],
  ])('reads %s written as %s', async (field, value) => {
    expect(await readRows(createFile(buildRowsWithValue(field, value)))).toEqual([CLEAN_FIELDS[0]]);
  });

  it.each(['-', 'N/A', 'nil', '0'])('reads the phone placeholder %s as blank', async (value) => {
    expect(await readRows(createFile(buildRowsWithValue('phone', value)))).toMatchObject([{ phone: null }]);
  });

  it.each([
    ['name', '', 'required'],
    ['name', '???? ?????', 'garbled_text'],
    ['name', 'à¤°à¤®à¥‡à¤¶', 'garbled_text'],
    ['name', 'R'.repeat(101), 'too_long'],
    ['village', '#REF!', 'formula_error'],
    ['village', '30512340391', 'unexpected_number'],
    ['member_code', '30512340391', 'equals_account_number'],
    ['phone', '98220', 'invalid_phone'],
    ['phone', '9.19822E+11', 'number_rounded'],
    ['bank_last4', '1.23457E+11', 'number_rounded'],
    ['bank_last4', '391', 'bank_digits_missing'],
    ['bank_last4', 'SBIN0001234', 'invalid_account_number'],
    ['bank_last4', '30512340391 / 30512340392', 'invalid_account_number'],
  ])('reports %s written as %j with %s', async (field, value, reason) => {
    expect(await listIssueReasons(createFile(buildRowsWithValue(field, value)))).toEqual([[field, reason]]);
  });

  it('numbers rows as a spreadsheet shows them', async () => {
    const rows = [['Members'], [], HEADERS, RAMESH_ROW, [], ['', ''], ['9', 'Baban Kale']];
    expect(await parseFarmerFile(await createFile(rows))).toMatchObject({
      header_row_number: 3,
      valid_rows: [{ row_number: 4 }],
      invalid_rows: [{ row_number: 7, name: 'Baban Kale' }],
    });
  });
});

describe('CSV only', () => {
  it.each([
    ['a byte-order mark', Buffer.from(`\ufeff${createCsv(CLEAN_ROWS)}`)],
    ['semicolons', createCsv(CLEAN_ROWS, { delimiter: ';' })],
    ['tabs', createCsv(CLEAN_ROWS, { delimiter: '\t' })],
    [
      'tabs around empty cells',
      createCsv(
        CLEAN_ROWS.map((row) => row.toReversed()),
        { delimiter: '\t' },
      ),
    ],
    ['CRLF', createCsv(CLEAN_ROWS, { lineEnding: '\r\n' })],
    ['CR', createCsv(CLEAN_ROWS, { lineEnding: '\r' })],
    ['a sep= line', createCsv([['sep=;'], ...CLEAN_ROWS], { delimiter: ';' })],
    ['quoted fields', createCsv(CLEAN_ROWS.map((row) => row.map((text) => `"${text}"`)))],
    [
      'quoted fields after a space',
      createCsv(
        CLEAN_ROWS.map((row) => row.map((text) => `"${text}"`)),
        { delimiter: ', ' },
      ),
    ],
    ['grouped digits', createCsv([HEADERS, RAMESH_ROW.with(3, '"9,82,20,12,345"'), SUNITA_ROW])],
  ])('reads %s', async (_form, content) => {
    expect(await readRows(content)).toEqual(CLEAN_FIELDS);
  });

  it('keeps a multi-byte character that spans two slices of the file', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => SUNITA_ROW.with(0, String(index)));
    const names = (await readRows(createCsv([HEADERS, ...rows]))).map((row) => row.name);
    expect(names).toEqual(Array(1000).fill('सुनीता जाधव'));
  });

  it.each([
    ['member_code', '12-Jan', 'converted_to_date'],
    ['bank_last4', '123457000000', 'number_rounded'],
    ['bank_last4', '1234567890123450', 'number_rounded'],
  ])('reports %s written as %s with %s', async (field, value, reason) => {
    expect(await listIssueReasons(createCsv(buildRowsWithValue(field, value)))).toEqual([[field, reason]]);
  });

  it('accepts a 16-digit account that ends in 0 when another one shows that no digit was lost', async () => {
    const rows = [HEADERS, RAMESH_ROW.with(4, '1234567890123450'), SUNITA_ROW.with(4, '1234567890123457')];
    expect(await readRows(createCsv(rows))).toMatchObject([{ bank_last4: '3450' }, { bank_last4: '3457' }]);
  });

  it('reports a row that an unquoted comma has shifted', async () => {
    expect(await listIssueReasons(createCsv(buildRowsWithValue('name', 'Patil, Ramesh')))).toEqual([
      [null, 'extra_cells'],
    ]);
  });

  it.each([
    ['the end of the file', SUNITA_ROW],
    ['a later quoted field', SUNITA_ROW.with(1, '"Sunita"')],
  ])('names the row of a stray quote that runs to %s', async (_end, nextRow) => {
    await expect(
      parseFarmerFile(createCsv([HEADERS, RAMESH_ROW.with(1, '"Ramesh'), nextRow])),
    ).rejects.toMatchObject({
      code: 'import_quote_unbalanced',
      params: { row_number: 2 },
    });
  });
});

describe('XLSX only', () => {
  it.each([
    ['a numeric phone', 'phone', 9822012345],
    ['a numeric phone with the country code', 'phone', 919822012345],
    ['a numeric account', 'bank_last4', 30512340391],
    ['a member ID whose zeros come from its format', 'member_code', { value: 42, format: '0000' }],
    ['bank digits whose zero comes from their format', 'bank_last4', { value: 391, format: '0000' }],
  ])('reads %s', async (_form, field, value) => {
    expect(await readRows(createXlsx(buildRowsWithValue(field, value)))).toEqual([CLEAN_FIELDS[0]]);
  });

  it('reads a member ID whose prefix comes from its format', async () => {
    const rows = buildRowsWithValue('member_code', { value: 42, format: '"SFP-"0000' });
    expect(await readRows(createXlsx(rows))).toMatchObject([{ member_code: 'SFP-0042' }]);
  });

  it('restores the zeros of a number under a last-4-digits header', async () => {
    const rows = [HEADERS.with(4, 'Bank account, last 4 digits'), RAMESH_ROW.with(4, 391)];
    expect(await readRows(createXlsx(rows))).toEqual([CLEAN_FIELDS[0]]);
  });

  it('reads a number that the writer stored in scientific notation', async () => {
    const workbook = await createXlsx(buildRowsWithValue('phone', 9822012340));
    const content = editSheetXml(workbook, (xml) => xml.replace('9822012340', '9.82201234E9'));
    expect(await readRows(content)).toMatchObject([{ phone: '+919822012340' }]);
  });

  it.each([
    ['bank_last4', 1234567890123450, 'number_rounded'],
    ['member_code', new Date('2027-01-12'), 'converted_to_date'],
  ])('reports %s stored as %s with %s', async (field, value, reason) => {
    expect(await listIssueReasons(createXlsx(buildRowsWithValue(field, value)))).toEqual([[field, reason]]);
  });

  it('reports an error cell', async () => {
    const content = editSheetXml(await createXlsx(CLEAN_ROWS), (xml) =>
      xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><v>#REF!</v></c>'),
    );
    expect(await listIssueReasons(content)).toEqual([['phone', 'formula_error']]);
  });

  it('chooses the sheet that has farmers', async () => {
    expect(await readRows(createWorkbook({ Notes: [['Updated in January']], Members: CLEAN_ROWS }))).toEqual(
      CLEAN_FIELDS,
    );
  });

  it('reads the requested sheet', async () => {
    const workbook = createWorkbook({ Shirur: [HEADERS, RAMESH_ROW], Pabal: [HEADERS, SUNITA_ROW] });
    expect(await readRows(workbook, { sheetIndex: 1 })).toEqual([CLEAN_FIELDS[1]]);
  });
});

describe('headers', () => {
  const mapping = { member_code: 0, name: 1, village: 2, phone: 3, bank_last4: 4 };

  it.each([
    ['A/C No.', 'bank_last4'],
    ['member_code', 'member_code'],
    ['Name of the Farmer', 'name'],
    ['Village / गाव', 'village'],
    ['Mobile (optional)', 'phone'],
    ['Bank name', undefined],
    ['Sr. No.', undefined],
    ['Aadhaar number', undefined],
    ['वडिलांचे नाव', undefined],
  ])('recognises %s as %s', (header, expected) => {
    expect(recognizeHeader(header)).toBe(expected);
  });

  it.each(templateLanguages)('recognises each header of the %s template', async (language) => {
    const [{ rows }] = await readXlsxSheets(await createTemplate(language));
    expect(rows[0].cells.map((cell) => recognizeHeader(cell.text))).toEqual(Object.keys(mapping));
  });

  it('leaves a field unmapped when two columns match it', async () => {
    const content = createCsv([
      [...HEADERS, 'Phone'],
      [...RAMESH_ROW, '9822099999'],
    ]);
    expect(await parseFarmerFile(content)).toMatchObject({
      mapping: { phone: null },
      ambiguous_fields: ['phone'],
    });
  });

  it('does not import an unknown header as a farmer', async () => {
    const content = createCsv([['code_2011', 'who', 'where', 'tel', 'savings'], RAMESH_ROW, SUNITA_ROW]);
    expect(await readRows(content, { mapping })).toEqual(CLEAN_FIELDS);
  });

  it.each([
    ['a row with other member IDs', SUNITA_ROW],
    ['a similar row', RAMESH_ROW.with(0, '0043')],
  ])('keeps the first farmer of a file without a header, above %s', async (_form, nextRow) => {
    expect((await readRows(createCsv([RAMESH_ROW, nextRow]), { mapping }))[0]).toEqual(CLEAN_FIELDS[0]);
  });
});
