import type { MemberTransaction } from '../../database/transaction.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { getPipelineSummary } from '../deals/summaryQueries.ts';
import { getExpenditure, getPayables } from './billFigures.ts';
import { listBudgetWarnings } from './budgetQueries.ts';
import { getForecast, getReadyToInvoice, getReceivables, getRevenue } from './invoiceFigures.ts';
import { getFirstUse } from './queries.ts';
import { getQuoteFigures, listMonthGoals } from './salesFigures.ts';
import type { Dashboard } from './schemas.ts';
import { getMonthHours, listOwnWeek } from './timeFigures.ts';

/** Awaits all values of `promises` together. */
async function resolveValues<Values extends object>(promises: {
  [Key in keyof Values]: Values[Key] | Promise<Values[Key]>;
}): Promise<Values> {
  const entries = Object.entries(promises).map(async ([key, promise]) => [key, await promise]);
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Each figure comes from the summary query of the list that it opens, so the two agree.
 * The queries are pipelined: PostgreSQL runs one while Node processes the rows of another.
 */
export function getDashboard(transaction: MemberTransaction): Promise<Dashboard> {
  const { role, memberId, today } = transaction;

  function getIfPermitted<Figure>(
    permission: Permission,
    getFigure: (transaction: MemberTransaction) => Promise<Figure>,
  ): Promise<Figure> | undefined {
    return hasPermission(role, permission) ? getFigure(transaction) : undefined;
  }

  return resolveValues<Dashboard>({
    today,
    // First, because these figures take the most time in Node.
    forecast: getIfPermitted('costs:read', getForecast),
    readyToInvoice: getIfPermitted('invoices:edit', getReadyToInvoice),
    teamHours: getMonthHours(transaction, {}),
    ownHours: getMonthHours(transaction, { memberId }),
    ownWeek: listOwnWeek(transaction),
    firstUse: getFirstUse(transaction),
    pipeline: getIfPermitted('sales:read', getPipelineSummary),
    goals: getIfPermitted('sales:read', listMonthGoals),
    quotes: getIfPermitted('sales:read', getQuoteFigures),
    revenue: getIfPermitted('invoices:read', getRevenue),
    receivables: getIfPermitted('invoices:read', getReceivables),
    expenditure: getIfPermitted('bills:edit', getExpenditure),
    payables: getIfPermitted('bills:edit', getPayables),
    budgetWarnings: getIfPermitted('costs:read', listBudgetWarnings),
  });
}
