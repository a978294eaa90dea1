import { z } from 'zod';

// Optional fields are absent when the caller's role may not read them.

const projectDaySchema = z.object({
  date: z.string(),
  minutes: z.int(),
  cost: z.string().optional(),
});

export const projectFinancesSchema = z
  .object({
    currency: z.string().describe('The base currency. Every amount is before VAT.'),
    minutes: z.int(),
    cost: z.string().optional().describe('The sum of timeCost, billCost and expenseCost.'),
    timeCost: z.string().optional(),
    uncostedMinutes: z
      .int()
      .optional()
      .describe('Time without an hourly cost, which timeCost omits.'),
    billCost: z.string().optional(),
    expenseCost: z.string().optional(),
    invoiced: z.string().optional().describe('Sent and paid invoices, less credit notes.'),
    uninvoiced: z.string().optional().describe('What is still to invoice, drafts included.'),
    margin: z.string().optional().describe('invoiced + uninvoiced - cost'),
    days: z.array(projectDaySchema).describe('Each date with time or cost, in ascending order.'),
  })
  .meta({ id: 'ProjectFinances' });

export type ProjectDay = z.infer<typeof projectDaySchema>;
export type ProjectFinances = z.infer<typeof projectFinancesSchema>;
