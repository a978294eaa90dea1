import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { VatExemptionReason } from '../../domain/totals.ts';
import { InvalidFieldError, requireRow } from '../../errors.ts';
import { findRateToBase, resolveRateToBase } from '../rates/queries.ts';
import type { InvoiceChanges } from './draftSchemas.ts';

export interface BillingTarget {
  accountId: string;
  projectId?: string | null;
  currency?: string;
}

export interface BillingDefaults {
  currency: string;
  /** From the project, else the account's newest project in `currency`. Null without either. */
  projectRateToBase: string | null;
  vatPct: string;
  vatExemptionReason: VatExemptionReason | null;
}

/** Null for an internal project. */
export async function getProjectAccountId(
  transaction: Transaction,
  projectId: string,
): Promise<string | null> {
  const project = await transaction.queryOptionalRow<{ accountId: string | null }>(
    sql`SELECT account_id FROM projects WHERE id = ${projectId}`,
  );
  return requireRow(project, 'Project', projectId).accountId;
}

/** What an invoice takes from its account, project and workspace. Checks that the two match. */
export async function getBillingDefaults(
  transaction: Transaction,
  { accountId, projectId, currency }: BillingTarget,
): Promise<BillingDefaults> {
  const row = await transaction.queryOptionalRow<BillingDefaults>(sql`
    SELECT chosen.currency, accounts.vat_exemption_reason,
      coalesce(accounts.default_vat_pct, workspaces.default_vat_pct) AS vat_pct,
      (SELECT rate_to_base
        FROM projects AS candidates
        WHERE candidates.account_id = accounts.id AND candidates.currency = chosen.currency
        ORDER BY candidates.id = projects.id DESC, candidates.created_at DESC
        LIMIT 1) AS project_rate_to_base
    FROM accounts
    JOIN workspaces ON workspaces.id = accounts.workspace_id
    LEFT JOIN projects ON projects.id = ${projectId}
    CROSS JOIN LATERAL (
      SELECT coalesce(${currency}, projects.currency, accounts.currency) AS currency) AS chosen
    WHERE accounts.id = ${accountId}`);
  const defaults = requireRow(row, 'Account', accountId);
  if (projectId && (await getProjectAccountId(transaction, projectId)) !== accountId) {
    throw new InvalidFieldError('projectId', `Expected a project of account ${accountId}.`);
  }
  return defaults;
}

/** The entered rate, else the rate table's for the issue date, else the project's. */
export async function resolveInvoiceRate(
  transaction: Transaction,
  { rateToBase, issueDate }: Pick<InvoiceChanges, 'rateToBase' | 'issueDate'>,
  { currency, projectRateToBase }: BillingDefaults,
): Promise<string> {
  const date = issueDate ?? transaction.today;
  if (rateToBase || !projectRateToBase) {
    return resolveRateToBase(transaction, { currency, date, rateToBase });
  }
  return (await findRateToBase(transaction, currency, date)) ?? projectRateToBase;
}
