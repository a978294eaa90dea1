import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, test } from 'vitest';
import { createAccount } from '../../factories/accounts.ts';
import {
  createConnectedWorkspace,
  getCredentials,
  getIntegration,
  listDeliveries,
  updateIntegration,
} from '../../factories/integrations.ts';
import { dependencies, runJobs, setClock, START_TIME } from '../../support/testServer.ts';

beforeEach(() => {
  dependencies.configuration.ALLOW_PRIVATE_WEBHOOKS = true;
});

/** A connected workspace after the first delivery attempt of one event. */
async function attemptDelivery(options) {
  const workspace = await createConnectedWorkspace(options);
  const account = await createAccount(workspace.manager, { name: 'Halden Foods' });
  await runJobs();
  const [delivery] = await listDeliveries(workspace.manager, workspace.integration);
  return { ...workspace, account, delivery };
}

test('the retry after a failure delivers a verifiable event with the same id', async () => {
  // The library verifies the timestamp against the system time.
  setClock(new Date().toISOString());
  const { manager, integration, receiver, account } = await attemptDelivery({
    responses: [{ status: 500 }],
  });
  const { signingSecret } = await getCredentials(manager, integration);

  await runJobs();

  const [failedRequest, retryRequest] = receiver.requests;
  expect(retryRequest.headers['webhook-id']).toBe(failedRequest.headers['webhook-id']);
  expect(new Webhook(signingSecret).verify(retryRequest.body, retryRequest.headers)).toMatchObject({
    type: 'account.created',
    data: { id: account.id, name: 'Halden Foods' },
  });
});

test('a successful delivery is logged and sets lastSync', async () => {
  const { manager, integration, delivery } = await attemptDelivery();

  expect(delivery).toMatchObject({ status: 'delivered', attemptCount: 1, responseStatus: 204 });
  expect((await getIntegration(manager, integration)).lastSync).toBe(START_TIME);
});

test('a failed attempt marks the integration as failing and leaves lastSync unset', async () => {
  const { manager, integration } = await attemptDelivery({ responses: [{ status: 500 }] });

  expect(await getIntegration(manager, integration)).toMatchObject({
    isFailing: true,
    lastSync: null,
  });
});

test('an integration that is off receives no new event', async () => {
  const { receiver, delivery } = await attemptDelivery({ enabled: false });

  expect(delivery).toBeUndefined();
  expect(receiver.requests).toEqual([]);
});

test('switching off cancels a pending retry', async () => {
  const { manager, integration, receiver } = await attemptDelivery({
    responses: [{ status: 500 }],
  });

  await updateIntegration(manager, integration, { enabled: false });
  await runJobs();

  expect(receiver.requests).toHaveLength(1);
  expect(await listDeliveries(manager, integration)).toMatchObject([{ status: 'cancelled' }]);
});

test('a 410 response switches the integration off', async () => {
  const { manager, integration, delivery } = await attemptDelivery({
    responses: [{ status: 410 }],
  });

  expect(delivery.status).toBe('failed');
  expect((await getIntegration(manager, integration)).enabled).toBe(false);
});

test('a redirect is a failure and is not followed', async () => {
  const responses = [{ status: 307, headers: { Location: '/moved' } }];

  const { receiver, delivery } = await attemptDelivery({ responses });

  expect(receiver.requests).toHaveLength(1);
  expect(delivery).toMatchObject({ status: 'pending', responseStatus: 307 });
});

test('Retry-After postpones the next attempt', async () => {
  const responses = [{ status: 429, headers: { 'Retry-After': '120' } }];

  const { delivery } = await attemptDelivery({ responses });

  expect(delivery.nextAttemptAt).toBe('2027-01-11T10:02:00.000Z');
});

test('a loopback destination is refused without ALLOW_PRIVATE_WEBHOOKS', async () => {
  dependencies.configuration.ALLOW_PRIVATE_WEBHOOKS = false;

  const { receiver, delivery } = await attemptDelivery();

  expect(receiver.requests).toEqual([]);
  expect(delivery.errorCode).toBe('destination_not_allowed');
});

test('requests to one destination are at least a second apart', async () => {
  const { manager, receiver } = await createConnectedWorkspace();
  await createAccount(manager);
  await createAccount(manager);

  await runJobs();
  await runJobs();

  const [firstRequest, secondRequest] = receiver.requests;
  expect(secondRequest.receivedTime - firstRequest.receivedTime).toBeGreaterThanOrEqual(1000);
});

test('a test event reaches a chat app as text despite the event filter', async () => {
  const { manager, integration, receiver } = await createConnectedWorkspace({
    name: 'Slack',
    eventTypes: ['deal.won'],
  });

  await manager.post(`/integrations/${integration.id}/test`);
  await runJobs();

  expect(JSON.parse(receiver.requests[0].body)).toEqual({ text: 'Test from Millrace: Slack' });
});
