import { randomUUID } from 'node:crypto';
import { getSystemActor, runWriteTransaction } from '../../src/database/transaction.ts';
import { createNotification } from '../../src/features/notifications/queries.ts';
import { getBody } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';

/** The client's notifications, newest first. */
export async function listNotifications(client) {
  return (await getBody(client.get('/notifications'))).items;
}

/** Notifies the client's member as a job would, and returns the notification. */
export async function notifyMember(client, fields = {}) {
  const actor = await getSystemActor(dependencies, client.workspace.id);
  await runWriteTransaction(dependencies, actor, transaction =>
    createNotification(transaction, client.member.id, {
      kind: 'assignment',
      title: 'Website has used 80% of its budget',
      targetType: 'project',
      targetId: randomUUID(),
      ...fields,
    }),
  );
  return (await listNotifications(client))[0];
}
