import type pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Configuration } from './configuration.ts';
import { createPool } from './database/pool.ts';
import { createPdfRenderer, type PdfRenderer } from './documents/pdfRenderer.ts';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createDiskFileStorage, type FileStorage } from './storage/fileStorage.ts';

export interface Dependencies {
  configuration: Configuration;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  mailer: Mailer;
  fileStorage: FileStorage;
  rateLimiter: RateLimiter;
  /** Null when Chromium is not installed. */
  pdfRenderer: PdfRenderer | null;
}

/** `logDestination` defaults to standard output. */
export function createDependencies(
  configuration: Configuration,
  clock: Clock,
  logDestination?: DestinationStream,
): Dependencies {
  const logger = pino(
    {
      level: configuration.LOG_LEVEL,
      // PostgreSQL errors quote row values in these properties.
      redact: { paths: ['err.detail', 'err.where'], remove: true },
    },
    logDestination,
  );
  const pool = createPool(configuration.DATABASE_URL, logger);
  return {
    configuration,
    clock,
    logger,
    pool,
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    fileStorage: createDiskFileStorage(configuration.FILE_STORAGE_DIRECTORY),
    rateLimiter: createRateLimiter(pool),
    pdfRenderer: createPdfRenderer(configuration.CHROMIUM_PATH),
  };
}
