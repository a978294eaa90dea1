import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { REPORT_PAGE_SIZE } from '../../domain/reports.ts';
import { dateField, shortTextField } from '../../http/fields.ts';

const formatSchema = z
  .enum(['text', 'date', 'money', 'hours', 'percent', 'number'])
  .describe('Money is in the base currency, and hours are decimal.')
  .meta({ id: 'ReportFormat' });

const linkSchema = z
  .object({ type: z.enum(['account', 'bill', 'invoice', 'member', 'project']), id: z.string() })
  .meta({ id: 'ReportLink' });

const metricSchema = z.object({
  label: z.string(),
  format: formatSchema,
  value: z.string().nullable(),
});

const barSchema = z.object({
  key: z.string(),
  label: z.string(),
  title: z.string(),
  values: z.array(z.string()).describe('One value per series.'),
  closingBalance: z.string().optional(),
  link: linkSchema.optional(),
});

const chartSchema = z.object({
  layout: z.enum(['stacked', 'grouped', 'ranking']),
  title: z.string(),
  format: formatSchema,
  series: z.array(z.string()),
  bars: z.array(barSchema),
});

const columnSchema = z.object({
  key: z.string(),
  label: z.string(),
  format: formatSchema,
  isPrimary: z.boolean().optional().describe("Marks a row's main figure."),
  isSummed: z.boolean().optional(),
});

const cellsSchema = z.record(z.string(), z.string().nullable());

const rowSchema = z.object({
  barKey: z.string().optional().describe('The bar that the row counts in.'),
  link: linkSchema.optional(),
  cells: cellsSchema.describe('By column key.'),
});

export const reportSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    metrics: z.array(metricSchema),
    chart: chartSchema,
    columns: z.array(columnSchema).describe('The first column names the row.'),
    rows: z.array(rowSchema),
    rowCount: z.int().describe('Of all pages.'),
    totals: cellsSchema.describe('Of the summed columns, over all pages.'),
  })
  .meta({ id: 'Report' });

export const reportFilterSchema = z.strictObject({
  from: dateField.optional(),
  to: dateField.optional(),
  barKey: shortTextField.optional().describe('Limits the rows to those of one bar.'),
});

export const reportQuerySchema = reportFilterSchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(REPORT_PAGE_SIZE),
  offset: z.coerce.number().int().min(0).default(0),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportBar = z.infer<typeof barSchema>;
export type ReportColumn = z.infer<typeof columnSchema>;
export type ReportLink = z.infer<typeof linkSchema>;
export type ReportRow = z.infer<typeof rowSchema>;
export type ReportFilter = z.infer<typeof reportFilterSchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;

/** What a report's builder returns: all rows of the period. */
export type ReportContent = Pick<Report, 'metrics' | 'chart' | 'columns' | 'rows'>;
