import { z } from 'zod';
import {
  amountField,
  dateField,
  idField,
  nameField,
  signedAmountField,
} from '../../http/fields.ts';

export const fixedCostSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    amount: z.string().describe('Per month, in the base currency, with VAT.'),
    start: z.string().describe('The first payment. The others fall on the same day of the month.'),
    end: z.string().nullable(),
  })
  .meta({ id: 'FixedCost' });

export const openingBalanceSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    amount: z.string().describe('At the start of the day, in the base currency.'),
  })
  .meta({ id: 'OpeningBalance' });

export const cashPlanSchema = z
  .object({ openingBalance: openingBalanceSchema.optional(), fixedCosts: z.array(fixedCostSchema) })
  .meta({ id: 'CashPlan' });

export const fixedCostChangesSchema = z
  .strictObject({
    name: nameField,
    amount: amountField,
    start: dateField,
    end: dateField.nullable(),
  })
  .partial();

export const newFixedCostSchema = fixedCostChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
  amount: amountField,
});

export const openingBalanceInputSchema = z.strictObject({
  date: dateField,
  amount: signedAmountField,
});

export type FixedCost = z.infer<typeof fixedCostSchema>;
export type NewFixedCost = z.infer<typeof newFixedCostSchema>;
export type FixedCostChanges = z.infer<typeof fixedCostChangesSchema>;
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;
export type OpeningBalanceInput = z.infer<typeof openingBalanceInputSchema>;
