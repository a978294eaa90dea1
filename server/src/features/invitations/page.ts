import { html, Html } from '../../documents/html.ts';
import { renderNoticePage, renderPage } from '../../documents/page.ts';
import { ROLE_LABELS } from '../../domain/roleLabels.ts';
import type { InvitationPreview } from './schemas.ts';

const STYLE = new Html(`
  .primary { display: block; margin: 20px 0; text-align: center; }
  dt { margin-top: 12px; color: #6B6254; font-size: 13px; }
  dd { margin: 0; font-weight: 600; -webkit-user-select: all; user-select: all; }
  .code { font: 700 24px/1.4 ui-monospace, Menlo, monospace; letter-spacing: 1px; }
`);

export function renderInvitationPage(
  { workspaceName, email, role }: InvitationPreview,
  code: string,
  serverUrl: string,
): string {
  const appUrl = `millrace://invitations?${new URLSearchParams({ server: serverUrl, code })}`;
  return renderPage(
    `Join ${workspaceName}`,
    html`<main class="narrow">
      <div class="card">
        <h1>Join ${workspaceName}</h1>
        <p class="secondary">${email} is invited as a ${ROLE_LABELS[role].toLowerCase()}.</p>
        <a class="button primary" href="${appUrl}">Open in Millrace</a>
        <p class="secondary">
          On another device, open Millrace, choose “I have an invitation” and enter:
        </p>
        <dl>
          <dt>Server address</dt>
          <dd>${serverUrl}</dd>
          <dt>Invitation code</dt>
          <dd class="code">${code}</dd>
        </dl>
      </div>
    </main>`,
    STYLE,
  );
}

export function renderInvalidInvitationPage(): string {
  return renderNoticePage(
    'This invitation no longer works',
    'It was used, replaced or has expired. If you already joined, sign in with the app. Otherwise ask your manager to send it again.',
  );
}
