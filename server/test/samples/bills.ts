import { createBill } from '../factories/bills.ts';

export const samples = {
  bill: ({ manager }) => createBill(manager),
};

export const aliases = { submitter: 'member', receiptFile: 'file' };
