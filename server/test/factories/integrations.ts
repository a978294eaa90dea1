import { randomUUID } from 'node:crypto';
import { createClient, createWorkspace, getBody } from '../support/clients.ts';
import { startWebhookReceiver } from '../support/webhookReceiver.ts';

export function createIntegration(manager, fields = {}) {
  return getBody(manager.post('/integrations', { name: `Receiver ${randomUUID()}`, ...fields }));
}

export function getIntegration(manager, integration) {
  return getBody(manager.get(`/integrations/${integration.id}`));
}

export function updateIntegration(manager, integration, changes) {
  return getBody(manager.patch(`/integrations/${integration.id}`, changes));
}

export function getCredentials(manager, integration) {
  return getBody(manager.get(`/integrations/${integration.id}/credentials`));
}

/** A workspace whose catalog app `name` is enabled and connected to a loopback receiver. */
export async function createConnectedWorkspace({ name = 'Zapier', responses, ...fields } = {}) {
  const manager = await createWorkspace();
  const receiver = await startWebhookReceiver(responses);
  const { items } = await getBody(manager.get('/integrations').query({ search: name }));
  const changes = { enabled: true, destinationUrl: receiver.url, ...fields };
  return { manager, receiver, integration: await updateIntegration(manager, items[0], changes) };
}

export async function listDeliveries(manager, integration) {
  return (await getBody(manager.get(`/integrations/${integration.id}/deliveries`))).items;
}

export function createApiKey(manager, fields = {}) {
  return getBody(manager.post('/api-keys', { name: 'Zapier', role: 'sales', ...fields }));
}

export async function createApiKeyClient(manager, role) {
  const { id, token } = await createApiKey(manager, { role });
  return createClient({ apiKeyId: id, token });
}
