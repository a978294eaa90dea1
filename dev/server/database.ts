import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/millrace_dev';

export const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

async function connectToMaintenanceDatabase(url: string): Promise<pg.Client> {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  const client = new pg.Client(maintenanceUrl.href);
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${maintenanceUrl.host} as "${maintenanceUrl.username}". ` +
        `Start it, or set DATABASE_URL to another address, such as ${DEFAULT_DATABASE_URL}.`,
      { cause: error },
    );
  }
  return client;
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function createDatabaseIfAbsent(url: string): Promise<void> {
  const client = await connectToMaintenanceDatabase(url);
  const name = getDatabaseName(url);
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  await client.end();
}

export async function dropDatabase(url: string): Promise<void> {
  const client = await connectToMaintenanceDatabase(url);
  const identifier = pg.escapeIdentifier(getDatabaseName(url));
  await client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  await client.end();
}
