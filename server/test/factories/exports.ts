import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { dependencies } from '../support/testServer.ts';

/** One object per row, keyed by the header. */
export function parseCsv(text) {
  return parse(text, { columns: true, bom: true });
}

export async function getCsvRows(client, path) {
  const response = await client.get(path).expect(200);
  return parseCsv(response.text);
}

/** The text of each file of the archive, by path. */
export async function getZipFiles(client, path) {
  const response = await client
    .get(path)
    .buffer()
    .parse((stream, callback) => buffer(stream).then(body => callback(null, body), callback))
    .expect(200);
  const files = Object.entries(unzipSync(response.body));
  return Object.fromEntries(files.map(([filePath, bytes]) => [filePath, strFromU8(bytes)]));
}

export async function insertAccounts({ workspace }, accountCount) {
  await dependencies.pool.query(
    `INSERT INTO accounts (workspace_id, id, name, currency, created_at)
     SELECT $1, gen_random_uuid(), 'Account ' || index, 'EUR', now()
     FROM generate_series(1, $2) AS index`,
    [workspace.id, accountCount],
  );
}
