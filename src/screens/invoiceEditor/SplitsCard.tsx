import { useFormikContext } from 'formik';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { buildSplitLine, type BillableSplit } from '../../../server/src/domain/workLines.ts';
import { markWorkNonBillable, type UninvoicedWork } from '../../api/invoices';
import { describeBill } from '../../components/invoices/invoiceLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Card, CardHeader } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { IncrementalList } from './IncrementalList';
import { getConversion } from './selectedWork';
import type { CreatorValues } from './creatorValues';

function SplitRow({ split, work }: { split: BillableSplit; work: UninvoicedWork }): ReactElement {
  const { values, setFieldValue } = useFormikContext<CreatorValues>();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const { description, unitPrice } = buildSplitLine(split, getConversion(work, values));
  const amount = formatMoney(unitPrice, work.currency);
  const isIncluded = !values.excludedSplitIds.includes(split.id);

  function setIncluded(isChecked: boolean): void {
    const otherIds = values.excludedSplitIds.filter(id => id !== split.id);
    void setFieldValue('excludedSplitIds', isChecked ? otherIds : [...otherIds, split.id]);
  }

  async function confirmNonBillable(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Don’t bill ${amount}?`,
      message: `It stays a cost of ${split.projectName}, and won’t be offered for invoices.`,
      confirmLabel: 'Do not bill',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(markWorkNonBillable({ timeEntryIds: [], splitIds: [split.id] }));
      showToast('Marked as not billable');
    }
  }

  return (
    <ListRow
      title={description}
      subtitle={joinParts([
        describeBill(split),
        split.currency !== work.currency && formatMoney(split.net, split.currency),
        !values.project && split.projectName,
      ])}
      leadingControl={
        <Checkbox label={`Include ${description}`} isChecked={isIncluded} onChange={setIncluded} />
      }
      trailing={
        isIncluded ? <Text variant="strong">{amount}</Text> : <Text color="secondary">Later</Text>
      }
      trailingControl={
        <ActionMenu
          title={description}
          label={`Actions for ${description}`}
          actions={[
            isIncluded && {
              label: 'Leave for later',
              icon: CalendarClock,
              onPress: () => setIncluded(false),
            },
            { label: 'Do not bill', icon: Ban, isDestructive: true, onPress: confirmNonBillable },
          ]}
          isPlain
        />
      }
    />
  );
}

export function SplitsCard({ work }: { work: UninvoicedWork }): ReactElement {
  return (
    <Card>
      <CardHeader title="Bills and expenses" subtitle="Passed on at cost, before VAT" />
      <IncrementalList
        items={work.splits}
        renderItem={split => <SplitRow key={split.id} split={split} work={work} />}
      />
    </Card>
  );
}
