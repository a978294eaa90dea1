import sql from 'sql-template-tag';
import type { ImportField } from '../../../domain/imports.ts';
import { createKey } from '../names.ts';
import type { RowReader } from '../parsing/rowReader.ts';
import { loadAccountResolver } from '../plan/accounts.ts';
import type { Importer } from './importer.ts';

type ContactValues = {
  name: string;
  account: string;
  jobTitle: string | null;
  email: string | null;
  phone: string | null;
};

// Google Contacts joins several values of one cell with this.
const VALUE_SEPARATOR = /\s*:::/;

function createContactKey({ account, name, email }: ContactValues): string {
  return createKey(account, name, email);
}

export const contactImporter: Importer<ContactValues> = {
  readRow(reader: RowReader<ImportField<'contacts'>>) {
    const name =
      reader.readFullName('name', ['firstName', 'middleName', 'lastName']) ??
      reader.refuseEmptyField('name');
    return {
      name,
      account: reader.readText('account') ?? name,
      jobTitle: reader.readText('jobTitle'),
      email: reader.readEmail('email'),
      phone: reader.readText('phone')?.split(VALUE_SEPARATOR)[0] ?? null,
    };
  },

  async loadPlanner(plan) {
    const { resolveAccount } = await loadAccountResolver(plan);
    const storedContacts = await plan.transaction.queryRows<ContactValues>(sql`
      SELECT contacts.name, accounts.name AS account, job_title, email, phone
      FROM contacts
      JOIN accounts ON accounts.id = contacts.account_id`);
    const keys = new Set(storedContacts.map(createContactKey));
    return {
      planRecord(values) {
        const key = createContactKey(values);
        if (keys.has(key)) {
          return 'duplicate';
        }
        keys.add(key);
        const { account, ...columns } = values;
        plan.addRow('contacts', {
          ...columns,
          accountId: resolveAccount(account).id,
          createdAt: plan.transaction.now,
        });
        return 'new';
      },
    };
  },
};
