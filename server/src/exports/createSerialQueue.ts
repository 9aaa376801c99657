import type { Endpoint } from '../http/endpoint';

/**
 * Returns a wrapper under which the requests of all wrapped endpoints run one at a time. A request waits
 * before it takes a database connection, and is dropped if its client disconnects meanwhile.
 */
export function createSerialQueue(): (endpoint: Endpoint) => Endpoint {
  let lastRequest: Promise<unknown> = Promise.resolve();
  return (endpoint) => ({
    ...endpoint,
    createHandler(dependencies) {
      const handleRequest = endpoint.createHandler(dependencies);
      return (request, response, next) => {
        lastRequest = lastRequest
          .then(() => (response.closed ? undefined : handleRequest(request, response, next)))
          .catch(next);
      };
    },
  });
}
