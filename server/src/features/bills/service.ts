import { randomUUID } from 'node:crypto';
import { normalizeAmount } from '../../amounts.ts';
import type { MemberTransaction } from '../../database/transaction.ts';
import { calculateNetAmount } from '../../domain/splits.ts';
import { requireDateOrder } from '../../rules.ts';
import { getOwnUpload } from '../files/queries.ts';
import { resolveRateToBase } from '../rates/queries.ts';
import { deleteBill, getBill, insertBill, updateBill } from './queries.ts';
import {
  authorizeChanges,
  protectInvoicedPrice,
  requireEditable,
  requireNoInvoicedSplit,
} from './rules.ts';
import type { Bill, BillChanges, BillRecord, NewBill } from './schemas.ts';
import { saveSplits } from './splitService.ts';

const BILL_DEFAULTS = {
  description: '',
  dueDate: null,
  paidDate: null,
  vatPct: '0',
  receiptFileId: null,
};

function buildBillRecord(fields: Omit<BillRecord, 'net'>): BillRecord {
  const amount = normalizeAmount(fields.amount, fields.currency);
  const net = calculateNetAmount(amount, fields.vatPct, fields.currency);
  const bill = { ...fields, amount, net };
  requireDateOrder(bill, 'date', 'dueDate');
  return bill;
}

export async function createBill(transaction: MemberTransaction, input: NewBill): Promise<Bill> {
  authorizeChanges(transaction, input);
  if (input.receiptFileId) {
    await getOwnUpload(transaction, input.receiptFileId);
  }
  const fields = {
    ...BILL_DEFAULTS,
    id: randomUUID(),
    submitterId: transaction.memberId,
    date: transaction.today,
    currency: transaction.baseCurrency,
    ...input,
  };
  const rateToBase = await resolveRateToBase(transaction, fields);
  const bill = buildBillRecord({ ...fields, rateToBase });

  await insertBill(transaction, bill);
  await saveSplits(transaction, bill, input.splits ?? []);
  return getBill(transaction, bill.id);
}

export async function changeBill(
  transaction: MemberTransaction,
  billId: string,
  changes: BillChanges,
): Promise<Bill> {
  authorizeChanges(transaction, changes);
  const stored = await getBill(transaction, billId);
  requireEditable(transaction, stored);
  if (changes.receiptFileId && changes.receiptFileId !== stored.receiptFileId) {
    await getOwnUpload(transaction, changes.receiptFileId);
  }
  const bill = buildBillRecord({ ...stored, ...changes });
  protectInvoicedPrice(stored, bill);
  if (bill.currency !== stored.currency || changes.rateToBase) {
    const rateRequest = { ...bill, rateToBase: changes.rateToBase };
    bill.rateToBase = await resolveRateToBase(transaction, rateRequest);
  }

  await updateBill(transaction, bill);
  if (changes.splits ?? changes.amount ?? changes.vatPct ?? changes.currency) {
    await saveSplits(transaction, bill, changes.splits ?? stored.splits, stored.splits);
  }
  return getBill(transaction, billId);
}

export async function removeBill(transaction: MemberTransaction, billId: string): Promise<void> {
  const bill = await getBill(transaction, billId);
  requireEditable(transaction, bill);
  requireNoInvoicedSplit(bill);
  await deleteBill(transaction, billId);
}
