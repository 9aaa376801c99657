import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';

export interface Dependencies {
  config: ServerConfig;
  pool: Pool;
  logger: Logger;
  getCurrentTime: () => Date;
}
