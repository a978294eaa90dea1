import { getBody } from '../support/clients.ts';

export function uploadFile(client, { name = 'notes.txt', content = 'text', contentType } = {}) {
  return getBody(
    client.post('/files').attach('file', Buffer.from(content), { filename: name, contentType }),
  );
}
