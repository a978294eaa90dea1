import { z } from 'zod';
import { runReadTransaction } from '../../database/transaction.ts';
import { REPORT_NAMES } from '../../domain/reports.ts';
import { CSV_CONTENT_TYPE, sendCsv } from '../../http/csv.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { reportFilterSchema, reportQuerySchema, reportSchema } from './schemas.ts';
import { buildReport, createCsvColumn, getReportPage } from './service.ts';

const reportParamsSchema = z.object({ name: z.enum(REPORT_NAMES) });

export const reportRoutes = [
  defineRoute({
    operationId: 'getReport',
    summary: "A report's figures, chart and one page of its rows",
    method: 'get',
    path: '/reports/{name}',
    permission: 'costs:read',
    params: reportParamsSchema,
    query: reportQuerySchema,
    response: reportSchema,
    handler: ({ transaction, params, query }) => getReportPage(transaction, params.name, query),
  }),
  defineManualRoute({
    operationId: 'exportReport',
    summary: "All of a report's rows as CSV",
    method: 'get',
    path: '/reports/{name}/csv',
    permission: 'costs:read',
    params: reportParamsSchema,
    query: reportFilterSchema,
    contentType: CSV_CONTENT_TYPE,
    async handler({ dependencies, actor, params, query, response }) {
      const report = await runReadTransaction(dependencies, actor, transaction =>
        buildReport(transaction, params.name, query),
      );
      await sendCsv(response, {
        fileName: `${params.name}_${report.from}_${report.to}.csv`,
        columns: report.columns.map(column => createCsvColumn(column, actor.baseCurrency)),
        rows: report.rows,
      });
    },
  }),
];
