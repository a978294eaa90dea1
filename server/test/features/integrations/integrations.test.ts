import { expect, test } from 'vitest';
import {
  createConnectedWorkspace,
  createIntegration,
  getCredentials,
  updateIntegration,
} from '../../factories/integrations.ts';
import { createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';

test('a new workspace lists more than 50 apps, all off', async () => {
  const manager = await createWorkspace();

  const { items } = await getBody(manager.get('/integrations'));

  expect(items.length).toBeGreaterThan(50);
  expect(items.filter(integration => integration.enabled)).toEqual([]);
});

test('the list filters by category and search text', async () => {
  const manager = await createWorkspace();

  const { items } = await getBody(manager.get('/integrations?category=chat&search=google'));

  expect(items.map(integration => integration.name)).toEqual(['Google Chat']);
});

test('an integration without a destination can be switched on', async () => {
  const manager = await createWorkspace();
  const integration = await createIntegration(manager);

  const updated = await updateIntegration(manager, integration, { enabled: true });

  expect(updated).toMatchObject({ enabled: true, isConnected: false, lastSync: null });
});

test('switching an integration off keeps its destination', async () => {
  const { manager, integration, receiver } = await createConnectedWorkspace();

  await updateIntegration(manager, integration, { enabled: false });

  expect((await getCredentials(manager, integration)).destinationUrl).toBe(receiver.url);
});

test('the synced row contains neither the destination nor the signing secret', async () => {
  const { manager, receiver } = await createConnectedWorkspace();

  const { text } = await manager.get('/sync').query({ since: manager.syncCursor });

  expect(text).toContain('Zapier');
  expect(text).not.toContain(receiver.url);
  expect(text).not.toContain('whsec_');
});

test.each([
  ['destinationUrl', { destinationUrl: 'not a URL' }],
  ['destinationUrl', { destinationUrl: 'mailto:sales@firm.example' }],
  ['eventTypes.0', { eventTypes: ['deal.unknown'] }],
])('an invalid %s is refused by name', async (field, changes) => {
  const manager = await createWorkspace();
  const integration = await createIntegration(manager);

  const response = await manager.patch(`/integrations/${integration.id}`, changes);

  expect(getErrorFields(response)).toEqual([field]);
});

test('a custom integration cannot repeat the name of a catalog app', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/integrations', { name: 'slack' });

  expect(response.body.code).toBe('already_exists');
});

test('a catalog app cannot be deleted', async () => {
  const { manager, integration } = await createConnectedWorkspace();

  const response = await manager.delete(`/integrations/${integration.id}`);

  expect(response.body.code).toBe('record_locked');
});

test('rotating replaces the signing secret', async () => {
  const { manager, integration } = await createConnectedWorkspace();
  const { signingSecret } = await getCredentials(manager, integration);

  await manager.post(`/integrations/${integration.id}/rotate-secret`);

  expect((await getCredentials(manager, integration)).signingSecret).not.toBe(signingSecret);
});

test('a test event for an unconnected integration is refused', async () => {
  const manager = await createWorkspace();
  const integration = await createIntegration(manager, { enabled: true });

  const response = await manager.post(`/integrations/${integration.id}/test`);

  expect(response.body.code).toBe('invalid_status');
});
