import { getBody } from '../support/clients.ts';

export function createAccount(client, fields = {}) {
  return getBody(client.post('/accounts', { name: 'Halden Foods', ...fields }));
}

export async function createContact(client, fields = {}) {
  const accountId = fields.accountId ?? (await createAccount(client)).id;
  return getBody(client.post('/contacts', { name: 'Ingrid Halden', accountId, ...fields }));
}
