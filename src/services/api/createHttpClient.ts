import { type AxiosInstance, create, type CreateAxiosDefaults, isAxiosError } from 'axios';

import { API_MARKER_HEADER } from '../../../domain/api';
import { ApiError, convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
/** Allows for the difference between the native timer and the JavaScript clock. */
const TIMEOUT_TOLERANCE_MS = 100;

const startTimesByConfig = new WeakMap<object, number>();

/**
 * On Android, React Native sets OkHttp's call timeout and then reports its expiry as a network error.
 * Only the elapsed time tells them apart, and sync must shrink its requests after a timeout.
 */
function isUnreportedTimeout(error: unknown): boolean {
  if (!isAxiosError(error) || error.response || !error.config?.timeout) return false;
  const elapsedMs = performance.now() - (startTimesByConfig.get(error.config) ?? Infinity);
  return elapsedMs >= error.config.timeout - TIMEOUT_TOLERANCE_MS;
}

/** Creates a client whose requests reject only with an ApiError. */
export function createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const http = create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...defaults,
  });
  http.interceptors.request.use((config) => {
    startTimesByConfig.set(config, performance.now());
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      const isFromApi = response.headers[API_MARKER_HEADER] !== undefined;
      // axios leaves a body that is not valid JSON, such as a truncated one, as a string.
      if (!isFromApi || typeof response.data !== 'object') throw new ApiError('unexpected_response');
      return response;
    },
    (error: unknown) => {
      throw isUnreportedTimeout(error) ? new ApiError('timeout') : convertToApiError(error);
    },
  );
  return http;
}
