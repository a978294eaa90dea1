import { listAccounts } from '../accounts/queries.ts';
import { accountListQuerySchema } from '../accounts/schemas.ts';
import { listActivities } from '../activities/queries.ts';
import { activityListQuerySchema } from '../activities/schemas.ts';
import { listBills } from '../bills/listQueries.ts';
import { billListQuerySchema } from '../bills/schemas.ts';
import { listContacts } from '../contacts/queries.ts';
import { contactListQuerySchema } from '../contacts/schemas.ts';
import { listDeals } from '../deals/queries.ts';
import { dealListQuerySchema } from '../deals/schemas.ts';
import { listInvoices } from '../invoices/listQueries.ts';
import { invoiceListQuerySchema } from '../invoices/schemas.ts';
import { listOrders } from '../orders/queries.ts';
import { orderListQuerySchema } from '../orders/schemas.ts';
import { listProducts } from '../products/queries.ts';
import { productListQuerySchema } from '../products/schemas.ts';
import { listProjects } from '../projects/queries.ts';
import { projectListQuerySchema } from '../projects/schemas.ts';
import { listQuotes } from '../quotes/listQueries.ts';
import { quoteListQuerySchema } from '../quotes/schemas.ts';
import { listTasks } from '../tasks/queries.ts';
import { taskListQuerySchema } from '../tasks/schemas.ts';
import { listTimeEntries } from '../timeEntries/queries.ts';
import { timeEntryListQuerySchema } from '../timeEntries/schemas.ts';
import { BILL_COLUMNS, INVOICE_COLUMNS } from './financeColumns.ts';
import { defineListExportRoute } from './listRoute.ts';
import {
  ACCOUNT_COLUMNS,
  ACTIVITY_COLUMNS,
  CONTACT_COLUMNS,
  DEAL_COLUMNS,
  ORDER_COLUMNS,
  PRODUCT_COLUMNS,
  QUOTE_COLUMNS,
} from './salesColumns.ts';
import { PROJECT_COLUMNS, TASK_COLUMNS, TIME_ENTRY_COLUMNS } from './workColumns.ts';

const PAGING_FIELDS = { limit: true, cursor: true } as const;

export const listExportRoutes = [
  defineListExportRoute({
    operationId: 'exportAccounts',
    resourceName: 'accounts',
    permission: 'workspace:use',
    filterSchema: accountListQuerySchema.omit(PAGING_FIELDS),
    listPage: listAccounts,
    columns: ACCOUNT_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportContacts',
    resourceName: 'contacts',
    permission: 'workspace:use',
    filterSchema: contactListQuerySchema.omit(PAGING_FIELDS),
    listPage: listContacts,
    columns: CONTACT_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportDeals',
    resourceName: 'deals',
    permission: 'sales:read',
    filterSchema: dealListQuerySchema.omit(PAGING_FIELDS),
    listPage: listDeals,
    columns: DEAL_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportActivities',
    resourceName: 'activities',
    permission: 'workspace:use',
    filterSchema: activityListQuerySchema.omit(PAGING_FIELDS),
    listPage: listActivities,
    columns: ACTIVITY_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportQuotes',
    resourceName: 'quotes',
    permission: 'sales:read',
    filterSchema: quoteListQuerySchema.omit(PAGING_FIELDS),
    listPage: listQuotes,
    columns: QUOTE_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportProducts',
    resourceName: 'products',
    permission: 'products:read',
    filterSchema: productListQuerySchema.omit(PAGING_FIELDS),
    listPage: listProducts,
    columns: PRODUCT_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportOrders',
    resourceName: 'orders',
    permission: 'sales:read',
    filterSchema: orderListQuerySchema.omit(PAGING_FIELDS),
    listPage: listOrders,
    columns: ORDER_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportProjects',
    resourceName: 'projects',
    permission: 'workspace:use',
    filterSchema: projectListQuerySchema.omit(PAGING_FIELDS),
    listPage: listProjects,
    columns: PROJECT_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportTasks',
    resourceName: 'tasks',
    permission: 'workspace:use',
    filterSchema: taskListQuerySchema.omit(PAGING_FIELDS),
    listPage: listTasks,
    columns: TASK_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportTimeEntries',
    resourceName: 'time-entries',
    permission: 'workspace:use',
    filterSchema: timeEntryListQuerySchema.omit(PAGING_FIELDS),
    listPage: listTimeEntries,
    columns: TIME_ENTRY_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportInvoices',
    resourceName: 'invoices',
    permission: 'invoices:read',
    filterSchema: invoiceListQuerySchema.omit(PAGING_FIELDS),
    listPage: listInvoices,
    columns: INVOICE_COLUMNS,
  }),
  defineListExportRoute({
    operationId: 'exportBills',
    resourceName: 'bills',
    permission: 'workspace:use',
    filterSchema: billListQuerySchema.omit(PAGING_FIELDS),
    listPage: listBills,
    columns: BILL_COLUMNS,
  }),
];
