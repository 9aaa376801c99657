import { AxiosError, isAxiosError } from 'axios';
import { z } from 'zod';

import { DomainError, type ErrorCode, type ErrorParams } from '../../../domain/errors';
import type { Failure } from './apiTypes';

const errorBodySchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});

const errorLikeSchema = z.object({ message: z.string(), cause: z.unknown().optional() });

export class ApiError extends Error implements Failure {
  constructor(
    readonly code: Failure['code'],
    readonly params: ErrorParams = {},
  ) {
    super(`API request failed with ${code}`);
    this.name = 'ApiError';
  }
}

/** The error body of a file download arrives as bytes. */
function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || data instanceof Uint8Array)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** A response without the API's error body, such as a proxy's 401, is never taken for the server's decision. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError('device_error');
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
  if (!error.response) return new ApiError('network_error');
  const body = errorBodySchema.safeParse(decodeBody(error.response.data));
  if (body.success) return new ApiError(body.data.code as ErrorCode, body.data.params);
  return new ApiError(error.response.status === 413 ? 'request_too_large' : 'unexpected_response');
}

/** The texts of SQLITE_FULL and ENOSPC. Expo's modules report both only in an error's message. */
const STORAGE_FULL_PATTERN = /database or disk is full|No space left on device/i;

function isStorageFullError(error: unknown): boolean {
  const { data } = errorLikeSchema.safeParse(error);
  return data !== undefined && (STORAGE_FULL_PATTERN.test(data.message) || isStorageFullError(data.cause));
}

/** Describes any thrown value. One that is neither a rule nor a request failure comes from the device. */
export function convertToFailure(error: unknown): Failure {
  if (error instanceof ApiError || error instanceof DomainError) {
    return { code: error.code, params: error.params };
  }
  return { code: isStorageFullError(error) ? 'storage_full' : 'device_error', params: {} };
}
