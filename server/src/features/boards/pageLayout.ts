import { formatDate } from '../../documents/formatting.ts';
import { html, Html } from '../../documents/html.ts';
import { renderPage } from '../../documents/page.ts';
import type { BoardAccess, SharedCard } from './schemas.ts';

const BOARD_STYLE = new Html(`
  .masthead { padding: 20px 0; color: #FFFFFF;
    background: linear-gradient(135deg, #6F431D, #A5661A); }
  .masthead p { margin: 0; font-size: 13px; }
  .masthead strong { display: block; font-size: 22px; font-weight: 800; line-height: 1.3; }
  .wide, .single { margin: 0 auto; padding: 0 16px; }
  .wide { max-width: 1200px; }
  .single { max-width: 640px; }
  main.wide, main.single { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px;
    padding-top: 16px; padding-bottom: 40px; }
  main p, main h2, main ul { margin: 0; padding: 0; }
  main ul { list-style: none; }
  main h1 { font-size: 20px; }
  main h2 { font-size: 16px; }
  .card, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; }
  .card { padding: 16px; }
  .card h1 { margin: 0; }
  .toolbar { display: flex; gap: 16px; align-items: center; justify-content: space-between; }
  .toolbar .button { flex-shrink: 0; }
  .back { display: flex; align-items: center; min-height: 44px; margin: -8px 0; font-weight: 600;
    text-decoration: none; }
  .columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 12px; }
  .column { padding: 10px; border-radius: 16px; background: #EDE7DC; }
  .column h2 { display: flex; gap: 12px; justify-content: space-between; padding: 2px 6px; }
  .column .card { gap: 4px; margin-top: 8px; padding: 12px 14px; color: inherit;
    text-decoration: none; }
  .column .card:active { background: #F8EEDA; }
  .small { font-size: 13px; font-weight: 400; }
  .user-text { white-space: pre-line; unicode-bidi: plaintext; }
  .choices { display: grid; grid-template-columns: repeat(auto-fit, minmax(130px, 1fr)); gap: 8px; }
  .choices .button { padding: 10px 12px; }
  .choices .button:disabled { border-color: #8A531B; background: #F8EEDA; color: #8A531B;
    cursor: default; }
  .comment { padding: 10px 0; border-top: 1px solid #EAE4D9; }
  label { display: grid; gap: 4px; font-weight: 600; }
  label input, label textarea { font-weight: 400; }
  .error { padding: 10px 14px; border-radius: 13px; background: #FAE6E0; color: #B03A20; }
`);

/** A submitted form that is shown again with `error`. */
export type RejectedForm<Values> = Values & { error: string };

export function renderBoardLayout(
  access: BoardAccess,
  width: 'wide' | 'single',
  content: Html,
): string {
  return renderPage(
    `${access.projectName} · ${access.workspaceName}`,
    html`<header class="masthead">
        <div class="${width}">
          <p>${access.workspaceName} for ${access.contactName}</p>
          <strong>${access.projectName}</strong>
        </div>
      </header>
      <main class="${width}">${content}</main>`,
    BOARD_STYLE,
  );
}

export function renderBackLink(boardUrl: string): Html {
  return html`<a class="back" href="${boardUrl}">← Back to the board</a>`;
}

export function renderFormError(error: string | undefined): Html | false {
  return error !== undefined && html`<p class="error" role="alert">${error}</p>`;
}

export function renderCardDetails({ assigneeName, end, commentCount }: SharedCard): Html | false {
  const commentText = `${commentCount}\u00A0${commentCount === 1 ? 'comment' : 'comments'}`;
  const details = [assigneeName, end && `Due ${formatDate(end)}`, commentCount > 0 && commentText];
  const text = details.filter(Boolean).join(' · ');
  return text !== '' && html`<p class="secondary small">${text}</p>`;
}
