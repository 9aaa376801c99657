import { once } from 'node:events';
import type { Server } from 'node:http';
import { fileURLToPath } from 'node:url';

import { checkPrerequisites } from './checkPrerequisites';
import { loadServerConfig } from './config';
import { createApp } from './createApp';
import { createRequestPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { exitWithError } from './exitWithError';
import { createHttpServer, drainHttpServer } from './http/createHttpServer';
import { createLogger } from './logger';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** The listeners stay, so that a repeated signal, such as one that npm forwards, does not end the process. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function shutDownServer(server: Server, { config, pool }: Dependencies): Promise<void> {
  // PostgreSQL rolls back the open transactions of a process that exits, and devices resend their items.
  const timeoutError = new Error('Requests were still in progress after SHUTDOWN_TIMEOUT_MS');
  setTimeout(exitWithError, config.SHUTDOWN_TIMEOUT_MS, timeoutError).unref();
  await drainHttpServer(server);
  await pool.end();
}

async function runServer(): Promise<void> {
  const config = loadServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createRequestPool(config);
  pool.on('error', (error) => logger.warn({ err: error }, 'An idle PostgreSQL connection failed'));
  await checkPrerequisites(config, pool, MIGRATION_DIRECTORY);

  const dependencies = { config, pool, logger, getCurrentTime: () => new Date() };
  const server = createHttpServer(createApp(dependencies));
  const shutdownSignal = waitForShutdownSignal();
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: server.address() }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await shutDownServer(server, dependencies);
}

runServer().catch(exitWithError);
