import express, { type Router } from 'express';
import type { ParsedMail } from 'mailparser';
import { html, type Html } from '../../server/src/documents/html.ts';
import { renderPage } from '../../server/src/documents/page.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/people.ts';
import { FAULT_LABELS, type Fault, type FaultSwitch } from './faults.ts';
import type { Mailbox } from './mailbox.ts';

function isFault(value: string): value is Fault {
  return Object.hasOwn(FAULT_LABELS, value);
}

function getRecipients(mail: ParsedMail): string {
  const headers = [mail.to ?? []].flat();
  return headers.map(header => header.text).join(', ');
}

function renderMail(mail: ParsedMail, mailIndex: number): Html {
  const attachmentLinks = mail.attachments.map(
    (attachment, index) =>
      html` · <a href="/dev/mails/${mailIndex}/attachments/${index}">${attachment.filename}</a>`,
  );
  return html`<li>
    <a href="/dev/mails/${mailIndex}">${mail.subject}</a>
    <span class="secondary">to ${getRecipients(mail)}</span>${attachmentLinks}
  </li>`;
}

function renderControlPage(faultSwitch: FaultSwitch, mailbox: Mailbox): string {
  const faultButtons = Object.entries(FAULT_LABELS).map(([fault, label]) => {
    const className = fault === faultSwitch.fault ? 'button primary' : 'button';
    return html`<p>
      <button class="${className}" name="fault" value="${fault}">${label}</button>
    </p>`;
  });
  return renderPage(
    'Millrace development server',
    html`<main class="narrow">
      <div class="card">
        <h1>Development server</h1>
        <h2>Test logins</h2>
        <ul>
          ${TEST_LOGINS.map(({ email, role }) => html`<li>${email} (${role})</li>`)}
        </ul>
        <p>Password: <code>${TEST_PASSWORD}</code></p>
        <h2>Faults</h2>
        <form method="post" action="/dev/fault">${faultButtons}</form>
        <h2>Received mail (${mailbox.mails.length})</h2>
        <ul>
          ${mailbox.mails.map(renderMail).reverse()}
        </ul>
      </div>
    </main>`,
  );
}

export function createControlRouter(faultSwitch: FaultSwitch, mailbox: Mailbox): Router {
  const router = express.Router();
  router.get('/', (_request, response) => {
    response.send(renderControlPage(faultSwitch, mailbox));
  });
  router.post('/fault', express.urlencoded(), (request, response) => {
    const fault = String(request.body?.fault);
    faultSwitch.fault = isFault(fault) ? fault : 'none';
    response.redirect('/dev');
  });
  router.post('/deferred-recipients/:address', (request, response) => {
    mailbox.deferredRecipients.set(request.params.address, 0);
    response.status(204).end();
  });
  router.get('/deferred-recipients/:address', (request, response) => {
    response.json({ refusalCount: mailbox.deferredRecipients.get(request.params.address) ?? 0 });
  });
  router.delete('/deferred-recipients/:address', (request, response) => {
    mailbox.deferredRecipients.delete(request.params.address);
    response.status(204).end();
  });
  router.get('/mails', (_request, response) => {
    response.json(
      mailbox.mails.map(mail => ({
        to: getRecipients(mail),
        subject: mail.subject,
        text: mail.text,
        attachmentNames: mail.attachments.map(attachment => attachment.filename),
      })),
    );
  });
  router.get('/mails/:mailIndex', (request, response) => {
    const mail = mailbox.mails[Number(request.params.mailIndex)];
    response.status(mail ? 200 : 404).send(mail?.html);
  });
  router.get('/mails/:mailIndex/attachments/:index', ({ params }, response) => {
    const attachment = mailbox.mails[Number(params.mailIndex)]?.attachments[Number(params.index)];
    response
      .status(attachment ? 200 : 404)
      .type(attachment?.contentType ?? 'text')
      .send(attachment?.content);
  });
  return router;
}
