import { expect, test } from 'vitest';
import { createProject, createTask, listBoardColumns } from '../factories/projects.ts';
import { createTimeEntry } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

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

test('a card dropped before the first one becomes the first', async () => {
  const { manager, tasks } = await createBoard(['A', 'B']);
  const [cardA, { id, columnId }] = tasks;

  await manager.post(`/tasks/${id}/move`, { columnId, beforeId: cardA.id });

  expect(await listTitles(manager, `columnId=${columnId}`)).toEqual(['B', 'A']);
});

test('a card dropped before a deleted card goes last', async () => {
  const { manager, tasks } = await createBoard(['A', 'B', 'C']);
  const [{ id, columnId }, cardB] = tasks;
  await manager.delete(`/tasks/${cardB.id}`);

  await manager.post(`/tasks/${id}/move`, { columnId, beforeId: cardB.id });

  expect(await listTitles(manager, `columnId=${columnId}`)).toEqual(['C', 'A']);
});

test('the order stays exact after 60 drops into the same gap', async () => {
  const { manager, tasks } = await createBoard(['A', 'B', 'C']);
  const [{ columnId }, cardB, cardC] = tasks;

  for (let roundIndex = 0; roundIndex < 30; roundIndex++) {
    await manager.post(`/tasks/${cardC.id}/move`, { columnId, beforeId: cardB.id });
    await manager.post(`/tasks/${cardB.id}/move`, { columnId, beforeId: cardC.id });
  }

  const { items } = await getBody(manager.get(`/tasks?columnId=${columnId}`));
  expect(items.map(task => task.title)).toEqual(['A', 'B', 'C']);
  expect(new Set(items.map(task => task.order)).size).toBe(3);
});

test('moving a card to the Done column marks it done', async () => {
  const { manager, tasks, columns } = await createBoard(['A']);

  const response = await manager.post(`/tasks/${tasks[0].id}/move`, { columnId: columns[3].id });

  expect(response.body.done).toBe(true);
});

test('moving a card out of the Done column reopens it', async () => {
  const { manager, project, columns } = await createBoard([]);
  const task = await createTask(manager, { projectId: project.id, done: true });

  const response = await manager.post(`/tasks/${task.id}/move`, { columnId: columns[1].id });

  expect(response.body).toMatchObject({ done: false, columnName: 'In progress' });
});

test('marking a task done moves it to the Done column', async () => {
  const { manager, tasks } = await createBoard(['A']);

  const response = await manager.patch(`/tasks/${tasks[0].id}`, { done: true });

  expect(response.body.columnName).toBe('Done');
});

test("a card cannot move to another project's column", async () => {
  const { manager, tasks } = await createBoard(['A']);
  const { columnId } = await createTask(manager);

  const response = await manager.post(`/tasks/${tasks[0].id}/move`, { columnId });

  expect(response.status).toBe(404);
  expect(getErrorFields(response)).toEqual(['columnId']);
});

test('pages list tasks by end date, undated ones last', async () => {
  const { manager, project } = await createBoard(['Undated']);
  await createTask(manager, { projectId: project.id, title: 'March', end: '2027-03-01' });
  await createTask(manager, { projectId: project.id, title: 'February', end: '2027-02-01' });
  const { nextCursor } = await getBody(manager.get('/tasks?limit=1'));

  const titles = await listTitles(manager, `cursor=${nextCursor}`);

  expect(titles).toEqual(['March', 'Undated']);
});

test("the list filters an assignee's open tasks", async () => {
  const { manager, project } = await createBoard(['Unassigned']);
  const fields = { projectId: project.id, assigneeId: manager.member.id };
  await createTask(manager, { ...fields, title: 'Open' });
  await createTask(manager, { ...fields, title: 'Finished', done: true });

  const titles = await listTitles(manager, `assigneeId=${manager.member.id}&done=false`);

  expect(titles).toEqual(['Open']);
});

test('a start after the stored end is refused', async () => {
  const manager = await createWorkspace();
  const task = await createTask(manager, { end: '2027-02-01' });

  const response = await manager.patch(`/tasks/${task.id}`, { start: '2027-02-02' });

  expect(getErrorFields(response)).toEqual(['end']);
});

test('a task reports only its own tracked minutes', async () => {
  const { manager, project, tasks } = await createBoard(['A']);
  await createTimeEntry(manager, { projectId: project.id, taskId: tasks[0].id, minutes: 45 });
  await createTimeEntry(manager, { projectId: project.id, minutes: 30 });

  const response = await manager.get(`/tasks/${tasks[0].id}`);

  expect(response.body.trackedMinutes).toBe(45);
});

test('deleting a task keeps its time on the project', async () => {
  const { manager, project, tasks } = await createBoard(['A']);
  await createTimeEntry(manager, { projectId: project.id, taskId: tasks[0].id, minutes: 45 });

  await manager.delete(`/tasks/${tasks[0].id}`);

  const response = await manager.get(`/projects/${project.id}`);
  expect(response.body).toMatchObject({ taskCount: 0, trackedMinutes: 45 });
});

test("a task cannot be created in another workspace's project", async () => {
  const { project } = await createBoard([]);
  const outsider = await createWorkspace();

  const response = await outsider.post('/tasks', { projectId: project.id, title: 'A' });

  expect(response.status).toBe(404);
  expect(getErrorFields(response)).toEqual(['projectId']);
});

test("a task cannot be assigned to another workspace's member", async () => {
  const { manager, tasks } = await createBoard(['A']);
  const outsider = await createWorkspace();

  const response = await manager.patch(`/tasks/${tasks[0].id}`, { assigneeId: outsider.member.id });

  expect(getErrorFields(response)).toEqual(['assigneeId']);
});

test("another workspace's task answers 404 on every route", async () => {
  const { tasks } = await createBoard(['A']);
  const outsider = await createWorkspace();
  const path = `/tasks/${tasks[0].id}`;

  const responses = await Promise.all([
    outsider.get(path),
    outsider.patch(path, { title: 'B' }),
    outsider.post(`${path}/move`, { columnId: tasks[0].columnId }),
    outsider.delete(path),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
});
