import type { z } from 'zod';
import type { Page, PageRequest } from '../../database/paging.ts';
import type { MemberTransaction } from '../../database/transaction.ts';
import type { Permission } from '../../domain/permissions.ts';
import { CSV_CONTENT_TYPE, sendCsv } from '../../http/csv.ts';
import { defineManualRoute, type Route } from '../../http/route.ts';
import { selectPermittedColumns, type ExportColumn } from './columns.ts';
import { runExportTransaction } from './exportTransaction.ts';
import { iteratePages } from './pages.ts';

interface ListExport<Filter, Row> {
  operationId: string;
  /** The list's path without the slash, such as `time-entries`. */
  resourceName: string;
  permission: Permission;
  filterSchema: z.ZodObject & z.ZodType<Filter>;
  /** The query of the list's own route, which applies the caller's visibility rules. */
  listPage: (
    transaction: MemberTransaction,
    query: NoInfer<Filter> & PageRequest,
  ) => Promise<Page<Row>>;
  columns: ExportColumn<Row>[];
}

export function defineListExportRoute<Filter, Row>(listExport: ListExport<Filter, Row>): Route {
  const { operationId, resourceName, permission, filterSchema, listPage, columns } = listExport;
  return defineManualRoute<unknown, Filter, unknown>({
    operationId,
    summary: `Download the rows of GET /${resourceName} as CSV`,
    method: 'get',
    path: `/exports/${resourceName}`,
    permission,
    query: filterSchema,
    contentType: CSV_CONTENT_TYPE,
    handler: input =>
      runExportTransaction(input, transaction =>
        sendCsv(input.response, {
          fileName: `${resourceName}-${transaction.today}.csv`,
          columns: selectPermittedColumns(columns, transaction.role),
          rows: iteratePages(page => listPage(transaction, { ...input.query, ...page })),
        }),
      ),
  });
}
