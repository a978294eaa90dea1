import { createFixedCost } from '../factories/reports.ts';

export const samples = {
  fixedCost: ({ manager }) => createFixedCost(manager),
};

export const overrides = {
  setOpeningBalance: () => ({ body: { date: '2027-01-01' } }),
};
