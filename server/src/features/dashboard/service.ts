import type { MemberTransaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { getPipelineSummary } from '../deals/summaryQueries.ts';
import { getExpenditure, getPayables } from './billFigures.ts';
import { listBudgetWarnings } from './budgetQueries.ts';
import { getForecast, getReadyToInvoice, getReceivables, getRevenue } from './invoiceFigures.ts';
import { getFirstUse } from './queries.ts';
import { getQuoteFigures, listMonthGoals } from './salesFigures.ts';
import type { Dashboard } from './schemas.ts';
import { getMonthHours, listOwnWeek } from './timeFigures.ts';

/** Each figure comes from the summary query of the list that it opens, so the two agree. */
export async function getDashboard(transaction: MemberTransaction): Promise<Dashboard> {
  const { role, memberId, today } = transaction;
  const dashboard: Dashboard = {
    today,
    firstUse: await getFirstUse(transaction),
    teamHours: await getMonthHours(transaction, {}),
    ownHours: await getMonthHours(transaction, { memberId }),
    ownWeek: await listOwnWeek(transaction),
  };
  if (hasPermission(role, 'sales:read')) {
    dashboard.pipeline = await getPipelineSummary(transaction);
    dashboard.goals = await listMonthGoals(transaction);
    dashboard.quotes = await getQuoteFigures(transaction);
  }
  if (hasPermission(role, 'invoices:read')) {
    dashboard.revenue = await getRevenue(transaction);
    dashboard.receivables = await getReceivables(transaction);
  }
  if (hasPermission(role, 'invoices:edit')) {
    dashboard.readyToInvoice = await getReadyToInvoice(transaction);
  }
  if (hasPermission(role, 'bills:edit')) {
    dashboard.expenditure = await getExpenditure(transaction);
    dashboard.payables = await getPayables(transaction);
  }
  if (hasPermission(role, 'costs:read')) {
    dashboard.forecast = await getForecast(transaction);
    dashboard.budgetWarnings = await listBudgetWarnings(transaction);
  }
  return dashboard;
}
