import { expect, test } from 'vitest';
import { features } from '../../src/features.ts';
import { dependencies } from '../support/testServer.ts';

test('every table with workspace data has a row-level security policy', async () => {
  const { rows } = await dependencies.pool.query(`
    SELECT tablename
    FROM pg_tables
    WHERE schemaname = 'public'
      AND NOT (rowsecurity AND tablename IN (SELECT tablename FROM pg_policies))
    ORDER BY tablename`);

  expect(rows.map(row => row.tablename)).toEqual([
    'migrations',
    'rate_limits',
    'worker_heartbeats',
  ]);
});

test('the tracked tables are exactly those with a sync source', async () => {
  const sourceTables = features
    .flatMap(feature => feature.syncSources ?? [])
    .map(source => source.table);

  const { rows } = await dependencies.pool.query(
    `SELECT DISTINCT tgrelid::regclass::text AS name FROM pg_trigger WHERE tgname LIKE 'track\\_%'`,
  );

  expect(rows.map(row => row.name).sort()).toEqual(sourceTables.sort());
});
