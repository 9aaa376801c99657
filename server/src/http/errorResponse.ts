import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';

import { DomainError, type ErrorCode, errorCodes } from '../../../domain/errors';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError';

export const errorSchema = z
  .object({
    code: z.enum(errorCodes),
    message: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.output<typeof errorSchema>;

const DEFAULT_STATUS = 400;
const SERVICE_UNAVAILABLE_STATUS = 503;
const statusByErrorCode: Partial<Record<ErrorCode, number>> = {
  token_invalid: 401,
  device_revoked: 401,
  member_deactivated: 403,
  permission_denied: 403,
  phone_not_registered: 404,
  route_not_found: 404,
  row_not_found: 404,
  weather_unavailable: 404,
  request_too_large: 413,
  otp_resend_too_soon: 429,
  otp_rate_limited: 429,
  internal_error: 500,
  otp_delivery_failed: 502,
};

export function createErrorBody({ code, message, params }: DomainError): ErrorBody {
  return { code, message, params };
}

/** Express and its body parser report a client's mistake as an error with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function translateRequestError(error: unknown): DomainError | null {
  if (error instanceof DomainError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) return null;
  const code = clientError.data.status === 413 ? 'request_too_large' : 'malformed_request';
  return new DomainError(code, { field: 'body' });
}

function getStatus(error: unknown, code: ErrorCode): number {
  if (error instanceof DatabaseUnavailableError) return SERVICE_UNAVAILABLE_STATUS;
  return statusByErrorCode[code] ?? DEFAULT_STATUS;
}

export const sendErrorResponse: ErrorRequestHandler = (error, request, response, _next) => {
  const knownError = translateRequestError(error);
  if (!knownError) request.log.error({ err: error }, 'Request failed');
  const body = createErrorBody(knownError ?? new DomainError('internal_error'));
  response.status(getStatus(error, body.code)).json(body);
};
