import { z } from 'zod';
import { BILL_KINDS, BILL_STATUS_FILTERS } from '../../domain/bills.ts';
import { MAX_SPLIT_COUNT } from '../../domain/splits.ts';
import {
  amountField,
  currencyField,
  dateField,
  exchangeRateField,
  idField,
  listQuerySchema,
  nameField,
  noteField,
  percentField,
} from '../../http/fields.ts';

const positiveAmountField = amountField.refine(
  amount => Number(amount) > 0,
  'Expected an amount above 0.',
);

const splitSchema = z
  .object({
    id: z.string(),
    projectId: z.string().nullable().describe('Null for company overhead.'),
    projectName: z.string().nullable(),
    accountName: z.string().nullable(),
    amount: z.string().describe("With VAT, in the bill's currency."),
    net: z.string().describe("Before VAT, in the bill's currency."),
    billable: z.boolean(),
    invoiceId: z.string().nullable().describe('Set while an invoice locks the split.'),
  })
  .meta({ id: 'Split' });

export const billSchema = z
  .object({
    id: z.string(),
    kind: z.enum(BILL_KINDS),
    submitterId: z.string(),
    submitterName: z.string(),
    supplier: z.string(),
    description: z.string(),
    date: z.string(),
    dueDate: z.string().nullable(),
    paidDate: z.string().nullable().describe('For an expense, the date of its reimbursement.'),
    currency: z.string(),
    rateToBase: z.string(),
    amount: z.string().describe('With VAT.'),
    vatPct: z.string(),
    net: z.string().describe('Before VAT.'),
    receiptFileId: z.string().nullable(),
    receiptName: z.string().nullable(),
    receiptContentType: z.string().nullable(),
    receiptUrl: z.string().nullable().describe("Relative to the server's address."),
    splits: z.array(splitSchema),
  })
  .meta({ id: 'Bill' });

export const billSummarySchema = z
  .object({
    currency: z.string().describe('The base currency.'),
    count: z.int(),
    net: z.string(),
    total: z.string(),
    unpaidTotal: z.string(),
    unpaidBillCount: z.int(),
    unreimbursedCount: z.int(),
    overdueCount: z.int(),
  })
  .meta({ id: 'BillSummary' });

const splitInputSchema = z.strictObject({
  projectId: idField.nullish(),
  amount: positiveAmountField,
  billable: z.boolean().optional().describe('By default true on an hourly project.'),
});

export const billChangesSchema = z
  .strictObject({
    kind: z.enum(BILL_KINDS),
    submitterId: idField,
    supplier: nameField,
    description: noteField,
    date: dateField,
    dueDate: dateField.nullable(),
    paidDate: dateField.nullable(),
    currency: currencyField,
    rateToBase: exchangeRateField,
    amount: positiveAmountField,
    vatPct: percentField,
    receiptFileId: idField.nullable(),
    splits: z
      .array(splitInputSchema)
      .max(MAX_SPLIT_COUNT)
      .describe('Replaces every split. Invoiced splits must be repeated unchanged.'),
  })
  .partial();

export const newBillSchema = billChangesSchema
  .required({ kind: true, supplier: true, amount: true })
  .extend({ id: idField.optional() });

const filterFields = {
  kind: z.enum(BILL_KINDS).optional(),
  status: z.enum(BILL_STATUS_FILTERS).optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  projectId: idField
    .optional()
    .describe("Bills with a split on this project; sums count the project's share."),
  submitterId: idField.optional(),
};

export const billListQuerySchema = listQuerySchema.extend(filterFields);
export const billFilterSchema = listQuerySchema.pick({ search: true }).extend(filterFields);

export type Bill = z.infer<typeof billSchema>;
type Split = z.infer<typeof splitSchema>;
export type BillSummary = z.infer<typeof billSummarySchema>;
export type SplitInput = z.infer<typeof splitInputSchema>;
export type BillChanges = z.infer<typeof billChangesSchema>;
export type NewBill = z.infer<typeof newBillSchema>;
export type BillListQuery = z.infer<typeof billListQuerySchema>;
export type BillFilter = z.infer<typeof billFilterSchema>;

/** The stored columns of a bill. */
export type BillRecord = Omit<
  Bill,
  'submitterName' | 'receiptName' | 'receiptContentType' | 'receiptUrl' | 'splits'
>;
export type SplitRecord = Omit<Split, 'projectName' | 'accountName'>;
