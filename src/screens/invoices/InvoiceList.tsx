import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  getInvoiceSummaryQuery,
  type InvoiceFilter,
  type InvoiceListItem,
} from '../../api/invoices';
import { ImportButton } from '../../components/imports/ImportButton';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { PagedList } from '../../components/states/PagedList';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { Action } from '../../types/action';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { CreditNoteRow } from './CreditNoteRow';
import { describeListSum } from './listFilters';
import { useListRows } from './useListRows';

const EMPTY_STATES = {
  all: {
    title: 'No invoices yet',
    message: 'Turn tracked time into an invoice, or write your own lines.',
  },
  draft: { title: 'No drafts', message: 'A new invoice stays here until you send it.' },
  scheduled: { title: 'Nothing scheduled', message: 'No invoice is waiting for its date.' },
  sent: { title: 'Nothing outstanding', message: 'Sent invoices stay here until they are paid.' },
  overdue: { title: 'Nothing overdue', message: 'No invoice is past its due date.' },
  paid: { title: 'No paid invoices', message: 'An invoice moves here once its payments cover it.' },
  recurring: {
    title: 'No recurring invoices',
    message: 'Open an invoice and choose Repeat to get a new draft every month or quarter.',
  },
  void: { title: 'No void invoices', message: 'An invoice that you cancel is kept here.' },
};

interface InvoiceListProps {
  query: PagedState<InvoiceListItem>;
  filter: InvoiceFilter;
  selectedId: string | undefined;
  createAction: Action | false;
  onOpen(invoiceId: string): void;
}

export function InvoiceList(props: InvoiceListProps): ReactElement {
  const { query, filter, selectedId, createAction, onOpen } = props;
  const { tw } = useTheme();
  const summary = useApiQuery(getInvoiceSummaryQuery(filter), { keepsPreviousData: true }).data;
  const rows = useListRows(query, filter);
  const action = !filter.status &&
    createAction && { ...createAction, label: 'Create first invoice' };

  return (
    <>
      {summary && summary.count + summary.creditNoteCount > 0 && (
        <View
          style={tw`flex-row items-center gap-3 border-t border-border bg-surface-muted px-4 py-2`}
        >
          <Text variant="overline">
            {joinParts(
              [
                formatCount(summary.count, 'invoice'),
                summary.creditNoteCount > 0 && formatCount(summary.creditNoteCount, 'credit note'),
              ],
              '\n',
            )}
          </Text>
          <Text variant="label" color="primary" style={tw`flex-1 text-right`}>
            {describeListSum(summary, filter.status)}
          </Text>
        </View>
      )}
      <PagedList
        key={filter.status}
        query={rows}
        subject="invoices"
        search={filter.search}
        empty={{
          icon: ReceiptText,
          action,
          ...EMPTY_STATES[filter.status ?? 'all'],
          children: !filter.status && <ImportButton kind="invoices" />,
        }}
        renderItem={row =>
          'invoiceId' in row ? (
            <CreditNoteRow creditNote={row} onPress={() => onOpen(row.invoiceId)} />
          ) : (
            <InvoiceRow
              invoice={row}
              isSelected={row.id === selectedId}
              onPress={() => onOpen(row.id)}
            />
          )
        }
      />
    </>
  );
}
