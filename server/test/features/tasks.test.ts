import { expect, test } from 'vitest';
import { createProject, createTask, listBoardColumns } from '../factories/projects.ts';
import { addMember, createWorkspace, getBody } from '../support/clients.ts';

async function createBoard(titles) {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const tasks = [];
  for (const title of titles) {
    tasks.push(await createTask(manager, { projectId: project.id, title }));
  }
  return { manager, project, tasks, columns: await listBoardColumns(manager, project.id) };
}

async function listTitles(client, query) {
  const { items } = await getBody(client.get(`/tasks?${query}`));
  return items.map(task => task.title);
}

test('a new task starts open in the first column', async () => {
  const { manager, project } = await createBoard([]);
  const member = await addMember(manager, 'member');

  const response = await member.post('/tasks', { projectId: project.id, title: 'Wireframes' });

  expect(response.body).toMatchObject({ columnName: 'To do', done: false, trackedMinutes: 0 });
});

test('a card dropped between two others has that order on a second device', async () => {
  const { manager, tasks } = await createBoard(['A', 'B', 'C']);
  const [{ columnId }, cardB, cardC] = tasks;
  const member = await addMember(manager, 'member');

  await manager.post(`/tasks/${cardC.id}/move`, { columnId, beforeId: cardB.id });

  expect(await listTitles(member, `columnId=${columnId}`)).toEqual(['A', 'C', 'B']);
});
