import { getBody } from '../support/clients.ts';

/** `content` is a buffer, or the file's lines. Object options are sent as JSON. */
export function sendImport(client, kind, content, options = {}) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  const fields = Object.entries({ kind, ...options }).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return client
    .post('/imports')
    .field(Object.fromEntries(fields))
    .attach('file', bytes, 'data.csv');
}

export function importFile(client, kind, content, options) {
  return getBody(sendImport(client, kind, content, options));
}

export async function listItems(client, path) {
  return (await getBody(client.get(path))).items;
}
