import type { Transaction } from '../../database/transaction.ts';
import { countDaysOff, type TimeOffType } from '../../domain/capacity.ts';
import type { DateRange } from '../../domain/periods.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { convertToHours, createRankingBars, sumField, sumMinutes } from './figures.ts';
import { listMemberWork, type MemberWork } from './memberQueries.ts';
import type { ReportColumn, ReportContent, ReportRow } from './schemas.ts';

const ABSENCE_TYPE_COLUMNS: ReportColumn[] = [
  { key: 'vacationDays', label: 'Vacation', format: 'number', isSummed: true },
  { key: 'sickDays', label: 'Sick days', format: 'number', isSummed: true },
];

/** Working days of the member's own time off, of one type or of all. Holidays do not count. */
function countAbsenceDays(member: MemberWork, type?: TimeOffType): string {
  const holidays = member.timeOff.filter(period => period.memberId === null);
  const absences = member.timeOff.filter(period => !type || period.type === type);
  return String(countDaysOff([...holidays, ...absences], member) - countDaysOff(holidays, member));
}

function createRow(member: MemberWork, canReadTypes: boolean): ReportRow {
  return {
    link: { type: 'member', id: member.id },
    cells: {
      name: member.name,
      hours: convertToHours(member.minutes),
      daysOff: countAbsenceDays(member),
      ...(canReadTypes && {
        vacationDays: countAbsenceDays(member, 'vacation'),
        sickDays: countAbsenceDays(member, 'sick'),
      }),
      cost: member.cost,
      unreimbursed: member.unreimbursed,
    },
  };
}

export async function buildPayrollReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const currency = transaction.baseCurrency;
  const canReadTypes = hasPermission(transaction.role, 'time:editAll');
  const members = await listMemberWork(transaction, range);
  const rows = members.map(member => createRow(member, canReadTypes));

  return {
    metrics: [
      { label: 'Hours', format: 'hours', value: convertToHours(sumMinutes(members, 'minutes')) },
      { label: 'Cost', format: 'money', value: sumField(members, 'cost', currency) },
      {
        label: 'To reimburse',
        format: 'money',
        value: sumField(members, 'unreimbursed', currency),
      },
    ],
    chart: {
      layout: 'ranking',
      title: 'Most hours',
      format: 'hours',
      series: ['Hours'],
      bars: createRankingBars(rows, 'hours'),
    },
    columns: [
      { key: 'name', label: 'Member', format: 'text' },
      { key: 'hours', label: 'Hours', format: 'hours', isPrimary: true, isSummed: true },
      { key: 'daysOff', label: 'Days off', format: 'number', isSummed: true },
      ...(canReadTypes ? ABSENCE_TYPE_COLUMNS : []),
      { key: 'cost', label: 'Cost', format: 'money', isSummed: true },
      { key: 'unreimbursed', label: 'To reimburse', format: 'money', isSummed: true },
    ],
    rows,
  };
}
