import type { MemberTransaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { getReceivables, listRevenueByMonth } from './invoiceFigures.ts';
import { getFirstUse } from './queries.ts';
import type { Dashboard } from './schemas.ts';
import { getMonthHours, getReadyToInvoice, listOwnWeek } from './timeFigures.ts';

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
  if (hasPermission(role, 'invoices:read')) {
    dashboard.revenueByMonth = await listRevenueByMonth(transaction);
    dashboard.revenue = dashboard.revenueByMonth.at(-1);
    dashboard.receivables = await getReceivables(transaction);
  }
  if (hasPermission(role, 'billRates:read')) {
    dashboard.readyToInvoice = await getReadyToInvoice(transaction);
  }
  return dashboard;
}
