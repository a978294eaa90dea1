import { createWorkspace, generateEmail, getBody } from '../support/clients.ts';
import { createContact } from './accounts.ts';
import { createProject, createTask, listBoardColumns } from './projects.ts';

/** A project with the default columns and one task, in a new workspace. */
export async function createBoard(taskFields = {}) {
  const manager = await createWorkspace();
  const project = await createProject(manager, { billRate: '87' });
  const task = await createTask(manager, { projectId: project.id, ...taskFields });
  return { manager, project, task, columns: await listBoardColumns(manager, project.id) };
}

export async function createBoardLink(client, project, contactFields = {}) {
  const contact = await createContact(client, {
    accountId: project.accountId,
    email: generateEmail(),
    ...contactFields,
  });
  return getBody(client.post('/board-links', { projectId: project.id, contactId: contact.id }));
}

/** A board with one shared task, and the paths of the customer's pages. */
export async function createLinkedBoard(taskFields = {}) {
  const board = await createBoard({ shared: true, ...taskFields });
  const link = await createBoardLink(board.manager, board.project);
  const { url } = await getBody(board.manager.post(`/board-links/${link.id}/url`));
  const boardPath = new URL(url).pathname;
  return { ...board, link, boardPath, cardPath: `${boardPath}/cards/${board.task.id}` };
}

export function createTaskComment(client, taskId, body = 'Looks good') {
  return getBody(client.post(`/tasks/${taskId}/comments`, { body }));
}
