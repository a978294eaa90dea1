import { expect, test } from 'vitest';
import { listNotifications, notifyMember } from '../factories/notifications.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';
import { setClock } from '../support/testServer.ts';

async function getUnreadCount(client) {
  return (await getBody(client.get('/notifications/summary'))).unreadCount;
}

test('the inbox pages from the newest notification', async () => {
  const manager = await createWorkspace();
  const olderNotification = await notifyMember(manager);
  const newerNotification = await notifyMember(manager);

  const firstPage = await getBody(manager.get('/notifications?limit=1'));
  const secondPage = await getBody(manager.get(`/notifications?cursor=${firstPage.nextCursor}`));

  expect([...firstPage.items, ...secondPage.items]).toEqual([newerNotification, olderNotification]);
});

test('marking a notification as read lowers the unread count', async () => {
  const manager = await createWorkspace();
  await notifyMember(manager);
  const notification = await notifyMember(manager);

  await manager.patch(`/notifications/${notification.id}`, { read: true });

  expect(await getUnreadCount(manager)).toBe(1);
});

test("marking all as read leaves other members' notifications unread", async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  await notifyMember(manager);
  await notifyMember(member);

  await manager.post('/notifications/read-all');

  expect([await getUnreadCount(manager), await getUnreadCount(member)]).toEqual([0, 1]);
});

test("a manager's inbox and sync omit another member's notifications", async () => {
  const manager = await createWorkspace();
  await notifyMember(await addMember(manager, 'member'));

  const syncPage = await getBody(manager.get('/sync'));

  expect(syncPage.changedRows.notifications).toBeUndefined();
  expect(await listNotifications(manager)).toEqual([]);
});

test("another member's notification cannot be marked as read", async () => {
  const manager = await createWorkspace();
  const notification = await notifyMember(await addMember(manager, 'member'));

  const response = await manager.patch(`/notifications/${notification.id}`, { read: true });

  expect(response.status).toBe(404);
});

test('a long body is shortened to a preview', async () => {
  const manager = await createWorkspace();

  const notification = await notifyMember(manager, { body: 'x'.repeat(5000) });

  expect(notification.body).toHaveLength(300);
});

test('the inbox is ordered by creation time, not by insertion', async () => {
  const manager = await createWorkspace();
  setClock('2027-01-11T12:00:00Z');
  await notifyMember(manager, { title: 'Noon' });
  setClock('2027-01-11T11:00:00Z');
  await notifyMember(manager, { title: 'Morning' });

  const notifications = await listNotifications(manager);

  expect(notifications.map(({ title }) => title)).toEqual(['Noon', 'Morning']);
});

test('a role change removes the notifications about records that the new role may not read', async () => {
  const manager = await createWorkspace();
  const accountant = await addMember(manager, 'finance');
  for (const targetType of ['quote', 'invoice', 'task']) {
    await notifyMember(accountant, { targetType });
  }

  await getBody(manager.patch(`/members/${accountant.member.id}`, { role: 'member' }));

  expect(await listNotifications(accountant)).toMatchObject([{ targetType: 'task' }]);
});
