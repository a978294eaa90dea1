import { expect, test } from 'vitest';
import { calculateSettlement } from '../../src/domain/invoices.ts';

const invoice = { total: '248.00', currency: 'EUR', issueDate: '2027-01-04' };

test('the paid date is that of the payment that clears the balance, in date order', () => {
  const settlement = calculateSettlement(invoice, [
    { date: '2027-02-03', amount: '148' },
    { date: '2027-01-20', amount: '100' },
  ]);

  expect(settlement).toEqual({ status: 'paid', balance: '0.00', paidDate: '2027-02-03' });
});

test('refunding an overpayment keeps the paid date', () => {
  const settlement = calculateSettlement(invoice, [
    { date: '2027-01-20', amount: '300' },
    { date: '2027-02-03', amount: '-52' },
  ]);

  expect(settlement.paidDate).toBe('2027-01-20');
});

test('an invoice that is refunded and paid again is paid as of the later payment', () => {
  const settlement = calculateSettlement(invoice, [
    { date: '2027-01-20', amount: '248' },
    { date: '2027-01-25', amount: '-248' },
    { date: '2027-02-03', amount: '248' },
  ]);

  expect(settlement.paidDate).toBe('2027-02-03');
});

test('an invoice with a total of 0 is paid as of its issue date', () => {
  const settlement = calculateSettlement({ ...invoice, total: '0.00' }, []);

  expect(settlement).toMatchObject({ status: 'paid', paidDate: '2027-01-04' });
});
