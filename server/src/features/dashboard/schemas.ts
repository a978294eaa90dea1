import { z } from 'zod';
import { pipelineSummarySchema } from '../deals/schemas.ts';
import { goalSchema } from '../goals/schemas.ts';
import { quoteSummarySchema } from '../quotes/schemas.ts';

const revenueSchema = z
  .object({ month: z.string(), net: z.string(), gross: z.string(), invoiceCount: z.int() })
  .meta({ id: 'Revenue' });

const openBalanceSchema = z.object({ balance: z.string(), invoiceCount: z.int() });

const receivablesSchema = z
  .object({
    outstanding: openBalanceSchema.describe('Includes the overdue invoices.'),
    overdue: openBalanceSchema,
    longestOverdueDayCount: z.int(),
    draftCount: z.int(),
  })
  .meta({ id: 'Receivables' });

const projectTimeSchema = z.object({ id: z.string(), name: z.string(), minutes: z.int() });

const monthHoursSchema = z
  .object({
    minutes: z.int(),
    billableMinutes: z.int(),
    projectCount: z.int(),
    topProjects: z.array(projectTimeSchema),
  })
  .meta({ id: 'MonthHours' });

const readyToInvoiceSchema = z
  .object({ net: z.string(), accountCount: z.int() })
  .meta({ id: 'ReadyToInvoice' });

const expenditureSchema = z
  .object({ month: z.string(), net: z.string(), gross: z.string(), billCount: z.int() })
  .meta({ id: 'Expenditure' });

const payablesSchema = z
  .object({ overdueCount: z.int(), unreimbursedCount: z.int() })
  .meta({ id: 'Payables' });

const quoteFiguresSchema = quoteSummarySchema
  .extend({ pendingAccountNames: z.array(z.string()).describe('Of the newest pending quotes.') })
  .meta({ id: 'QuoteFigures' });

const forecastMonthSchema = z
  .object({ month: z.string(), scheduled: z.string(), uninvoiced: z.string(), total: z.string() })
  .meta({ id: 'ForecastMonth' });

const dayHoursSchema = z
  .object({ date: z.string(), minutes: z.int(), billableMinutes: z.int() })
  .meta({ id: 'DayHours' });

const budgetWarningSchema = z
  .object({
    projectId: z.string(),
    projectName: z.string(),
    usedPct: z.number().describe('Of the hour or cost budget, whichever is higher; rounded down.'),
    isOverBudget: z.boolean(),
  })
  .meta({ id: 'BudgetWarning' });

const firstUseSchema = z
  .object({
    hasCompanyAddress: z.boolean(),
    hasColleague: z.boolean(),
    hasAccount: z.boolean(),
    hasDeal: z.boolean().optional(),
    hasProject: z.boolean(),
    hasTimeEntry: z.boolean(),
    hasSentInvoice: z.boolean().optional(),
  })
  .meta({ id: 'FirstUse' });

export const dashboardSchema = z
  .object({
    today: z.string(),
    firstUse: firstUseSchema,
    teamHours: monthHoursSchema,
    ownHours: monthHoursSchema,
    ownWeek: z.array(dayHoursSchema).describe('Monday to Sunday of the current week.'),
    revenue: revenueSchema.optional(),
    expenditure: expenditureSchema.optional(),
    pipeline: pipelineSummarySchema.optional(),
    goals: z.array(goalSchema).optional().describe('Of the current month.'),
    forecast: z.array(forecastMonthSchema).optional().describe('This month and the next five.'),
    quotes: quoteFiguresSchema.optional(),
    budgetWarnings: z.array(budgetWarningSchema).optional(),
    payables: payablesSchema.optional(),
    receivables: receivablesSchema.optional(),
    readyToInvoice: readyToInvoiceSchema.optional(),
  })
  .meta({ id: 'Dashboard' });

export type Revenue = z.infer<typeof revenueSchema>;
export type Expenditure = z.infer<typeof expenditureSchema>;
export type Payables = z.infer<typeof payablesSchema>;
export type QuoteFigures = z.infer<typeof quoteFiguresSchema>;
export type Receivables = z.infer<typeof receivablesSchema>;
export type MonthHours = z.infer<typeof monthHoursSchema>;
export type ReadyToInvoice = z.infer<typeof readyToInvoiceSchema>;
export type DayHours = z.infer<typeof dayHoursSchema>;
export type BudgetWarning = z.infer<typeof budgetWarningSchema>;
export type FirstUse = z.infer<typeof firstUseSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
