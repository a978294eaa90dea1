import { getBody } from '../support/clients.ts';

export function createActivity(client, fields = {}) {
  return getBody(
    client.post('/activities', { type: 'call', dueAt: '2027-01-12T09:00:00.000Z', ...fields }),
  );
}
