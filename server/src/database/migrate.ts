import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations, then the pending ones of this project. Returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map(migration => migration.name);
}
