/** Writes openapi.json from the schemas that validate requests. */
import { writeFileSync } from 'node:fs';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { endpoints } from './endpoints';
import { type Endpoint, hasJsonBody } from './http/endpoint';
import { errorSchema } from './http/errorResponse';
import { GZIP_MEDIA_TYPE } from './http/parseJsonBody';
import { syncTables } from './sync/syncTables';

const binarySchema = { type: 'string', format: 'binary' } as const;

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const { path, inputSchema, upload } = endpoint;
  if (hasJsonBody(endpoint)) {
    const content = { 'application/json': { schema: inputSchema } };
    return { body: { required: true, description: `JSON, or gzipped JSON as ${GZIP_MEDIA_TYPE}`, content } };
  }
  const parameters = Object.entries((inputSchema as z.ZodObject).shape);
  const pickParameters = (isInPath: boolean): z.ZodObject =>
    z.object(Object.fromEntries(parameters.filter(([name]) => path.includes(`{${name}}`) === isInPath)));
  return {
    params: pickParameters(true),
    query: pickParameters(false),
    body: upload && { required: true, content: { [upload.mediaType]: { schema: binarySchema } } },
  };
}

function describeOutput({ outputMediaType, outputSchema }: Endpoint): ZodContentObject {
  return outputMediaType
    ? { [outputMediaType]: { schema: binarySchema } }
    : { 'application/json': { schema: outputSchema } };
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
      200: { description: 'Success', content: describeOutput(endpoint) },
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
