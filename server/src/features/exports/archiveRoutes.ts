import { z } from 'zod';
import { dateField } from '../../http/fields.ts';
import { defineManualRoute } from '../../http/route.ts';
import { generateAccountingEntries } from './accountingEntries.ts';
import { runExportTransaction } from './exportTransaction.ts';
import { generateWorkspaceEntries } from './workspaceEntries.ts';
import { sendZip, ZIP_CONTENT_TYPE } from './zip.ts';

const periodSchema = z
  .strictObject({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'Expected a date on or after from.',
  });

export const archiveRoutes = [
  defineManualRoute({
    operationId: 'exportAccounting',
    summary: "Download a period's invoices, VAT by rate, payments and bills as CSV files in a ZIP",
    method: 'get',
    path: '/exports/accounting',
    permission: 'costs:read',
    query: periodSchema,
    contentType: ZIP_CONTENT_TYPE,
    handler: input =>
      runExportTransaction(input, transaction =>
        sendZip(
          input.response,
          `accounting-${input.query.from}-to-${input.query.to}.zip`,
          generateAccountingEntries(transaction, input.query),
        ),
      ),
  }),
  defineManualRoute({
    operationId: 'exportWorkspace',
    summary: "Download all of the workspace's records and files, without secrets, as a ZIP",
    method: 'get',
    path: '/exports/workspace',
    permission: 'settings:edit',
    contentType: ZIP_CONTENT_TYPE,
    handler: input =>
      runExportTransaction(input, transaction =>
        sendZip(
          input.response,
          `workspace-${transaction.today}.zip`,
          generateWorkspaceEntries(transaction, input.dependencies.fileStorage),
        ),
      ),
  }),
];
