import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Contact, ContactChanges, ContactListQuery, NewContact } from './schemas.ts';

const SELECT_CONTACTS = sql`
  SELECT contacts.id, contacts.account_id, accounts.name AS account_name, contacts.name,
    contacts.job_title, contacts.email, contacts.phone, contacts.sort_name AS sort_key
  FROM contacts
  JOIN accounts ON accounts.id = contacts.account_id`;

export async function listContacts(
  transaction: Transaction,
  { search, accountId, cursor, limit }: ContactListQuery,
): Promise<Page<Contact>> {
  const rows = await transaction.queryRows<Sortable<Contact>>(sql`
    ${SELECT_CONTACTS}
    WHERE ${combineConditions([
      accountId && sql`contacts.account_id = ${accountId}`,
      search &&
        sql`concat_ws(' ', contacts.sort_name, contacts.email, contacts.phone)
          LIKE (SELECT lower(${createSearchPattern(search)}))`,
      cursor && sql`(contacts.sort_name, contacts.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY contacts.sort_name, contacts.id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listContactsByIds(transaction: Transaction, ids: string[]): Promise<Contact[]> {
  return transaction.queryRows(sql`${SELECT_CONTACTS} WHERE contacts.id = ANY(${ids})`);
}

export async function getContact(transaction: Transaction, contactId: string): Promise<Contact> {
  const contact = await transaction.queryOptionalRow<Contact>(
    sql`${SELECT_CONTACTS} WHERE contacts.id = ${contactId}`,
  );
  return requireRow(contact, 'Contact', contactId);
}

export async function insertContact(
  transaction: Transaction,
  contact: NewContact,
): Promise<Contact> {
  const contactId = contact.id ?? randomUUID();
  await transaction.execute(sql`
    INSERT INTO contacts (id, account_id, name, job_title, email, phone, created_at)
    VALUES (${contactId}, ${contact.accountId}, ${contact.name}, ${contact.jobTitle},
      ${contact.email}, ${contact.phone}, ${transaction.now})`);
  return getContact(transaction, contactId);
}

export async function updateContact(
  transaction: Transaction,
  contactId: string,
  changes: ContactChanges,
): Promise<Contact> {
  const contact = { ...(await getContact(transaction, contactId)), ...changes };
  await transaction.execute(sql`
    UPDATE contacts
    SET account_id = ${contact.accountId},
      name = ${contact.name},
      job_title = ${contact.jobTitle},
      email = ${contact.email},
      phone = ${contact.phone}
    WHERE id = ${contactId}`);
  return getContact(transaction, contactId);
}

export async function deleteContact(transaction: Transaction, contactId: string): Promise<void> {
  await getContact(transaction, contactId);
  await transaction.execute(sql`DELETE FROM contacts WHERE id = ${contactId}`);
}
