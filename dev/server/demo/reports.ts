import { getMonth } from '../../../server/src/domain/periods.ts';
import type { DemoContext } from './context.ts';

const FIXED_COSTS = [
  { name: 'Salaries', amount: '31500', dayOfMonth: 25 },
  { name: 'Pension and payroll taxes', amount: '6900', dayOfMonth: 12 },
  { name: 'Bank loan', amount: '1250', dayOfMonth: 15 },
];

export async function seedReports({ clients, getDate }: DemoContext): Promise<void> {
  const firstMonth = getMonth(getDate(-60));
  for (const { dayOfMonth, ...cost } of FIXED_COSTS) {
    await clients.helmi.post('/fixed-costs', { ...cost, start: `${firstMonth}-${dayOfMonth}` });
  }
  await clients.helmi.post('/opening-balance', {
    date: `${getMonth(getDate(0))}-01`,
    amount: '148500',
  });
}
