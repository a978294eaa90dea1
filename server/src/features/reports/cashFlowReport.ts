import Big from 'big.js';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import { addDaysToDate, getMonth, getMonthRange, type DateRange } from '../../domain/periods.ts';
import { findOpeningBalance } from '../cashPlan/queries.ts';
import type { OpeningBalance } from '../cashPlan/schemas.ts';
import { listRecordedMovements, type CashMovement } from './cashFlowQueries.ts';
import { compareByDate, createMonthBar, getEarlierDate, listMonths, sumField } from './figures.ts';
import { FORECAST_KIND_LABELS, getForecastLink } from './forecastReport.ts';
import { listForecastItems } from './forecastService.ts';
import type { ReportColumn, ReportContent } from './schemas.ts';

/** `balance` is null before the date of the opening balance, or without one. */
type LedgerEntry = CashMovement & { balance: string | null };

const COLUMNS: ReportColumn[] = [
  { key: 'name', label: 'From or to', format: 'text' },
  { key: 'kind', label: 'Type', format: 'text' },
  { key: 'reference', label: 'Reference', format: 'text' },
  { key: 'date', label: 'Date', format: 'date' },
  { key: 'amount', label: 'Amount', format: 'money', isPrimary: true, isSummed: true },
  { key: 'balance', label: 'Balance', format: 'money' },
];

async function listForecastMovements(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<CashMovement[]> {
  const items = await listForecastItems(transaction, { from: transaction.today, to });
  return items
    .map(item => ({
      date: addDaysToDate(item.date, item.source.paymentTermDays),
      name: item.source.accountName,
      kind: FORECAST_KIND_LABELS[item.kind],
      reference: item.source.projectName,
      amount: item.total,
      link: getForecastLink(item),
    }))
    .filter(({ date }) => date >= from && date <= to);
}

function buildLedger(
  movements: CashMovement[],
  opening: OpeningBalance | undefined,
  currency: string,
): LedgerEntry[] {
  let balance = new Big(opening?.amount ?? 0);
  return movements.sort(compareByDate).map(movement => {
    if (!opening || movement.date < opening.date) {
      return { ...movement, balance: null };
    }
    balance = balance.plus(movement.amount);
    return { ...movement, balance: roundAmount(balance, currency) };
  });
}

function findClosingBalance(
  ledger: LedgerEntry[],
  opening: OpeningBalance | undefined,
  date: string,
): string | undefined {
  if (!opening || date < opening.date) {
    return undefined;
  }
  return ledger.findLast(entry => entry.date <= date)?.balance ?? opening.amount;
}

function sumByDirection(entries: LedgerEntry[], currency: string): [string, string] {
  const incoming = entries.filter(entry => Number(entry.amount) > 0);
  const outgoing = entries.filter(entry => Number(entry.amount) < 0);
  return [sumField(incoming, 'amount', currency), sumField(outgoing, 'amount', currency)];
}

export async function buildCashFlowReport(
  transaction: Transaction,
  range: DateRange,
): Promise<ReportContent> {
  const currency = transaction.baseCurrency;
  const opening = await findOpeningBalance(transaction);
  // The running balance needs every movement since the opening balance.
  const ledgerRange = { ...range, from: getEarlierDate(range.from, opening?.date ?? range.from) };
  const movements = [
    ...(await listRecordedMovements(transaction, ledgerRange)),
    ...(await listForecastMovements(transaction, ledgerRange)),
  ];
  const ledger = buildLedger(movements, opening, currency);
  const entries = ledger.filter(entry => entry.date >= range.from);
  const [moneyIn, moneyOut] = sumByDirection(entries, currency);
  const closingBalance = findClosingBalance(ledger, opening, range.to) ?? null;

  return {
    metrics: [
      { label: 'Money in', format: 'money', value: moneyIn },
      { label: 'Money out', format: 'money', value: moneyOut },
      { label: 'Net change', format: 'money', value: sumField(entries, 'amount', currency) },
      { label: 'Closing balance', format: 'money', value: closingBalance },
    ],
    chart: {
      layout: 'stacked',
      title: 'In, out and net change',
      format: 'money',
      series: ['In', 'Out'],
      bars: listMonths(range).map(month => {
        const monthEntries = entries.filter(entry => getMonth(entry.date) === month);
        return {
          ...createMonthBar(month, sumByDirection(monthEntries, currency)),
          closingBalance: findClosingBalance(ledger, opening, getMonthRange(month).to),
        };
      }),
    },
    columns: COLUMNS,
    rows: entries.map(({ link, name, kind, reference, date, amount, balance }) => ({
      barKey: getMonth(date),
      link,
      cells: { name, kind, reference, date, amount, balance },
    })),
  };
}
