import { createServer, type Server } from 'node:http';
import path from 'node:path';

import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { demoLogins } from '../demo/demoLogins';
import type { Backend } from './Backend';
import { REPOSITORY_ROOT } from './paths';

const PREVIEW_PAGE = path.join(REPOSITORY_ROOT, 'dev/preview/previewPage.html');
const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

function createBuildHandlers(): RequestHandler[] {
  return [
    express.static(BUILD_DIRECTORY),
    (_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }),
  ];
}

/**
 * Serves the app, the API under /api and the preview page under /preview from one origin, so that the
 * server needs no CORS. The app comes from `metroUrl`, or without it from `npm run build:preview`.
 */
export function createPreviewServer(backend: Backend, metroUrl?: string): Server {
  const app = express();
  app.use('/api', createProxyMiddleware({ target: backend.apiUrl }));
  app.get('/preview', (_request, response) => response.sendFile(PREVIEW_PAGE, { dotfiles: 'allow' }));
  app.get('/preview/logins', (_request, response) => {
    response.json(Object.entries(demoLogins).map(([role, login]) => ({ role, ...login })));
  });
  app.get('/preview/latest-code', (_request, response) =>
    response.json(backend.inbox.messages.at(-1) ?? null),
  );
  app.use(metroUrl ? createProxyMiddleware({ target: metroUrl, ws: true }) : createBuildHandlers());
  return createServer(app);
}
