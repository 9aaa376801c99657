import { type AxiosInstance, create, type CreateAxiosDefaults } from 'axios';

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
      // A captive portal answers 200 with an HTML page.
      const isHtml = String(response.headers['content-type']).startsWith('text/html');
      if (isHtml || typeof response.data !== 'object' || response.data === null)
        throw new ApiError('unexpected_response');
      return response;
    },
    (error: unknown) => {
      throw convertToApiError(error);
    },
  );
  return http;
}
