import type { ReportName } from '../../server/src/domain/reports.ts';
import type { Schemas, TableName } from '../types/api';
import { defineQuery, type QueryDefinition } from './queries';
import { createRequest, type ApiRequest, type ListFilter } from './request';

export type Report = Schemas['Report'];
export type ReportColumn = Report['columns'][number];
export type ReportRow = Report['rows'][number];
export type ReportLink = Schemas['ReportLink'];

const INVOICE_TABLES = ['workspaces', 'accounts', 'invoices', 'payments'] as const;
const PROJECT_TABLES = [...INVOICE_TABLES, 'projects', 'timeEntries', 'bills'] as const;
const MEMBER_TABLES = ['members', 'projects', 'timeEntries', 'timeOff', 'bills'] as const;

const TABLES_BY_REPORT: Record<ReportName, readonly TableName[]> = {
  forecast: PROJECT_TABLES,
  'cash-flow': [...PROJECT_TABLES, 'fixedCosts', 'openingBalances'],
  receivables: INVOICE_TABLES,
  'income-by-month': INVOICE_TABLES,
  'income-by-account': INVOICE_TABLES,
  profitability: PROJECT_TABLES,
  utilization: MEMBER_TABLES,
  payroll: MEMBER_TABLES,
};

export function getReportQuery(
  name: ReportName,
  query: ListFilter<'/reports/{name}'>,
): QueryDefinition<Report> {
  const request = createRequest('get', '/reports/{name}', { path: { name }, query });
  return defineQuery(request, TABLES_BY_REPORT[name]);
}

export function exportReport(
  name: ReportName,
  query: ListFilter<'/reports/{name}/csv'>,
): ApiRequest {
  return createRequest('get', '/reports/{name}/csv', { path: { name }, query });
}
