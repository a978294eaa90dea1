import type { JobHelpers } from 'graphile-worker';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import type { QueryRunner } from '../database/queryRunner.ts';
import type { Dependencies } from '../dependencies.ts';

// graphile-worker waits e^min(attempt, 10) seconds between attempts: 21 span about three days.
const DEFAULT_MAX_ATTEMPTS = 21;

interface JobDeclaration<Payload> {
  name: string;
  /** Payloads rest in the database: they hold ids, never secrets. */
  payload: z.ZodType<Payload>;
  /** Crontab expression (UTC) of a periodic job, whose payload schema is `z.object({})`. */
  schedule?: string;
  maxAttempts?: number;
  /** Throwing schedules a retry. */
  run(payload: Payload, dependencies: Dependencies, helpers: JobHelpers): Promise<void>;
}

export interface Job<Payload = never> {
  name: string;
  schedule?: string;
  run(payload: unknown, dependencies: Dependencies, helpers: JobHelpers): Promise<void>;
  /** The job becomes runnable when `transaction` commits. */
  enqueue(transaction: QueryRunner, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(declaration: JobDeclaration<Payload>): Job<Payload> {
  const { name, schedule, maxAttempts = DEFAULT_MAX_ATTEMPTS } = declaration;
  return {
    name,
    schedule,
    run: (payload, dependencies, helpers) =>
      declaration.run(declaration.payload.parse(payload), dependencies, helpers),
    async enqueue(transaction, payload) {
      await transaction.execute(
        sql`SELECT enqueue_job(${name}, ${JSON.stringify(payload)}, ${maxAttempts})`,
      );
    },
  };
}
