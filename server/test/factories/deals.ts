import { getBody } from '../support/clients.ts';
import { createAccount } from './accounts.ts';
import { getDefaultPipeline } from './projects.ts';

/** The default sales stages, with probabilities 10, 20, 50 and 80. */
export async function listSalesStages(client) {
  return (await getDefaultPipeline(client, 'sales')).stages;
}

export async function createDeal(client, fields = {}) {
  const accountId = fields.accountId ?? (await createAccount(client)).id;
  const stageId = fields.stageId ?? (await listSalesStages(client))[0].id;
  return getBody(
    client.post('/deals', { title: 'Webshop', value: '1000', ...fields, accountId, stageId }),
  );
}

export async function createWonDeal(client, fields = {}) {
  const deal = await createDeal(client, fields);
  return getBody(client.post(`/deals/${deal.id}/win`));
}

export async function createLostDeal(client, fields = {}) {
  const deal = await createDeal(client, fields);
  return getBody(client.post(`/deals/${deal.id}/lose`, { lostReason: 'Price' }));
}
