import { z } from 'zod';

const revenueSchema = z
  .object({ month: z.string(), net: z.string(), gross: z.string(), invoiceCount: z.int() })
  .meta({ id: 'Revenue' });

const openBalanceSchema = z.object({ balance: z.string(), invoiceCount: z.int() });

const receivablesSchema = z
  .object({
    outstanding: openBalanceSchema.describe('Includes the overdue invoices.'),
    overdue: openBalanceSchema,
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
  .object({
    net: z.string(),
    minutes: z.int(),
    projectCount: z.int(),
    topProjects: z.array(projectTimeSchema.extend({ net: z.string() })),
  })
  .meta({ id: 'ReadyToInvoice' });

const dayHoursSchema = z
  .object({ date: z.string(), minutes: z.int(), billableMinutes: z.int() })
  .meta({ id: 'DayHours' });

const firstUseSchema = z
  .object({
    hasCompanyAddress: z.boolean(),
    hasColleague: z.boolean(),
    hasAccount: z.boolean(),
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
    revenueByMonth: z.array(revenueSchema).optional().describe('Oldest month first.'),
    receivables: receivablesSchema.optional(),
    readyToInvoice: readyToInvoiceSchema.optional(),
  })
  .meta({ id: 'Dashboard' });

export type Revenue = z.infer<typeof revenueSchema>;
export type Receivables = z.infer<typeof receivablesSchema>;
export type MonthHours = z.infer<typeof monthHoursSchema>;
export type ReadyToInvoice = z.infer<typeof readyToInvoiceSchema>;
export type DayHours = z.infer<typeof dayHoursSchema>;
export type FirstUse = z.infer<typeof firstUseSchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
