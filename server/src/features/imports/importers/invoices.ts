import Big from 'big.js';
import sql from 'sql-template-tag';
import type { ImportField } from '../../../domain/imports.ts';
import { calculateSettlement } from '../../../domain/invoices.ts';
import { roundAmount } from '../../../domain/money.ts';
import { addDaysToDate } from '../../../domain/periods.ts';
import { createKey } from '../names.ts';
import { EXCHANGE_RATE_RANGE, type RowReader } from '../parsing/rowReader.ts';
import { loadAccountResolver } from '../plan/accounts.ts';
import type { ImportPlan } from '../plan/plan.ts';
import { loadRateResolver } from '../plan/rates.ts';
import { RowError } from '../rowError.ts';
import type { Importer } from './importer.ts';
import { readInvoiceAmounts, SIGNED_RANGE, type InvoiceAmounts } from './invoiceAmounts.ts';

type Reader = RowReader<ImportField<'invoices'>>;

type InvoiceValues = InvoiceAmounts & {
  number: string;
  account: string;
  issueDate: string;
  dueDate: string | null;
  currency: string;
  rateToBase: string | null;
  paidAmount: string;
  paidDate: string | null;
  isVoid: boolean;
  description: string;
};

interface InvoicingSettings {
  prefix: string;
  nextValue: number;
  paymentTermDays: number;
}

const STATUS_KEYWORDS = {
  sent: [
    'open',
    'unpaid',
    'overdue',
    'late',
    'due',
    'issued',
    'partial',
    'partiallypaid',
    'partlypaid',
    'awaitingpayment',
  ],
  paid: ['closed', 'settled'],
  void: ['voided', 'cancelled', 'canceled'],
};
// The counter is a PostgreSQL integer, which a longer number would overflow.
const COUNTER_DIGITS = /^\d{1,9}$/;

/** The stated amount, else what the balance implies, else everything if the row says it is paid. */
function readPaidAmount(reader: Reader, total: string, status: string | null): string {
  const balance = reader.readDecimal('balance', SIGNED_RANGE);
  const isPaid = status ? status === 'paid' : reader.readScalar('paidDate') !== null;
  const impliedAmount = balance === null ? null : new Big(total).minus(balance).toFixed();
  return reader.readDecimal('paidAmount', SIGNED_RANGE) ?? impliedAmount ?? (isPaid ? total : '0');
}

/** Keeps the counter from issuing `number` a second time. */
function raiseCounter(
  plan: ImportPlan,
  { prefix, nextValue }: InvoicingSettings,
  number: string,
): void {
  const digits = number.startsWith(prefix) ? number.slice(prefix.length) : '';
  if (
    COUNTER_DIGITS.test(digits) &&
    Number(digits) >= (plan.raisedCounter?.nextValue ?? nextValue)
  ) {
    plan.raisedCounter = { prefix, nextValue: Number(digits) + 1 };
  }
}

function planInvoice(
  plan: ImportPlan,
  values: InvoiceValues,
  resolved: { accountId: string; dueDate: string; rateToBase: string },
): void {
  const { now, today } = plan.transaction;
  const { number, issueDate, currency, net, vat, total, vatPct, description, paidAmount } = values;
  const paymentDate = values.paidDate ?? (resolved.dueDate < today ? resolved.dueDate : issueDate);
  const payments = Number(paidAmount) === 0 ? [] : [{ date: paymentDate, amount: paidAmount }];
  const state = values.isVoid
    ? { status: 'void', balance: roundAmount('0', currency), paidDate: null }
    : calculateSettlement(values, payments);
  const header = {
    number,
    issueDate,
    currency,
    net,
    vat,
    total,
    sentAt: issueDate,
    createdAt: now,
  };
  const { id: invoiceId } = plan.addRow('invoices', { ...header, ...resolved, ...state });
  const qty = net.startsWith('-') ? -1 : 1;
  plan.addRow('invoice_lines', {
    invoiceId,
    position: 0,
    description,
    qty,
    unit: 'piece',
    unitPrice: net.replace('-', ''),
    vatPct,
  });
  payments.forEach(payment => plan.addRow('payments', { ...payment, invoiceId, createdAt: now }));
}

function createInvoiceKey({
  issueDate,
  total,
}: Pick<InvoiceValues, 'issueDate' | 'total'>): string {
  return createKey(issueDate, total);
}

export const invoiceImporter: Importer<InvoiceValues> = {
  readRow(reader: Reader) {
    const number = reader.readRequiredText('number');
    const issueDate = reader.readDate('issueDate') ?? reader.refuseEmptyField('issueDate');
    const dueDate = reader.readDate('dueDate');
    if (dueDate && dueDate < issueDate) {
      reader.refuseField('ends_before_start', 'dueDate', `a date on or after ${issueDate}`);
    }
    const currency =
      reader.readCurrency('currency', ['total', 'net']) ?? reader.format.baseCurrency;
    const amounts = readInvoiceAmounts(reader, currency);
    const status = reader.readChoice('status', STATUS_KEYWORDS);
    const isVoid = status === 'void';
    return {
      ...amounts,
      number,
      account: reader.readRequiredText('account'),
      issueDate,
      dueDate,
      currency,
      rateToBase: reader.readDecimal('rateToBase', EXCHANGE_RATE_RANGE),
      paidAmount: roundAmount(
        isVoid ? '0' : readPaidAmount(reader, amounts.total, status),
        currency,
      ),
      paidDate: reader.readDate('paidDate'),
      isVoid,
      description: reader.readNote('description') || `Invoice ${number}`,
    };
  },

  async loadPlanner(plan) {
    const { resolveAccount } = await loadAccountResolver(plan);
    const resolveRate = await loadRateResolver(plan);
    const settings = await plan.transaction.queryRow<InvoicingSettings>(sql`
      SELECT invoice_prefix AS prefix, next_invoice_number AS next_value, payment_term_days
      FROM workspaces`);
    const storedDocuments = await plan.transaction.queryRows<
      Pick<InvoiceValues, 'number' | 'issueDate' | 'total'>
    >(sql`
      SELECT number, issue_date, total FROM invoices WHERE number IS NOT NULL
      UNION ALL
      SELECT number, date, -total FROM credit_notes`);
    const keysByNumber = new Map(storedDocuments.map(row => [row.number, createInvoiceKey(row)]));

    return {
      planRecord(values) {
        const { number, issueDate } = values;
        if (keysByNumber.get(number) === createInvoiceKey(values)) {
          return 'duplicate';
        }
        if (keysByNumber.has(number)) {
          throw new RowError(
            'number_taken',
            'number',
            number,
            'a number that no other invoice has',
          );
        }
        const rateToBase = resolveRate(values.currency, issueDate, values.rateToBase);
        const account = resolveAccount(values.account);
        const dueDate =
          values.dueDate ??
          addDaysToDate(issueDate, account.paymentTermDays ?? settings.paymentTermDays);
        planInvoice(plan, values, { accountId: account.id, dueDate, rateToBase });
        keysByNumber.set(number, createInvoiceKey(values));
        raiseCounter(plan, settings, number);
        return 'new';
      },
    };
  },
};
