import { expect, test } from 'vitest';
import {
  createChannel,
  createTeamWithChannel,
  getChannel,
  postMessage,
} from '../../factories/chat.ts';
import { createProject } from '../../factories/projects.ts';
import { addMember, createWorkspace, getBody } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

test('a new workspace has a company news channel', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/channels');

  expect(response.body.items).toMatchObject([{ kind: 'news', name: 'Company news' }]);
});

test('a new project has a channel', async () => {
  const manager = await createWorkspace();

  const project = await createProject(manager);

  const response = await manager.get(`/channels?projectId=${project.id}`);
  expect(response.body.items).toMatchObject([{ id: project.id, name: project.name }]);
});

test('renaming a project renames its channel', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);

  await manager.patch(`/projects/${project.id}`, { name: 'Loyalty rollout' });

  expect((await getChannel(manager, project)).name).toBe('Loyalty rollout');
});

test('deleting a project deletes its channel', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  await postMessage(manager, project);

  await manager.delete(`/projects/${project.id}`);

  expect((await manager.get(`/channels/${project.id}`)).status).toBe(404);
});

test("a project's channel cannot be deleted by itself", async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);

  const response = await manager.delete(`/channels/${project.id}`);

  expect(response.body.code).toBe('record_locked');
});

test('pages list company news first, then channels by their latest post', async () => {
  const { manager, channel } = await createTeamWithChannel();
  setClock('2027-01-11T11:00:00Z');
  await createChannel(manager, { name: 'Sales' });
  setClock('2027-01-11T12:00:00Z');
  await postMessage(manager, channel);

  const firstPage = await getBody(manager.get('/channels?limit=1'));
  const secondPage = await getBody(manager.get(`/channels?cursor=${firstPage.nextCursor}`));

  const names = [...firstPage.items, ...secondPage.items].map(item => item.name);
  expect(names).toEqual(['Company news', 'Design', 'Sales']);
});

test("a new project's channel is listed last until its first post", async () => {
  const { manager } = await createTeamWithChannel();
  setClock('2027-01-11T11:00:00Z');
  const project = await createProject(manager);

  const response = await manager.get('/channels');

  expect(response.body.items.at(-1).id).toBe(project.id);
});

test('a member renames a channel that they created', async () => {
  const { colleague } = await createTeamWithChannel();
  const channel = await createChannel(colleague);

  const response = await colleague.patch(`/channels/${channel.id}`, { name: 'Research' });

  expect(response.body.name).toBe('Research');
});

test("a member cannot delete another member's channel", async () => {
  const { colleague, channel } = await createTeamWithChannel();

  const response = await colleague.delete(`/channels/${channel.id}`);

  expect(response.status).toBe(403);
});

test('a message is unread for everyone but its author', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();

  await postMessage(manager, channel);

  expect((await getChannel(colleague, channel)).unreadCount).toBe(1);
  expect((await getChannel(manager, channel)).unreadCount).toBe(0);
});

test('reading up to a message leaves later ones unread', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const firstMessage = await postMessage(manager, channel);
  const secondMessage = await postMessage(manager, channel);

  const response = await colleague.post(`/channels/${channel.id}/read`, {
    messageId: firstMessage.id,
  });

  expect(response.body).toMatchObject({ unreadCount: 1, firstUnreadMessageId: secondMessage.id });
});

test('a late read of an earlier message does not make later ones unread', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  const firstMessage = await postMessage(manager, channel);
  const secondMessage = await postMessage(manager, channel);
  await colleague.post(`/channels/${channel.id}/read`, { messageId: secondMessage.id });

  await colleague.post(`/channels/${channel.id}/read`, { messageId: firstMessage.id });

  expect((await getChannel(colleague, channel)).unreadCount).toBe(0);
});

test('messages from before a member joined are not unread', async () => {
  const { manager, channel } = await createTeamWithChannel();
  await postMessage(manager, channel);
  setClock('2027-01-12T10:00:00Z');

  const newMember = await addMember(manager, 'sales');

  expect((await getChannel(newMember, channel)).unreadCount).toBe(0);
});

test('the unread total leaves out a muted channel', async () => {
  const { manager, colleague, channel } = await createTeamWithChannel();
  await postMessage(manager, channel);
  await postMessage(manager, await createChannel(manager));

  await colleague.post(`/channels/${channel.id}/mute`);

  expect((await colleague.get('/chat-summary')).body.unreadCount).toBe(1);
});
