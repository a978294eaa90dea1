import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

/** The URL of database `name` on the PostgreSQL server of DATABASE_URL. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name and returns that name. */
export async function createDatabase(templateName = 'template0'): Promise<string> {
  const name = `millrace_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return name;
}

export function dropDatabase(name: string): Promise<void> {
  return runAdminStatement(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
