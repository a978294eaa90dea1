import Big from 'big.js';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { getMonth, getMonthRange, getWeekRange, listDates } from '../../domain/periods.ts';
import type { TimeSummary } from '../timeEntries/schemas.ts';
import { getTimeSummary } from '../timeEntries/summaryQueries.ts';
import type { DayHours, MonthHours, ReadyToInvoice } from './schemas.ts';

const TOP_PROJECT_COUNT = 4;

function listProjects({ groups }: TimeSummary): ReadyToInvoice['topProjects'] {
  return groups.map(({ key, name, minutes, billableValue }) => ({
    id: key ?? '',
    name: name ?? '',
    minutes,
    net: billableValue ?? '0',
  }));
}

export async function getMonthHours(
  transaction: Transaction,
  filter: { memberId?: string },
): Promise<MonthHours> {
  const summary = await getTimeSummary(transaction, {
    ...filter,
    ...getMonthRange(getMonth(transaction.today)),
    groupBy: 'project',
  });
  return {
    minutes: summary.minutes,
    billableMinutes: summary.billableMinutes,
    projectCount: summary.groups.length,
    topProjects: listProjects(summary).slice(0, TOP_PROJECT_COUNT),
  };
}

export async function listOwnWeek(transaction: MemberTransaction): Promise<DayHours[]> {
  const week = getWeekRange(transaction.today);
  const { groups } = await getTimeSummary(transaction, {
    ...week,
    memberId: transaction.memberId,
    groupBy: 'day',
  });
  return listDates(week).map(date => {
    const day = groups.find(group => group.key === date);
    return { date, minutes: day?.minutes ?? 0, billableMinutes: day?.billableMinutes ?? 0 };
  });
}

export async function getReadyToInvoice(transaction: Transaction): Promise<ReadyToInvoice> {
  const summary = await getTimeSummary(transaction, {
    billable: true,
    uninvoiced: true,
    groupBy: 'project',
  });
  return {
    net: summary.billableValue ?? '0',
    minutes: summary.minutes,
    projectCount: summary.groups.length,
    topProjects: listProjects(summary)
      .sort((left, right) => new Big(right.net).cmp(left.net))
      .slice(0, TOP_PROJECT_COUNT),
  };
}
