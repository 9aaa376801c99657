import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildServer } from './Backend';
import { SERVER_DIRECTORY } from './paths';

/**
 * The entry point of `tsx watch`. tsx cannot run the server's source: it loads `domain/` once as ESM and once as
 * CommonJS, and `instanceof DomainError` is then false for an error that a domain rule throws.
 */
async function runServerBuild(): Promise<void> {
  await buildServer();
  await import(pathToFileURL(path.join(SERVER_DIRECTORY, 'dist/main.js')).href);
}

runServerBuild().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
