import { promisify } from 'node:util';

import express, { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { parseInput } from '../../../domain/fields';
import { hasPermission, type Permission } from '../../../domain/permissions';
import { authenticateMember, type MemberContext } from '../auth/authenticateMember';
import { verifyAccessToken } from '../auth/tokens';
import { lockNextChangeVersion, runTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';

interface EndpointSpec<Input, Output> {
  method: 'get' | 'post' | 'put';
  /** OpenAPI form, such as `/photos/{observationId}`. */
  path: string;
  summary: string;
  /** Validates the JSON body. For a GET or an upload it validates the path and query parameters. */
  inputSchema: z.ZodType<Input>;
  /** The body is a file of this media type, which the handler receives as `uploadedFile`. */
  upload?: { mediaType: string; maxByteCount: number };
  outputSchema: z.ZodType<Output>;
  /** The handler returns a Buffer, which is sent as this media type. Use `fileSchema` as `outputSchema`. */
  outputMediaType?: string;
}

export interface Endpoint extends EndpointSpec<unknown, unknown> {
  requiresAccessToken: boolean;
  createHandler: (dependencies: Dependencies) => RequestHandler;
}

export const emptyObjectSchema = z.object({});

export const fileSchema = z.instanceof(Buffer);

export function hasJsonBody(spec: Pick<Endpoint, 'method' | 'upload'>): boolean {
  return spec.method !== 'get' && !spec.upload;
}

function parseRequest<Input>(spec: EndpointSpec<Input, unknown>, request: Request): Input {
  return parseInput(
    spec.inputSchema,
    hasJsonBody(spec) ? request.body : { ...request.query, ...request.params },
  );
}

async function readUploadedFile(
  { upload }: Pick<Endpoint, 'upload'>,
  request: Request,
  response: Response,
): Promise<Buffer> {
  if (!upload) return Buffer.alloc(0);
  await promisify(express.raw({ type: upload.mediaType, limit: upload.maxByteCount }))(request, response);
  if (!Buffer.isBuffer(request.body)) {
    throw new DomainError('invalid_field', {
      field: 'body',
      reason: `Expected Content-Type ${upload.mediaType}`,
    });
  }
  return request.body;
}

export function definePublicEndpoint<Input, Output>(
  spec: EndpointSpec<Input, Output>,
  handle: (dependencies: Dependencies, input: Input) => Promise<Output>,
): Endpoint {
  return {
    ...spec,
    requiresAccessToken: false,
    createHandler: (dependencies) => async (request, response) => {
      response.json(await handle(dependencies, parseRequest(spec, request)));
    },
  };
}

/**
 * Defines an endpoint that runs in one transaction, as the member of the request's access token.
 * With `writesSyncedRows`, the transaction takes the organisation's version lock before any read.
 */
export function defineMemberEndpoint<Input, Output>(
  spec: EndpointSpec<Input, Output> & { permission?: Permission; writesSyncedRows?: boolean },
  handle: (context: MemberContext, input: Input, uploadedFile: Buffer) => Promise<Output>,
): Endpoint {
  return {
    ...spec,
    requiresAccessToken: true,
    createHandler: (dependencies) => async (request, response) => {
      const identity = await verifyAccessToken(dependencies, request.headers.authorization);
      const input = parseRequest(spec, request);
      const uploadedFile = await readUploadedFile(spec, request, response);
      const output = await runTransaction(
        dependencies.pool,
        { org_id: identity.orgId },
        async (transaction) => {
          if (spec.writesSyncedRows) await lockNextChangeVersion(transaction);
          const context = await authenticateMember(dependencies, transaction, identity);
          if (spec.permission && !hasPermission(context.member, spec.permission))
            throw new DomainError('permission_denied');
          return handle(context, input, uploadedFile);
        },
      );
      if (spec.outputMediaType) response.type(spec.outputMediaType).send(output);
      else response.json(output);
    },
  };
}
