import { migrateDatabase } from '../database/migrate.ts';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  throw new Error('Environment variable DATABASE_URL is not set.');
}

const migrationNames = await migrateDatabase(databaseUrl);
console.log(`Applied ${migrationNames.length} migrations.`, ...migrationNames);
