import sql from 'sql-template-tag';
import { indexRows, normalizeName } from '../names.ts';
import type { ImportPlan } from './plan.ts';

export interface AccountReference {
  id: string;
  currency: string;
  paymentTermDays?: number | null;
}

export interface AccountResolver {
  findAccount(name: string): AccountReference | undefined;
  /** Plans a new account when none has `name`. */
  resolveAccount(name: string, details?: { currency?: string }): AccountReference;
}

export async function loadAccountResolver(plan: ImportPlan): Promise<AccountResolver> {
  const { transaction } = plan;
  const accounts: Map<string, AccountReference> = indexRows(
    await transaction.queryRows<AccountReference & { name: string }>(sql`
      SELECT id, name, currency, payment_term_days FROM accounts ORDER BY archived, created_at, id`),
    account => normalizeName(account.name),
  );

  function planAccount(name: string, details?: { currency?: string }): AccountReference {
    const defaults = { name, currency: transaction.baseCurrency, createdAt: transaction.now };
    const { id, currency } = plan.addRow('accounts', { ...defaults, ...details });
    return { id, currency };
  }

  return {
    findAccount: name => accounts.get(normalizeName(name)),
    resolveAccount(name, details) {
      const key = normalizeName(name);
      const account = accounts.get(key) ?? planAccount(name, details);
      accounts.set(key, account);
      return account;
    },
  };
}
