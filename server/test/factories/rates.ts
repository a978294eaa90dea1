import { getBody } from '../support/clients.ts';

export function createExchangeRate(client, fields = {}) {
  return getBody(
    client.post('/exchange-rates', {
      currency: 'USD',
      date: '2027-01-11',
      rateToBase: '0.90',
      ...fields,
    }),
  );
}
