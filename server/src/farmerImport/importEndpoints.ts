import { z } from 'zod';

import type { FarmerFields } from '../../../domain/farmer';
import {
  buildFieldRecord,
  importFields,
  MAX_FILE_BYTE_COUNT,
  parsedFarmerFileSchema,
  UPLOAD_MEDIA_TYPE,
  XLSX_MEDIA_TYPE,
} from '../../../domain/farmerImport/importFile';
import { defineMemberEndpoint, type Endpoint, fileSchema } from '../http/endpoint';
import { createTemplate, templateLanguages } from './createTemplate';
import { parseFarmerFile } from './parseFarmerFile';

const indexParameter = z.coerce.number().int().min(0).optional();

const parseFileEndpoint = defineMemberEndpoint(
  {
    method: 'post',
    path: '/farmers/import/parse',
    summary: 'Parses a CSV or XLSX file of farmers, and stores nothing',
    permission: 'importFarmers',
    inputSchema: z.object({
      sheet_index: indexParameter,
      ...buildFieldRecord(() =>
        indexParameter.describe('A zero-based column. Without any, the mapping is detected.'),
      ),
    }),
    upload: { mediaType: UPLOAD_MEDIA_TYPE, maxByteCount: MAX_FILE_BYTE_COUNT },
    outputSchema: parsedFarmerFileSchema.meta({ id: 'ParsedFarmerFile' }),
  },
  async ({ transaction }, query, uploadedFile) => {
    const hasMapping = importFields.some((field) => query[field] !== undefined);
    const mapping = hasMapping ? buildFieldRecord((field) => query[field] ?? null) : undefined;
    const { rows: storedFarmers } = await transaction.query<FarmerFields>(
      'SELECT member_code, name, village, phone, bank_last4 FROM farmers WHERE NOT deleted',
    );
    return parseFarmerFile(uploadedFile, { sheetIndex: query.sheet_index, mapping }, storedFarmers);
  },
);

const templateEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/farmers/import/template',
    summary: 'Returns an empty workbook with the headers of a farmer import',
    permission: 'importFarmers',
    inputSchema: z.object({ language: z.enum(templateLanguages).default('en') }),
    outputSchema: fileSchema,
    outputMediaType: XLSX_MEDIA_TYPE,
  },
  async (_context, { language }) => {
    return createTemplate(language);
  },
);

export const importEndpoints: Endpoint[] = [parseFileEndpoint, templateEndpoint];
