import { getMonth, listMonthsUntil } from '../../../server/src/domain/periods.ts';
import type { DemoContext } from './context.ts';

const MONTH_COUNT = 6;

// person, metric, monthly target
const GOALS = [
  ['aino', 'wonValue', '20000'],
  ['jonas', 'wonValue', '30000'],
  ['mira', 'dealsWon', '2'],
] as const;

export async function seedGoals({ clients, getDate }: DemoContext): Promise<void> {
  for (const period of listMonthsUntil(getMonth(getDate(0)), MONTH_COUNT)) {
    for (const [person, metric, targetValue] of GOALS) {
      const { memberId } = clients[person];
      await clients.aino.post('/goals', { memberId, period, metric, targetValue });
    }
  }
}
