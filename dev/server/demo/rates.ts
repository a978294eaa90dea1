import { isWeekend, parseISO } from 'date-fns';
import type { DemoContext } from './context.ts';

const HISTORY_DAY_COUNT = 42;
const TYPICAL_RATES = { USD: 0.9, NOK: 0.086 };

export async function seedRates({ clients, getDate }: DemoContext): Promise<void> {
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const date = getDate(dayOffset);
    if (isWeekend(parseISO(date))) {
      continue;
    }
    for (const [currency, typicalRate] of Object.entries(TYPICAL_RATES)) {
      const rate = typicalRate * (1 + 0.012 * Math.sin(dayOffset / 5 + typicalRate));
      await clients.helmi.post('/exchange-rates', {
        currency,
        date,
        rateToBase: rate.toPrecision(4),
      });
    }
  }
}
