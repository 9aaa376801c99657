import compression from 'compression';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import { API_MARKER_HEADER } from '../../domain/api';
import { DomainError } from '../../domain/errors';
import type { Dependencies } from './dependencies';
import { endpoints } from './endpoints';
import { sendErrorResponse } from './http/errorResponse';
import { parseJsonBody } from './http/parseJsonBody';
import { serializeError } from './logger';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable('etag');
  app.use(
    pinoHttp({
      logger: dependencies.logger,
      wrapSerializers: false,
      // Headers, queries and bodies carry tokens, codes and phone numbers, so none of them is logged.
      serializers: {
        req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: serializeError,
      },
    }),
  );
  app.use((_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', [API_MARKER_HEADER]: '1' });
    next();
  });
  app.use(helmet(), compression(), parseJsonBody);

  for (const endpoint of endpoints) {
    const expressPath = endpoint.path.replace(/\{(\w+)\}/g, ':$1');
    app[endpoint.method](expressPath, endpoint.createHandler(dependencies));
  }

  app.use(() => {
    throw new DomainError('route_not_found');
  });
  app.use(sendErrorResponse);
  return app;
}
