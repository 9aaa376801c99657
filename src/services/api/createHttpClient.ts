import { type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';

import { API_MARKER_HEADER } from '../../../domain/api';
import { ApiError, convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates a client whose requests reject only with an ApiError. */
export function createHttpClient(defaults: CreateAxiosDefaults): AxiosInstance {
  const http = create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...defaults,
  });
  http.interceptors.response.use(
    (response) => {
      const isFromApi = response.headers[API_MARKER_HEADER] !== undefined;
      // axios leaves a body that is not valid JSON, such as a truncated one, as a string.
      if (!isFromApi || typeof response.data !== 'object') throw new ApiError('unexpected_response');
      return response;
    },
    (error: unknown) => {
      throw convertToApiError(error);
    },
  );
  return http;
}
