import { getMonthRange } from '../../../server/src/domain/periods.ts';
import type { BillFilter } from '../../api/bills';
import type { BillListParams, BillView } from '../../types/routes/bills';

interface ViewDefinition {
  filter: BillFilter;
  emptyTitle: string;
  emptyMessage: string;
}

const ALL_VIEW: ViewDefinition = {
  filter: {},
  emptyTitle: 'No costs recorded',
  emptyMessage: 'Photograph a receipt and put it on a project. It works offline too.',
};

const VIEWS: Partial<Record<BillView, ViewDefinition>> = {
  bills: {
    filter: { kind: 'bill' },
    emptyTitle: 'No bills',
    emptyMessage: 'Record what suppliers charge the company.',
  },
  expenses: {
    filter: { kind: 'expense' },
    emptyTitle: 'No expenses',
    emptyMessage: 'What people pay out of their own pocket shows here.',
  },
  unpaid: {
    filter: { kind: 'bill', status: 'unpaid' },
    emptyTitle: 'Nothing to pay',
    emptyMessage: 'A bill stays here until you mark it as paid.',
  },
  overdue: {
    filter: { status: 'overdue' },
    emptyTitle: 'Nothing overdue',
    emptyMessage: 'No bill is past its due date.',
  },
  reimburse: {
    filter: { kind: 'expense', status: 'unpaid' },
    emptyTitle: 'Nothing to reimburse',
    emptyMessage: 'An expense stays here until it is paid back.',
  },
};

export function getViewDefinition({ view }: BillListParams): ViewDefinition {
  return (view && VIEWS[view]) ?? ALL_VIEW;
}

/** The part of the filter that every view shares. */
export function buildScopeFilter({ month, projectId }: BillListParams): BillFilter {
  return { ...(month && getMonthRange(month)), projectId };
}
