import Big from 'big.js';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import { addMonthsToDate, listRunDates } from '../../domain/recurrence.ts';
import { getLaterDate } from './figures.ts';
import {
  listRecurringInstalments,
  listUninvoicedProjects,
  type RecurringInstalment,
  type UninvoicedProject,
} from './forecastQueries.ts';

/** Bounds a recurrence without an end date, unless the project ends later. */
const RUN_HORIZON_MONTH_COUNT = 12;

/** The part of the project's fixed-price remainder that future runs will invoice. */
function sumFutureRuns(
  { id, endDate, fixedPriceNet }: UninvoicedProject,
  instalments: RecurringInstalment[],
  horizonDate: string,
): Big {
  const lastDate = getLaterDate(endDate ?? horizonDate, horizonDate);
  const runTotal = sumAmounts(
    instalments
      .filter(instalment => instalment.projectId === id)
      .flatMap(instalment => listRunDates(instalment, lastDate).map(() => instalment.net)),
  );
  return runTotal.lt(fixedPriceNet) ? runTotal : new Big(fixedPriceNet);
}

/** Active projects with work that neither a planned invoice nor a future run covers. */
export async function listUnplannedWork(transaction: Transaction): Promise<UninvoicedProject[]> {
  const { today, baseCurrency } = transaction;
  const [projects, instalments] = await Promise.all([
    listUninvoicedProjects(transaction),
    listRecurringInstalments(transaction),
  ]);
  const horizonDate = addMonthsToDate(today, RUN_HORIZON_MONTH_COUNT);
  return projects
    .map(project => {
      const net = new Big(project.net).minus(sumFutureRuns(project, instalments, horizonDate));
      return { ...project, net: roundAmount(net, baseCurrency) };
    })
    .filter(project => Number(project.net) > 0);
}
