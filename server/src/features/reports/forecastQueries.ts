import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { getFractionDigits } from '../../domain/money.ts';
import type { RecurrenceState } from '../../domain/recurrence.ts';
import { IS_PLANNED_INVOICE, selectUninvoicedByProject } from './uninvoicedQueries.ts';

// Amounts are rounded and in the base currency.

export interface ForecastSource {
  id: string;
  accountName: string;
  projectName: string | null;
  paymentTermDays: number;
  net: string;
}

interface PlannedInvoice extends ForecastSource {
  isScheduled: boolean;
  issueDate: string | null;
  total: string;
}

type RecurringInvoice = ForecastSource & RecurrenceState & { total: string };

/** `net` is what one run bills to the project. */
export type RecurringInstalment = RecurrenceState & { projectId: string; net: string };

export interface UninvoicedProject extends ForecastSource {
  /** The part of `net` that is the remainder of a fixed price. */
  fixedPriceNet: string;
  endDate: string | null;
  vatPct: string;
}

const ACCOUNT_TERM_DAYS = sql`coalesce(accounts.payment_term_days, workspaces.payment_term_days)`;

const INVOICE_COLUMNS = sql`
  invoices.id, accounts.name AS account_name, projects.name AS project_name,
  coalesce(invoices.due_date - invoices.issue_date, ${ACCOUNT_TERM_DAYS}) AS payment_term_days`;

const INVOICE_TABLES = sql`
  invoices
  JOIN workspaces ON workspaces.id = invoices.workspace_id
  JOIN accounts ON accounts.id = invoices.account_id
  LEFT JOIN projects ON projects.id = invoices.project_id`;

export function listPlannedInvoices(transaction: Transaction): Promise<PlannedInvoice[]> {
  const fractionDigits = getFractionDigits(transaction.baseCurrency);
  return transaction.queryRows(sql`
    SELECT ${INVOICE_COLUMNS}, invoices.status = 'scheduled' AS is_scheduled, invoices.issue_date,
      round(invoices.net * invoices.rate_to_base, ${fractionDigits}) AS net,
      round(invoices.total * invoices.rate_to_base, ${fractionDigits}) AS total
    FROM ${INVOICE_TABLES}
    WHERE ${IS_PLANNED_INVOICE}
    ORDER BY accounts.sort_name, invoices.id`);
}

/** The amounts are those of one run, which copies only the manual lines. */
export function listRecurringInvoices(transaction: Transaction): Promise<RecurringInvoice[]> {
  const fractionDigits = getFractionDigits(transaction.baseCurrency);
  return transaction.queryRows(sql`
    SELECT ${INVOICE_COLUMNS}, recurrence, next_run, recurrence_anchor_date, recurrence_end_date,
      round(run.net * invoices.rate_to_base, ${fractionDigits}) AS net,
      round((run.net + run.vat) * invoices.rate_to_base, ${fractionDigits}) AS total
    FROM ${INVOICE_TABLES}
    CROSS JOIN LATERAL (
      SELECT sum(net) AS net, sum(round(net * vat_pct / 100, scale(net))) AS vat
      FROM billed_lines
      WHERE invoice_id = invoices.id AND kind = 'manual'
    ) AS run
    WHERE next_run IS NOT NULL AND run.net IS NOT NULL
    ORDER BY accounts.sort_name, invoices.id`);
}

/** One row per recurrence and fixed-price project on its manual lines. */
export function listRecurringInstalments(transaction: Transaction): Promise<RecurringInstalment[]> {
  const fractionDigits = getFractionDigits(transaction.baseCurrency);
  return transaction.queryRows(sql`
    SELECT recurrence, next_run, recurrence_anchor_date, recurrence_end_date, run.project_id,
      round(run.net * invoices.rate_to_base, ${fractionDigits}) AS net
    FROM invoices
    CROSS JOIN LATERAL (
      SELECT project_id, sum(net) AS net
      FROM billed_lines
      WHERE invoice_id = invoices.id AND kind = 'manual'
      GROUP BY project_id
    ) AS run
    JOIN projects ON projects.id = run.project_id
    WHERE next_run IS NOT NULL AND projects.billing_type = 'fixed' AND run.net > 0`);
}

/** Active projects with work that no planned invoice holds. */
export function listUninvoicedProjects(transaction: Transaction): Promise<UninvoicedProject[]> {
  return transaction.queryRows(sql`
    SELECT projects.id, projects.name AS project_name, accounts.name AS account_name,
      projects.end_date, ${ACCOUNT_TERM_DAYS} AS payment_term_days,
      coalesce(accounts.default_vat_pct, workspaces.default_vat_pct) AS vat_pct,
      uninvoiced.fixed_price_net, uninvoiced.net - uninvoiced.planned_net AS net
    FROM (${selectUninvoicedByProject(transaction)}) AS uninvoiced
    JOIN projects ON projects.id = uninvoiced.project_id
    JOIN workspaces ON workspaces.id = projects.workspace_id
    JOIN accounts ON accounts.id = projects.account_id
    WHERE projects.status = 'active' AND uninvoiced.net > uninvoiced.planned_net
    ORDER BY projects.sort_name, projects.id`);
}
