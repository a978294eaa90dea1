import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { InvoiceStatusFilter } from '../../../server/src/domain/invoices.ts';
import type { InvoiceListItem, InvoiceSummary } from '../../api/invoices';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { InvoiceListParams } from '../../types/routes/invoices';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

interface InvoiceFilterBarProps {
  params: InvoiceListParams;
  /** Supplies the counts of the states that need attention. */
  summary: InvoiceSummary | undefined;
  /** Supplies the name of the account or project that the list is narrowed to. */
  firstInvoice: InvoiceListItem | undefined;
  onChange(changes: InvoiceListParams): void;
}

export function InvoiceFilterBar(props: InvoiceFilterBarProps): ReactElement {
  const { params, summary, firstInvoice, onChange } = props;
  const { paidMonth, accountId, projectId } = params;
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const status = paidMonth ? 'paid' : params.status;

  function appendCount(label: string, countedStatus: InvoiceStatusFilter): string {
    const count = summary?.byStatus[countedStatus].count ?? 0;
    return count > 0 ? `${label} ${formatNumber(count)}` : label;
  }

  const scopeLabel = joinParts([
    paidMonth && `Paid in ${formatDate(paidMonth, 'MMMM yyyy')}`,
    accountId && (firstInvoice?.accountName ?? 'One account'),
    projectId && (firstInvoice?.projectName ?? 'One project'),
  ]);

  return (
    <View style={tw.style(isWide && 'flex-row justify-between gap-2')}>
      <ChipGroup<InvoiceStatusFilter | 'all'>
        label="State"
        options={[
          { value: 'all', label: 'All' },
          { value: 'draft', label: appendCount('Draft', 'draft') },
          { value: 'scheduled', label: appendCount('Scheduled', 'scheduled') },
          { value: 'sent', label: appendCount('Sent', 'sent') },
          { value: 'overdue', label: appendCount('Overdue', 'overdue') },
          { value: 'paid', label: 'Paid' },
          { value: 'void', label: 'Void' },
          { value: 'recurring', label: 'Recurring' },
        ]}
        value={status ?? 'all'}
        onChange={value =>
          onChange({ status: value === 'all' ? undefined : value, paidMonth: undefined })
        }
      />
      {scopeLabel ? (
        <View style={tw`flex-row`}>
          <Chip
            label={scopeLabel}
            icon={X}
            onPress={() =>
              onChange({ status, paidMonth: undefined, accountId: undefined, projectId: undefined })
            }
          />
        </View>
      ) : null}
    </View>
  );
}
