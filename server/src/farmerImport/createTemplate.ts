import writeXlsxFile from 'write-excel-file/node';

import { type ImportField, importFields } from '../../../domain/farmerImport/importFile';

export const templateLanguages = ['en', 'hi', 'mr'] as const;
export type TemplateLanguage = (typeof templateLanguages)[number];

export const headersByLanguage: Record<TemplateLanguage, Record<ImportField, string>> = {
  en: {
    member_code: 'Member ID',
    name: 'Name',
    village: 'Village',
    phone: 'Mobile number',
    bank_last4: 'Bank account, last 4 digits',
  },
  hi: {
    member_code: 'सदस्य क्रमांक',
    name: 'नाम',
    village: 'गाँव',
    phone: 'मोबाइल नंबर',
    bank_last4: 'बैंक खाते के आखिरी 4 अंक',
  },
  mr: {
    member_code: 'सभासद क्रमांक',
    name: 'नाव',
    village: 'गाव',
    phone: 'मोबाइल नंबर',
    bank_last4: 'बँक खात्याचे शेवटचे 4 अंक',
  },
};

const FORMATTED_ROW_COUNT = 2000;
const COLUMN_WIDTH = 28;
/** The Text format stops a spreadsheet from dropping leading zeros and rounding long numbers. */
const TEXT_CELL = { type: String, format: '@' };

/** Creates a workbook with a header row and no sample rows, which could be imported by mistake. */
export function createTemplate(language: TemplateLanguage): Promise<Buffer> {
  const headerRow = importFields.map((field) => ({
    value: headersByLanguage[language][field],
    fontWeight: 'bold' as const,
  }));
  const emptyRows = Array.from({ length: FORMATTED_ROW_COUNT }, () => importFields.map(() => TEXT_CELL));
  return writeXlsxFile([headerRow, ...emptyRows], {
    columns: importFields.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBuffer();
}
