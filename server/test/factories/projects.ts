import { getBody } from '../support/clients.ts';
import { createAccount } from './accounts.ts';

export async function createProject(client, fields = {}) {
  const needsAccount = fields.billingType !== 'internal' && !fields.accountId;
  const accountId = needsAccount ? (await createAccount(client)).id : undefined;
  return getBody(client.post('/projects', { name: 'Loyalty pilot', accountId, ...fields }));
}

export async function createTask(client, fields = {}) {
  const projectId = fields.projectId ?? (await createProject(client)).id;
  return getBody(client.post('/tasks', { title: 'Wireframes', ...fields, projectId }));
}

/** The workspace's default pipeline of `kind`. */
export async function getDefaultPipeline(client, kind) {
  const { items } = await getBody(client.get(`/pipelines?kind=${kind}`));
  return items[0];
}

export async function listBoardColumns(client, projectId) {
  const { items } = await getBody(client.get(`/projects/${projectId}/board-columns`));
  return items;
}
