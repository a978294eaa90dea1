import {
  getSystemActor,
  runReadTransaction,
  runWriteTransaction,
  type Actor,
  type Transaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, requireRow } from '../../errors.ts';
import type { RateLimit } from '../../http/rateLimiter.ts';
import { hashToken } from '../../secrets.ts';
import { createNotifications } from '../notifications/queries.ts';
import type { NewNotification } from '../notifications/schemas.ts';
import { insertTaskComment } from '../tasks/commentQueries.ts';
import { createTask, moveTask } from '../tasks/service.ts';
import {
  getSharedCard,
  isDuplicateCard,
  isDuplicateComment,
  listFollowerIds,
} from './cardQueries.ts';
import { findBoardAccess, findLinkByToken } from './linkQueries.ts';
import type { BoardAccess, CardForm } from './schemas.ts';

/** Per link, so that one contact cannot block another. */
export const BOARD_WRITE_LIMIT: RateLimit = {
  name: 'board_write',
  maxCount: 30,
  windowSeconds: 60,
};

type BoardCallback<Result> = (transaction: Transaction, access: BoardAccess) => Promise<Result>;

async function resolveToken(
  dependencies: Dependencies,
  token: string,
): Promise<{ actor: Actor; linkId: string }> {
  const link = await findLinkByToken(dependencies.pool, hashToken(token));
  if (!link) {
    throw new ApiError('not_found', 'No board link has this token.');
  }
  return { actor: await getSystemActor(dependencies, link.workspaceId), linkId: link.linkId };
}

async function getBoardAccess(transaction: Transaction, linkId: string): Promise<BoardAccess> {
  return requireRow(await findBoardAccess(transaction, linkId), 'Board link', linkId);
}

export async function readLinkedBoard<Result>(
  dependencies: Dependencies,
  token: string,
  callback: BoardCallback<Result>,
): Promise<Result> {
  const { actor, linkId } = await resolveToken(dependencies, token);
  return runReadTransaction(dependencies, actor, async transaction =>
    callback(transaction, await getBoardAccess(transaction, linkId)),
  );
}

export async function writeLinkedBoard<Result>(
  dependencies: Dependencies,
  token: string,
  callback: BoardCallback<Result>,
): Promise<Result> {
  const { actor, linkId } = await resolveToken(dependencies, token);
  await dependencies.rateLimiter.consume(BOARD_WRITE_LIMIT, linkId);
  return runWriteTransaction(dependencies, actor, async transaction =>
    callback(transaction, await getBoardAccess(transaction, linkId)),
  );
}

async function notifyFollowers(
  transaction: Transaction,
  access: BoardAccess,
  notification: Omit<NewNotification, 'targetType'>,
): Promise<void> {
  const memberIds = await listFollowerIds(transaction, access, notification.targetId);
  await createNotifications(transaction, memberIds, { ...notification, targetType: 'task' });
}

export async function addCustomerCard(
  transaction: Transaction,
  access: BoardAccess,
  form: CardForm,
): Promise<void> {
  if (await isDuplicateCard(transaction, access, form)) {
    return;
  }
  const task = await createTask(transaction, {
    ...form,
    projectId: access.projectId,
    shared: true,
  });
  await notifyFollowers(transaction, access, {
    kind: 'customerComment',
    title: `${access.contactName} added a card to ${access.projectName}`,
    body: task.title,
    targetId: task.id,
  });
}

export async function addCustomerComment(
  transaction: Transaction,
  access: BoardAccess,
  { taskId, body }: { taskId: string; body: string },
): Promise<void> {
  const card = await getSharedCard(transaction, access, taskId);
  if (await isDuplicateComment(transaction, access, { taskId, body })) {
    return;
  }
  await insertTaskComment(transaction, { taskId, body, customerName: access.contactName });
  await notifyFollowers(transaction, access, {
    kind: 'customerComment',
    title: `${access.contactName} commented on ${card.title}`,
    body,
    targetId: taskId,
  });
}

export async function moveCustomerCard(
  transaction: Transaction,
  access: BoardAccess,
  { taskId, columnId }: { taskId: string; columnId: string },
): Promise<void> {
  const card = await getSharedCard(transaction, access, taskId);
  if (card.columnId === columnId) {
    return;
  }
  const task = await moveTask(transaction, taskId, { columnId });
  await notifyFollowers(transaction, access, {
    kind: 'customerComment',
    title: `${access.contactName} moved ${card.title} to ${task.columnName}`,
    body: access.projectName,
    targetId: taskId,
  });
}
