import { getCreditNotesQuery, type CreditNote } from '../../api/creditNotes';
import type { InvoiceFilter, InvoiceListItem } from '../../api/invoices';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { PagedState } from '../../hooks/usePagedQuery';

/** A month's paid invoices start with the credit notes deducted in it, so the rows sum to its revenue. */
export function useListRows(
  invoices: PagedState<InvoiceListItem>,
  { paidFrom, paidTo, accountId, projectId, search }: InvoiceFilter,
): PagedState<InvoiceListItem | CreditNote> {
  const creditNotes = useApiQuery(
    getCreditNotesQuery({ paidFrom, paidTo, accountId, projectId, search }),
    {
      enabled: Boolean(paidFrom),
      keepsPreviousData: true,
    },
  );
  if (!paidFrom || !invoices.data) {
    return invoices;
  }
  return creditNotes.data
    ? { ...invoices, data: [...creditNotes.data.items, ...invoices.data] }
    : { ...invoices, ...creditNotes, data: undefined };
}
