import { z } from 'zod';
import { definePublicRoute } from '../../http/route.ts';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Answers 200 when the database answers',
    method: 'get',
    path: '/health',
    // Reachability probes append a cache-busting parameter.
    query: z.object({}),
    response: z.object({ status: z.literal('ok') }),
    handler: async ({ dependencies }) => {
      await dependencies.pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
