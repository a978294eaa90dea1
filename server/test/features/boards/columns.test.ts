import { expect, test } from 'vitest';
import { MAX_BOARD_COLUMN_COUNT } from '../../../src/domain/boards.ts';
import { createBoard } from '../../factories/boards.ts';
import { createProject, listBoardColumns } from '../../factories/projects.ts';
import { getBody, getErrorFields } from '../../support/clients.ts';

async function listColumnNames(client, project) {
  return (await listBoardColumns(client, project.id)).map(column => column.name);
}

test('a new column goes last, also after a deletion', async () => {
  const { manager, project, columns } = await createBoard();
  await getBody(manager.delete(`/board-columns/${columns[1].id}`));

  await manager.post('/board-columns', { projectId: project.id, name: 'Live' });

  expect(await listColumnNames(manager, project)).toEqual(['To do', 'Review', 'Done', 'Live']);
});

test('a changed order moves the column to that index', async () => {
  const { manager, project, columns } = await createBoard();

  await manager.patch(`/board-columns/${columns[0].id}`, { order: 2 });

  expect(await listColumnNames(manager, project)).toEqual([
    'In progress',
    'Review',
    'To do',
    'Done',
  ]);
});

test("a renamed column shows in its task's columnName", async () => {
  const { manager, task } = await createBoard();

  await manager.patch(`/board-columns/${task.columnId}`, { name: 'Backlog' });

  expect((await manager.get(`/tasks/${task.id}`)).body.columnName).toBe('Backlog');
});

test("setting marksDone completes the column's tasks", async () => {
  const { manager, task } = await createBoard();

  await manager.patch(`/board-columns/${task.columnId}`, { marksDone: true });

  expect((await manager.get(`/tasks/${task.id}`)).body.done).toBe(true);
});

test('deleting a column with tasks requires moveToColumnId', async () => {
  const { manager, task } = await createBoard();

  const response = await manager.delete(`/board-columns/${task.columnId}`);

  expect(response.status).toBe(409);
  expect(getErrorFields(response)).toEqual(['moveToColumnId']);
});

test('tasks of a deleted column take the column and done state of the target', async () => {
  const { manager, task, columns } = await createBoard();

  await manager.delete(`/board-columns/${task.columnId}?moveToColumnId=${columns[3].id}`);

  const response = await manager.get(`/tasks/${task.id}`);
  expect(response.body).toMatchObject({ columnName: 'Done', done: true });
});

test("tasks cannot move to another project's column", async () => {
  const { manager, task } = await createBoard();
  const [otherColumn] = await listBoardColumns(manager, (await createProject(manager)).id);

  const response = await manager.delete(
    `/board-columns/${task.columnId}?moveToColumnId=${otherColumn.id}`,
  );

  expect(response.status).toBe(404);
});

test('the only column cannot be deleted', async () => {
  const { manager, task, columns } = await createBoard();
  await getBody(manager.delete(`/tasks/${task.id}`));
  await Promise.all(
    columns.slice(1).map(({ id }) => getBody(manager.delete(`/board-columns/${id}`))),
  );

  const response = await manager.delete(`/board-columns/${columns[0].id}`);

  expect(response.body.code).toBe('record_in_use');
});

test('a column past the limit is refused with the limit', async () => {
  const { manager, project, columns } = await createBoard();
  const addColumn = () => manager.post('/board-columns', { projectId: project.id, name: 'Extra' });
  await Promise.all(Array.from({ length: MAX_BOARD_COLUMN_COUNT - columns.length }, addColumn));

  const response = await addColumn();

  expect(response.body.detail).toContain(`at most ${MAX_BOARD_COLUMN_COUNT} columns`);
});
