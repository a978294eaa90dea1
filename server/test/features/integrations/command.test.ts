import { expect, test } from 'vitest';
import { runIntegrationCommand } from '../../../src/features/integrations/command.ts';
import { addMember, createClient, createWorkspace, getBody } from '../../support/clients.ts';
import { dependencies } from '../../support/testServer.ts';
import { startWebhookReceiver } from '../../support/webhookReceiver.ts';

function runCommand(client, ...args) {
  return runIntegrationCommand(dependencies, ['--manager', client.member.email, ...args]);
}

test('connect sets the destination and the event filter and switches the app on', async () => {
  const manager = await createWorkspace();
  const { url } = await startWebhookReceiver();

  await runCommand(manager, 'connect', 'slack', '--url', url, '--events', 'deal.won,invoice.paid');

  expect((await getBody(manager.get('/integrations?enabled=true'))).items).toMatchObject([
    { name: 'Slack', isConnected: true, eventTypes: ['deal.won', 'invoice.paid'] },
  ]);
});

test('create-key returns a token that authenticates', async () => {
  const manager = await createWorkspace();

  const { token } = await runCommand(manager, 'create-key', 'Zapier', '--role', 'finance');

  expect((await createClient({ token }).get('/invoices')).status).toBe(200);
});

test('the address of a member who is not a manager is refused', async () => {
  const salesperson = await addMember(await createWorkspace(), 'sales');

  await expect(runCommand(salesperson, 'list')).rejects.toThrow('Active manager');
});

test('an unknown subcommand fails with the usage', async () => {
  await expect(runCommand(await createWorkspace(), 'unknown')).rejects.toThrow('Usage:');
});
