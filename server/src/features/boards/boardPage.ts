import { html, type Html } from '../../documents/html.ts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import type { BoardColumn } from '../projects/schemas.ts';
import {
  renderBackLink,
  renderBoardLayout,
  renderCardDetails,
  renderFormError,
  type RejectedForm,
} from './pageLayout.ts';
import type { BoardAccess, CardForm, SharedCard } from './schemas.ts';

function renderColumn(boardUrl: string, column: BoardColumn, boardCards: SharedCard[]): Html {
  const cards = boardCards.filter(card => card.columnId === column.id);
  return html`<section class="column" aria-label="${column.name}">
    <h2>${column.name} <span class="secondary">${cards.length}</span></h2>
    ${cards.map(
      card =>
        html`<a class="card" href="${boardUrl}/cards/${card.id}">
          <strong>${card.title}</strong>
          ${renderCardDetails(card)}
        </a>`,
    )}
  </section>`;
}

export function renderBoardPage(
  access: BoardAccess,
  boardUrl: string,
  { columns, cards }: { columns: BoardColumn[]; cards: SharedCard[] },
): string {
  const hint =
    cards.length > 0 ? 'Open a card to comment on it or move it.' : 'No cards are shared yet.';
  return renderBoardLayout(
    access,
    'wide',
    html`<div class="toolbar">
        <p class="secondary">${hint}</p>
        <a class="button primary" href="${boardUrl}/new-card">Add a card</a>
      </div>
      <div class="columns">${columns.map(column => renderColumn(boardUrl, column, cards))}</div>`,
  );
}

export function renderNewCardPage(
  access: BoardAccess,
  boardUrl: string,
  form?: RejectedForm<CardForm>,
): string {
  return renderBoardLayout(
    access,
    'single',
    html`${renderBackLink(boardUrl)}
      <form class="card" method="post" action="${boardUrl}/cards">
        <h1>New card</h1>
        ${renderFormError(form?.error)}
        <label>
          What do you need?
          <input name="title" required maxlength="${MAX_NAME_LENGTH}" value="${form?.title}" />
        </label>
        <label>
          Details (optional)
          <textarea name="description" rows="5" maxlength="${MAX_NOTE_LENGTH}">
${form?.description}</textarea>
        </label>
        <button class="button primary">Add card</button>
      </form>`,
  );
}
