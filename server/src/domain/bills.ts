export const BILL_KINDS = ['bill', 'expense'] as const;
/** `overdue` is the part of `unpaid` that is past its due date. */
export const BILL_STATUS_FILTERS = ['unpaid', 'overdue', 'paid'] as const;
export function isBillOverdue(
  { paidDate, dueDate }: { paidDate: string | null; dueDate: string | null },
  today: string,
): boolean {
  return paidDate === null && dueDate !== null && dueDate < today;
}
