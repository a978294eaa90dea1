import pg from 'pg';
import type { Logger } from 'pino';
import { convertTimestampToIso } from './timestamps.ts';

const { builtins } = pg.types;

const types = new pg.TypeOverrides();
// The default parser converts a date to local midnight, which shifts the day.
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.TIMESTAMPTZ, convertTimestampToIso);
types.setTypeParser(builtins.INT8, Number);

export const MAX_CONNECTION_COUNT = 16;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: 5000,
    // An open connection keeps its prepared statements.
    idleTimeoutMillis: 600_000,
    // Statements that are not awaited one by one are sent at once, and run in order.
    pipeline: true,
    options: '-c TimeZone=UTC -c random_page_cost=1.1 -c jit=off',
    types,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Database connection failed.');
  pool.on('error', logConnectionError);
  // Without its own listener, a checked-out client that loses its connection ends the process.
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}
