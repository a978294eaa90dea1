import { addMember, createWorkspace, getBody } from '../support/clients.ts';

export function createChannel(client, fields = {}) {
  return getBody(client.post('/channels', { name: 'Design', ...fields }));
}

export function getChannel(client, channel) {
  return getBody(client.get(`/channels/${channel.id}`));
}

export function postMessage(client, channel, fields = {}) {
  return getBody(client.post(`/channels/${channel.id}/messages`, { body: 'Hello', ...fields }));
}

export function getMessagePath(message) {
  return `/channels/${message.channelId}/messages/${message.id}`;
}

/** A workspace with a manager, a project member named Noor Haddad and a topic channel. */
export async function createTeamWithChannel() {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member', 'Noor Haddad');
  return { manager, colleague, channel: await createChannel(manager) };
}
