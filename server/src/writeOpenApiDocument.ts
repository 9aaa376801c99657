/** Writes openapi.json from the schemas that validate requests. */
import { writeFileSync } from 'node:fs';

import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { endpoints } from './endpoints';
import type { Endpoint } from './http/endpoint';
import { errorSchema } from './http/errorResponse';
import { GZIP_MEDIA_TYPE } from './http/parseJsonBody';
import { syncTables } from './sync/syncTables';

function describeRequest({ method, inputSchema }: Endpoint): RouteConfig['request'] {
  if (method === 'get') return { query: inputSchema as z.ZodObject };
  const content = { 'application/json': { schema: inputSchema } };
  return { body: { required: true, description: `JSON, or gzipped JSON as ${GZIP_MEDIA_TYPE}`, content } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
for (const endpoint of endpoints) {
  registry.registerPath({
    method: endpoint.method,
    path: endpoint.path,
    summary: endpoint.summary,
    security: endpoint.requiresAccessToken ? [{ accessToken: [] }] : [],
    request: describeRequest(endpoint),
    responses: {
      200: { description: 'Success', content: { 'application/json': { schema: endpoint.outputSchema } } },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  });
}

const operationSchemas = syncTables
  .flatMap((table) => table.handlers)
  .map(({ operation }) =>
    z.object({
      table: z.literal(operation.table),
      op: z.literal(operation.op),
      action: z.literal(operation.action),
      payload: operation.payloadSchema,
    }),
  );
const syncOperationSchema = z.union(operationSchemas).meta({ id: 'SyncOperation' });

const document = new OpenApiGeneratorV31([...registry.definitions, syncOperationSchema]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Kothar API', version: '0.1.0' },
});
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
