import { expect, test } from 'vitest';
import { createBoard, createTaskComment } from '../factories/boards.ts';
import { uploadFile } from '../factories/files.ts';
import { listNotifications } from '../factories/notifications.ts';
import { addMember, getBody } from '../support/clients.ts';

async function createTeamBoard() {
  const board = await createBoard();
  return { ...board, colleague: await addMember(board.manager, 'member') };
}

test('a new task is not shared', async () => {
  const { task } = await createBoard();

  expect(task.shared).toBe(false);
});

test('an assignment notifies the assignee once, whatever is edited later', async () => {
  const { manager, colleague, task } = await createTeamBoard();

  await manager.patch(`/tasks/${task.id}`, { assigneeId: colleague.member.id });
  await manager.patch(`/tasks/${task.id}`, { title: 'Sketches' });

  expect(await listNotifications(colleague)).toMatchObject([
    { kind: 'assignment', title: 'Maria Manager assigned you Wireframes', targetId: task.id },
  ]);
});

test('comments are paged newest first', async () => {
  const { manager, task } = await createBoard();
  await createTaskComment(manager, task.id, 'First');
  await createTaskComment(manager, task.id, 'Second');
  const firstPage = await getBody(manager.get(`/tasks/${task.id}/comments?limit=1`));

  const response = await manager.get(`/tasks/${task.id}/comments?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...response.body.items]).toMatchObject([
    { body: 'Second' },
    { body: 'First' },
  ]);
});

test('an author edits their comment', async () => {
  const { manager, task } = await createBoard();
  const comment = await createTaskComment(manager, task.id);

  await manager.patch(`/task-comments/${comment.id}`, { body: 'Corrected' });

  expect((await manager.get(`/tasks/${task.id}/comments`)).body.items[0].body).toBe('Corrected');
});

test("a manager cannot edit a colleague's comment", async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const comment = await createTaskComment(colleague, task.id);

  const response = await manager.patch(`/task-comments/${comment.id}`, { body: 'Changed' });

  expect(response.status).toBe(403);
});

test("a manager deletes a colleague's comment", async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const comment = await createTaskComment(colleague, task.id);

  await manager.delete(`/task-comments/${comment.id}`);

  expect((await manager.get(`/tasks/${task.id}`)).body.commentCount).toBe(0);
});

test("a member cannot delete someone else's comment", async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const comment = await createTaskComment(manager, task.id);

  const response = await colleague.delete(`/task-comments/${comment.id}`);

  expect(response.status).toBe(403);
});

test('a colleague downloads an attached file', async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const file = await uploadFile(manager, { content: 'brief' });

  await manager.post(`/tasks/${task.id}/files`, { fileId: file.id });

  const response = await colleague.get(`/files/${file.id}`).responseType('blob');
  expect(response.body.toString()).toBe('brief');
});

test('a removed file is no longer readable by colleagues', async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const file = await uploadFile(manager);
  const taskFile = await getBody(manager.post(`/tasks/${task.id}/files`, { fileId: file.id }));

  await manager.delete(`/task-files/${taskFile.id}`);

  expect((await colleague.get(`/files/${file.id}`)).status).toBe(404);
});

test("someone else's upload cannot be attached", async () => {
  const { manager, colleague, task } = await createTeamBoard();
  const file = await uploadFile(manager);

  const response = await colleague.post(`/tasks/${task.id}/files`, { fileId: file.id });

  expect(response.status).toBe(404);
});
