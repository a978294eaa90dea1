import { createWorkspace, generateEmail, getBody } from '../support/clients.ts';
import { createAccount } from './accounts.ts';
import { buildLine } from './documents.ts';

/** A draft of 100.00 in a new workspace. */
export async function createDraftDocument({ account = {}, ...fields } = {}) {
  const manager = await createWorkspace();
  const { id: accountId } = await createAccount(manager, account);
  const invoice = await getBody(
    manager.post('/invoices', { accountId, lines: [buildLine()], ...fields }),
  );
  return { manager, invoice, invoicePath: `/invoices/${invoice.id}` };
}

/** A sent invoice whose mail to `recipientEmail` is waiting. */
export async function createMailedDocument(fields) {
  const draft = await createDraftDocument(fields);
  const recipientEmail = generateEmail();
  await getBody(
    draft.manager.post(`${draft.invoicePath}/send`, { recipientEmails: [recipientEmail] }),
  );
  return { ...draft, recipientEmail };
}

/** A sent invoice and the path of its page for the customer. */
export async function createLinkedDocument(fields) {
  const draft = await createDraftDocument(fields);
  await getBody(draft.manager.post(`${draft.invoicePath}/send`, { recipientEmails: [] }));
  const link = await getBody(draft.manager.post(`${draft.invoicePath}/link`));
  return { ...draft, pagePath: new URL(link.url).pathname };
}
