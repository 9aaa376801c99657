import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { parseInput } from '../../../domain/fields';
import { authenticateMember, type MemberContext } from '../auth/authenticateMember';
import { verifyAccessToken } from '../auth/tokens';
import { lockNextChangeVersion, runTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';

interface EndpointSpec<Input, Output> {
  method: 'get' | 'post' | 'put';
  /** OpenAPI form, such as `/photos/{observationId}`. */
  path: string;
  summary: string;
  /** Validates the query of a GET, and the JSON body otherwise. */
  inputSchema: z.ZodType<Input>;
  outputSchema: z.ZodType<Output>;
}

export interface Endpoint extends EndpointSpec<unknown, unknown> {
  requiresAccessToken: boolean;
  createHandler: (dependencies: Dependencies) => RequestHandler;
}

export const emptyObjectSchema = z.object({});

function parseRequest<Input>(spec: EndpointSpec<Input, unknown>, request: Request): Input {
  return parseInput(spec.inputSchema, spec.method === 'get' ? request.query : request.body);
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
  spec: EndpointSpec<Input, Output> & { writesSyncedRows?: boolean },
  handle: (context: MemberContext, input: Input) => Promise<Output>,
): Endpoint {
  return {
    ...spec,
    requiresAccessToken: true,
    createHandler: (dependencies) => async (request, response) => {
      const identity = await verifyAccessToken(dependencies, request.headers.authorization);
      const input = parseRequest(spec, request);
      const output = await runTransaction(
        dependencies.pool,
        { org_id: identity.orgId },
        async (transaction) => {
          if (spec.writesSyncedRows) await lockNextChangeVersion(transaction);
          return handle(await authenticateMember(dependencies, transaction, identity), input);
        },
      );
      response.json(output);
    },
  };
}
