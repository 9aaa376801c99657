import { z } from 'zod';

import { runTransaction } from '../database/transaction';
import { definePublicEndpoint, emptyObjectSchema } from './endpoint';

export const healthEndpoint = definePublicEndpoint(
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach PostgreSQL',
    inputSchema: emptyObjectSchema,
    outputSchema: z.object({ status: z.literal('ok') }),
  },
  async ({ pool }) => {
    await runTransaction(pool, {}, (transaction) => transaction.query('SELECT 1'));
    return { status: 'ok' as const };
  },
);
