import { z } from 'zod';

import {
  exportNames,
  exportRangeSchema,
  GEOJSON_MEDIA_TYPE,
  MAX_EXPORT_ROW_COUNT,
  registerNames,
} from '../../../domain/exports';
import { XLSX_MEDIA_TYPE } from '../../../domain/farmerImport/importFile';
import { templateLanguages } from '../farmerImport/createTemplate';
import { defineMemberEndpoint, emptyObjectSchema, type Endpoint, fileSchema } from '../http/endpoint';
import { createFarmsFile, farmsQuery } from './createFarmsFile';
import { createRegisterFile, getRegisterQuery } from './createRegisterFile';
import { createSerialQueue } from './createSerialQueue';
import { countExportRows } from './exportQuery';

const rowCountsEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/exports/row-counts',
    summary: `Counts the rows of each export, up to ${MAX_EXPORT_ROW_COUNT + 1}`,
    permission: 'exportRegisters',
    inputSchema: exportRangeSchema,
    outputSchema: z
      .object(Object.fromEntries(exportNames.map((name) => [name, z.int()])))
      .meta({ id: 'ExportRowCounts' }),
  },
  async ({ transaction }, range) => {
    const rowCounts: Record<string, number> = {};
    for (const name of exportNames) {
      const query = name === 'farms' ? farmsQuery : getRegisterQuery(name, range);
      rowCounts[name] = await countExportRows(transaction, query);
    }
    return rowCounts;
  },
);

const registerEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/exports/registers/{register}',
    summary: `Returns a register of at most ${MAX_EXPORT_ROW_COUNT} rows for a date range, as a workbook`,
    permission: 'exportRegisters',
    inputSchema: exportRangeSchema.safeExtend({
      register: z.enum(registerNames),
      language: z.enum(templateLanguages).default('en'),
    }),
    outputSchema: fileSchema,
    outputMediaType: XLSX_MEDIA_TYPE,
  },
  ({ transaction }, { register, language, ...range }) =>
    createRegisterFile(transaction, register, range, language),
);

const farmsEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/exports/farms',
    summary: 'Returns the boundaries of all farms as a GeoJSON FeatureCollection',
    permission: 'exportRegisters',
    inputSchema: emptyObjectSchema,
    outputSchema: fileSchema,
    outputMediaType: GEOJSON_MEDIA_TYPE,
  },
  ({ transaction }) => createFarmsFile(transaction),
);

/** Files are built one at a time, so together they occupy one pooled connection. */
const fileEndpoints = [registerEndpoint, farmsEndpoint].map(createSerialQueue());

export const exportEndpoints: Endpoint[] = [rowCountsEndpoint, ...fileEndpoints];
