import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { getMonth, getMonthRange, getWeekRange, listDates } from '../../domain/periods.ts';
import { getTimeSummary } from '../timeEntries/summaryQueries.ts';
import type { DayHours, MonthHours } from './schemas.ts';

const TOP_PROJECT_COUNT = 4;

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
    topProjects: summary.groups
      .slice(0, TOP_PROJECT_COUNT)
      .map(({ key, name, minutes }) => ({ id: key ?? '', name: name ?? '', minutes })),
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
