import { expect, test } from 'vitest';
import { BOARD_WRITE_LIMIT } from '../../../src/features/boards/customerService.ts';
import { createLinkedBoard, createTaskComment } from '../../factories/boards.ts';
import { getPageText } from '../../factories/documents.ts';
import { listNotifications } from '../../factories/notifications.ts';
import { createTask } from '../../factories/projects.ts';
import { anonymous, getBody } from '../../support/clients.ts';

const MARKUP = '<img src=x>';

function submitForm(path, fields) {
  return anonymous.post(path).type('form').send(fields);
}

async function readPage(path) {
  return getPageText((await anonymous.get(path)).text);
}

test("the board lists only the project's shared cards", async () => {
  const { manager, project, boardPath } = await createLinkedBoard();
  await createTask(manager, { projectId: project.id, title: 'Internal review' });
  await createTask(manager, { title: 'Other project', shared: true });

  const text = await readPage(boardPath);

  expect(text).toContain('To do 1 Wireframes In progress 0 Review 0 Done 0');
});

test('the pages show no planned hours or rate', async () => {
  const { boardPath, cardPath } = await createLinkedBoard({ plannedHours: '913' });

  const text = (await readPage(boardPath)) + (await readPage(cardPath));

  expect(text).not.toMatch(/913|87/);
});

test.each([
  ['an unshared card', project => ({ projectId: project.id })],
  ["another project's shared card", () => ({ shared: true })],
])('%s cannot be read, commented on or moved', async (_name, getTaskFields) => {
  const { manager, project, boardPath } = await createLinkedBoard();
  const task = await createTask(manager, getTaskFields(project));
  const cardPath = `${boardPath}/cards/${task.id}`;

  const responses = await Promise.all([
    anonymous.get(cardPath),
    submitForm(`${cardPath}/comments`, { body: 'Hello' }),
    submitForm(`${cardPath}/move`, { columnId: task.columnId }),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});

test('markup in a title, a description or a comment stays text', async () => {
  const { manager, task, boardPath, cardPath } = await createLinkedBoard({
    title: MARKUP,
    description: MARKUP,
  });
  await createTaskComment(manager, task.id, MARKUP);

  const pages = (await anonymous.get(boardPath)).text + (await anonymous.get(cardPath)).text;

  expect(pages).not.toContain(MARKUP);
  expect(pages.match(/&lt;img src=x&gt;/g)).toHaveLength(4);
});

test("a customer's comment is stored under the contact's name", async () => {
  const { manager, task, cardPath } = await createLinkedBoard();

  await submitForm(`${cardPath}/comments`, { body: 'Approved' });

  const response = await manager.get(`/tasks/${task.id}/comments`);
  expect(response.body.items).toMatchObject([
    { authorId: null, authorName: 'Ingrid Halden', body: 'Approved' },
  ]);
});

test("a customer's comment notifies the member who shared the board", async () => {
  const { manager, task, cardPath } = await createLinkedBoard();

  await submitForm(`${cardPath}/comments`, { body: 'Approved' });

  expect(await listNotifications(manager)).toMatchObject([
    { kind: 'customerComment', title: 'Ingrid Halden commented on Wireframes', targetId: task.id },
  ]);
});

test("a customer's new card is shared and in the first column", async () => {
  const { boardPath } = await createLinkedBoard();

  await submitForm(`${boardPath}/cards`, { title: 'Gift cards' });

  expect(await readPage(boardPath)).toContain('To do 2 Wireframes Gift cards');
});

test('a card with a blank title is refused and its details are kept', async () => {
  const { boardPath } = await createLinkedBoard();

  const response = await submitForm(`${boardPath}/cards`, { title: ' ', description: 'For May' });

  expect(response.status).toBe(400);
  expect(getPageText(response.text)).toContain('For May');
});

test('a card that the customer moves to the done column is done', async () => {
  const { manager, task, columns, cardPath } = await createLinkedBoard();

  await submitForm(`${cardPath}/move`, { columnId: columns[3].id });

  expect((await manager.get(`/tasks/${task.id}`)).body.done).toBe(true);
});

test('a revoked link accepts no comment', async () => {
  const { manager, link, cardPath } = await createLinkedBoard();
  await getBody(manager.delete(`/board-links/${link.id}`));

  const response = await submitForm(`${cardPath}/comments`, { body: 'Hello' });

  expect(response.status).toBe(404);
});

test('a write past the limit of the link answers 429', async () => {
  const { cardPath } = await createLinkedBoard();
  const sendComment = () => submitForm(`${cardPath}/comments`, { body: 'Hello' });
  await Promise.all(Array.from({ length: BOARD_WRITE_LIMIT.maxCount }, sendComment));

  const response = await sendComment();

  expect(response.status).toBe(429);
});

test('a card that is submitted twice at once is added once', async () => {
  const { boardPath } = await createLinkedBoard();
  const sendCard = () => submitForm(`${boardPath}/cards`, { title: 'Gift cards' });

  await Promise.all([sendCard(), sendCard()]);

  expect(await readPage(boardPath)).toContain('To do 2 Wireframes Gift cards In progress');
});

test.each([
  ['Approved', 1],
  ['Thank you', 2],
])('"%s" right after "Approved" leaves %i comments', async (body, expectedCount) => {
  const { manager, task, cardPath } = await createLinkedBoard();
  await submitForm(`${cardPath}/comments`, { body: 'Approved' });

  await submitForm(`${cardPath}/comments`, { body });

  const { items } = await getBody(manager.get(`/tasks/${task.id}/comments`));
  expect(items).toHaveLength(expectedCount);
});
