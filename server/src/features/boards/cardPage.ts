import type { Transaction } from '../../database/transaction.ts';
import { html, type Html } from '../../documents/html.ts';
import { MAX_NOTE_LENGTH, MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { listBoardColumns } from '../projects/boardColumnQueries.ts';
import type { BoardColumn } from '../projects/schemas.ts';
import { listTaskComments } from '../tasks/commentQueries.ts';
import type { TaskComment } from '../tasks/schemas.ts';
import { getSharedCard } from './cardQueries.ts';
import {
  renderBackLink,
  renderBoardLayout,
  renderCardDetails,
  renderFormError,
  type RejectedForm,
} from './pageLayout.ts';
import type { BoardAccess, SharedCard } from './schemas.ts';

interface CardPageOptions {
  boardUrl: string;
  taskId: string;
  form?: RejectedForm<{ body: string }>;
}

function renderComment({ authorName, body, createdAt }: TaskComment, timeZone: string): Html {
  const timeText = new Date(createdAt).toLocaleString('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  return html`<li class="comment">
    <p><strong>${authorName}</strong> <span class="secondary small">${timeText}</span></p>
    <p class="user-text">${body}</p>
  </li>`;
}

function renderMoveForm(cardUrl: string, card: SharedCard, columns: BoardColumn[]): Html {
  return html`<form class="card" method="post" action="${cardUrl}/move">
    <h2>Move to</h2>
    <div class="choices">
      ${columns.map(({ id, name }) =>
        id === card.columnId
          ? html`<button class="button" aria-current="true" disabled>✓ ${name}</button>`
          : html`<button class="button" name="columnId" value="${id}">${name}</button>`,
      )}
    </div>
  </form>`;
}

export async function buildCardPage(
  transaction: Transaction,
  access: BoardAccess,
  { boardUrl, taskId, form }: CardPageOptions,
): Promise<string> {
  const card = await getSharedCard(transaction, access, taskId);
  const columns = await listBoardColumns(transaction, access.projectId);
  const comments = await listTaskComments(transaction, taskId, { limit: MAX_PAGE_SIZE });
  const cardUrl = `${boardUrl}/cards/${taskId}`;

  return renderBoardLayout(
    access,
    'single',
    html`${renderBackLink(boardUrl)}
      <section class="card">
        <h1>${card.title}</h1>
        ${renderCardDetails(card)}
        ${card.description && html`<p class="user-text">${card.description}</p>`}
      </section>
      ${renderMoveForm(cardUrl, card, columns)}
      <section class="card" id="comments">
        <form method="post" action="${cardUrl}/comments">
          ${renderFormError(form?.error)}
          <label>
            Your comment
            <textarea name="body" rows="3" required maxlength="${MAX_NOTE_LENGTH}">
${form?.body}</textarea>
          </label>
          <button class="button primary">Send comment</button>
        </form>
        <ul aria-label="Comments">
          ${comments.items.map(comment => renderComment(comment, transaction.timeZone))}
        </ul>
        ${
          comments.nextCursor &&
          html`<p class="secondary small">The latest ${MAX_PAGE_SIZE} comments are shown.</p>`
        }
      </section>`,
  );
}
