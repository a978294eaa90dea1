import type { Transaction } from '../../database/transaction.ts';
import { calculateCapacity } from '../../domain/capacity.ts';
import type { DateRange } from '../../domain/periods.ts';
import {
  calculatePercent,
  convertToHours,
  createRankingBars,
  getEarlierDate,
  sumMinutes,
} from './figures.ts';
import { listMemberWork } from './memberQueries.ts';
import type { ReportColumn, ReportContent, ReportRow } from './schemas.ts';

const COLUMNS: ReportColumn[] = [
  { key: 'name', label: 'Member', format: 'text' },
  { key: 'capacity', label: 'Capacity', format: 'hours', isSummed: true },
  { key: 'tracked', label: 'Tracked', format: 'hours', isSummed: true },
  { key: 'customer', label: 'Customer', format: 'hours', isSummed: true },
  { key: 'billable', label: 'Billable', format: 'hours', isSummed: true },
  { key: 'utilization', label: 'Utilization', format: 'percent', isPrimary: true },
];

/** Stops at today, since capacity that is still ahead would lower the result. */
export async function buildUtilizationReport(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<ReportContent> {
  const elapsedRange = { from, to: getEarlierDate(to, transaction.today) };
  const members = (await listMemberWork(transaction, elapsedRange)).map(member => ({
    ...member,
    capacityMinutes: Math.round(calculateCapacity(member, member) * 60),
  }));
  const rows = members.map<ReportRow>(member => ({
    link: { type: 'member', id: member.id },
    cells: {
      name: member.name,
      capacity: convertToHours(member.capacityMinutes),
      tracked: convertToHours(member.minutes),
      customer: convertToHours(member.customerMinutes),
      billable: convertToHours(member.billableMinutes),
      utilization: calculatePercent(member.customerMinutes, member.capacityMinutes),
    },
  }));
  const customerMinutes = sumMinutes(members, 'customerMinutes');
  const capacityMinutes = sumMinutes(members, 'capacityMinutes');
  const utilization = calculatePercent(customerMinutes, capacityMinutes);

  return {
    metrics: [
      { label: 'Utilization', format: 'percent', value: utilization },
      { label: 'Customer hours', format: 'hours', value: convertToHours(customerMinutes) },
      { label: 'Capacity', format: 'hours', value: convertToHours(capacityMinutes) },
    ],
    chart: {
      layout: 'ranking',
      title: 'Highest utilization',
      format: 'percent',
      series: ['Utilization'],
      bars: createRankingBars(rows, 'utilization'),
    },
    columns: COLUMNS,
    rows,
  };
}
