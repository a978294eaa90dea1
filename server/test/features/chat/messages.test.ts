import { expect, test } from 'vitest';
import {
  createTeamWithChannel,
  getChannel,
  getMessagePath,
  postMessage,
} from '../../factories/chat.ts';
import { uploadFile } from '../../factories/files.ts';
import { listNotifications } from '../../factories/notifications.ts';
import { getBody, getErrorFields } from '../../support/clients.ts';
import { START_TIME } from '../../support/testServer.ts';

test('another member reads a message with its markup unchanged', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();

  await postMessage(manager, channel, { body: '<b>Launch</b> & more' });

  const response = await colleague.get(`/channels/${channel.id}/messages`);
  expect(response.body.items).toMatchObject([
    { body: '<b>Launch</b> & more', authorName: 'Maria Manager', sentAt: START_TIME },
  ]);
});

test('a message without text or a file is refused', async () => {
  const { manager, channel } = await createTeamWithChannel();

  const response = await manager.post(`/channels/${channel.id}/messages`, { body: '  ' });

  expect(getErrorFields(response)).toEqual(['body']);
});

test('a new message does not shift the page of older messages', async () => {
  const { manager, channel } = await createTeamWithChannel();
  await postMessage(manager, channel, { body: 'First' });
  await postMessage(manager, channel, { body: 'Second' });
  const { nextCursor } = await getBody(manager.get(`/channels/${channel.id}/messages?limit=1`));
  await postMessage(manager, channel, { body: 'Third' });

  const response = await manager.get(`/channels/${channel.id}/messages?cursor=${nextCursor}`);

  expect(response.body.items).toMatchObject([{ body: 'First' }]);
});

test("another member downloads a message's file", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const file = await uploadFile(manager, { content: 'Agenda' });
  const message = await postMessage(manager, channel, { fileId: file.id });

  const response = await colleague.get(message.fileUrl);

  expect(response.body.toString()).toBe('Agenda');
});

test("a channel shows the file's name for a latest message without text", async () => {
  const { manager, channel } = await createTeamWithChannel();
  const file = await uploadFile(manager, { name: 'agenda.txt' });

  await postMessage(manager, channel, { body: '', fileId: file.id });

  expect((await getChannel(manager, channel)).latestMessage.excerpt).toBe('agenda.txt');
});

test("a member cannot attach another member's upload", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const file = await uploadFile(manager);

  const response = await colleague.post(`/channels/${channel.id}/messages`, { fileId: file.id });

  expect(response.status).toBe(404);
});

test("deleting a message ends other members' access to its file", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(manager, channel, { fileId: (await uploadFile(manager)).id });

  await manager.delete(getMessagePath(message));

  expect((await colleague.get(message.fileUrl)).status).toBe(404);
});

test('an edit changes the body and records its time', async () => {
  const { colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(colleague, channel);

  const response = await colleague.patch(getMessagePath(message), { body: 'Hello all' });

  expect(response.body).toMatchObject({ body: 'Hello all', editedAt: START_TIME });
});

test("a manager cannot edit another member's message", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(colleague, channel);

  const response = await manager.patch(getMessagePath(message), { body: 'Changed' });

  expect(response.status).toBe(403);
});

test("a member cannot delete another member's message", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(manager, channel);

  const response = await colleague.delete(getMessagePath(message));

  expect(response.status).toBe(403);
});

test('a mention notifies the member', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();

  await postMessage(manager, channel, { body: 'Thanks, @Noor Haddad!' });

  expect(await listNotifications(colleague)).toMatchObject([
    { kind: 'mention', title: 'Maria Manager mentioned you in Design', targetId: channel.id },
  ]);
});

test('an edit that adds a mention notifies the member', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(manager, channel);

  await manager.patch(getMessagePath(message), { body: 'Hello @Noor Haddad' });

  expect(await listNotifications(colleague)).toHaveLength(1);
});

test('an edit that keeps a mention does not notify again', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const message = await postMessage(manager, channel, { body: 'Helo @Noor Haddad' });

  await manager.patch(getMessagePath(message), { body: 'Hello @Noor Haddad' });

  expect(await listNotifications(colleague)).toHaveLength(1);
});

test("a message appears in another member's change feed", async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();

  const message = await postMessage(manager, channel);

  const response = await colleague.get(`/sync?since=${colleague.syncCursor}`);
  expect(response.body.changedRows.messages).toEqual([message]);
});
