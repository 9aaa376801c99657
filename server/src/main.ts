import { once } from 'node:events';

import { loadServerConfig } from './config';
import { createApp } from './createApp';
import { createPool } from './database/pool';
import { assertRowSecurityActive } from './database/transaction';
import { exitWithError } from './exitWithError';
import { createLogger } from './logger';

/** Longer than the app's sync interval and a proxy's usual 60 s, so that neither reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

async function startServer(): Promise<void> {
  const config = loadServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL);
  pool.on('error', (error) => logger.warn({ err: error }, 'An idle PostgreSQL connection failed'));
  await assertRowSecurityActive(pool);

  const app = createApp({ config, pool, logger, getCurrentTime: () => new Date() });
  const server = app.listen(config.PORT, config.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'Listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close(() => void pool.end()));
  }
}

startServer().catch(exitWithError);
