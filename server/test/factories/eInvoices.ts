import { convert } from 'xmlbuilder2';
import { createWorkspace, getBody } from '../support/clients.ts';
import { createAccount } from './accounts.ts';
import { createSentInvoice } from './invoices.ts';

/** A sent invoice in a new workspace. By default both parties have every required field. */
export async function createEInvoice({ seller = {}, buyer = {}, ...fields } = {}) {
  const manager = await createWorkspace();
  await getBody(
    manager.patch('/workspace', {
      country: 'FI',
      vatId: 'FI12345671',
      iban: 'FI2112345600000785',
      bic: 'NDEAFIHH',
      ...seller,
    }),
  );
  const account = await createAccount(manager, { country: 'DE', vatId: 'DE123456789', ...buyer });
  const invoice = await createSentInvoice(manager, { accountId: account.id, ...fields });
  return { manager, invoice, invoicePath: `/invoices/${invoice.id}` };
}

export async function getUblText(client, recordPath) {
  const response = await client.get(`${recordPath}/ubl`).buffer().expect(200);
  return response.text;
}

/** The root element as an object. `@` keys are attributes and `#` is the text beside them. */
export async function getUbl(client, recordPath) {
  const document = convert(await getUblText(client, recordPath), { format: 'object' });
  return document.Invoice ?? document.CreditNote;
}
