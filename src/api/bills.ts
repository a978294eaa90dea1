import { isBillOverdue } from '../../server/src/domain/bills.ts';
import type { LocalFile } from '../services/deviceServices';
import type { Schemas } from '../types/api';
import { createDeleteEffect, createInsertEffect, createUpdateEffect, type Change } from './changes';
import {
  definePagedQuery,
  defineQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ListFilter, type RequestBody } from './request';

export type Bill = Schemas['Bill'];
export type Split = Schemas['Split'];
export type BillSummary = Schemas['BillSummary'];
export type BillFilter = ListFilter<'/bills/summary'>;

/** The writable fields of a bill, with whole splits so that a queued change can show them. */
export type BillFields = Omit<RequestBody<'patch', '/bills/{id}'>, 'splits'> & { splits?: Split[] };

interface BillEdit {
  fields: BillFields;
  /** Fields that the server derives, as they show until it answers. */
  derivedFields?: Partial<Bill>;
  receipt?: LocalFile | null;
}

const BILL_TABLES = ['bills', 'projects', 'members'] as const;

function matchesFilter(bill: Bill, filter: BillFilter, today: string): boolean {
  const { kind, status, from, to, projectId, submitterId } = filter;
  const isPaid = bill.paidDate !== null;
  const matchesByStatus = { paid: isPaid, unpaid: !isPaid, overdue: isBillOverdue(bill, today) };
  return (
    (!kind || bill.kind === kind) &&
    (!status || matchesByStatus[status]) &&
    (!from || bill.date >= from) &&
    (!to || bill.date <= to) &&
    (!submitterId || bill.submitterId === submitterId) &&
    (!projectId || bill.splits.some(split => split.projectId === projectId))
  );
}

export function getBillListQuery(filter: BillFilter, today: string): PagedQueryDefinition<Bill> {
  return definePagedQuery(createRequest('get', '/bills', { query: filter }), BILL_TABLES, {
    matchesRow: bill => matchesFilter(bill, filter, today),
    compareRows: (first, second) => second.date.localeCompare(first.date),
  });
}

export function getBillSummaryQuery(filter: BillFilter): QueryDefinition<BillSummary> {
  return defineQuery(createRequest('get', '/bills/summary', { query: filter }), ['bills']);
}

export function getBillQuery(id: string): RecordQueryDefinition<Bill> {
  return defineRecordQuery(createRequest('get', '/bills/{id}', { path: { id } }), BILL_TABLES);
}

function buildBody({ splits, ...fields }: BillFields): RequestBody<'patch', '/bills/{id}'> {
  if (!splits) {
    return fields;
  }
  const splitInputs = splits.map(({ projectId, amount, billable }) => ({
    projectId,
    amount,
    billable,
  }));
  return { ...fields, splits: splitInputs };
}

function buildAttachment(receipt: BillEdit['receipt']): Change['attachment'] {
  return receipt ? { file: receipt, field: 'receiptFileId' } : undefined;
}

/** `bill` is the new row as it shows until the server answers. */
export function createBill(bill: Bill, { fields, receipt }: BillEdit): Change {
  const { id, kind, supplier, amount } = bill;
  const body = { ...buildBody(fields), id, kind, supplier, amount };
  return {
    label: `New ${kind} from ${supplier}`,
    request: createRequest('post', '/bills', { body }),
    effects: [createInsertEffect('bills', bill)],
    attachment: buildAttachment(receipt),
  };
}

export function updateBill(bill: Bill, { fields, derivedFields, receipt }: BillEdit): Change {
  return {
    label: `Edit of the ${bill.kind} from ${bill.supplier}`,
    request: createRequest('patch', '/bills/{id}', {
      path: { id: bill.id },
      body: buildBody(fields),
    }),
    effects: [createUpdateEffect('bills', bill, { ...fields, ...derivedFields })],
    attachment: buildAttachment(receipt),
  };
}

export function deleteBill(bill: Bill): Change {
  return {
    label: `Deletion of the ${bill.kind} from ${bill.supplier}`,
    request: createRequest('delete', '/bills/{id}', { path: { id: bill.id } }),
    effects: [createDeleteEffect('bills', bill)],
  };
}
