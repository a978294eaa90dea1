import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateDocumentTotals } from '../../../server/src/domain/totals.ts';
import { updateInvoice, type Invoice } from '../../api/invoices';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { listNextRuns, listRepeatedLines } from './recurrenceText';

export function RecurrenceCard({
  invoice,
  onChange,
}: {
  invoice: Invoice;
  onChange(): void;
}): ReactElement {
  const { recurrence, recurrenceEndDate, currency } = invoice;
  const { tw } = useTheme();
  const { can } = useSession();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const { total } = calculateDocumentTotals(listRepeatedLines(invoice), currency);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Stop repeating this invoice?',
      message: `No more drafts are created for ${invoice.accountName}. Existing invoices stay as they are.`,
      confirmLabel: 'Stop repeating',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(updateInvoice(invoice.id, { recurrence: 'none' }));
      showToast('The invoice no longer repeats');
    }
  }

  return (
    <Card>
      <CardHeader
        title={`Repeats ${recurrence}`}
        subtitle={recurrenceEndDate ? `Until ${formatDate(recurrenceEndDate)}` : 'No end date'}
        trailing={
          can('invoices:edit') && (
            <View style={tw`flex-row`}>
              <Button label="Change" variant="link" onPress={onChange} />
              <Button label="Stop" variant="link" onPress={confirmStop} />
            </View>
          )
        }
      />
      {listNextRuns(invoice).map((runDate, index) => (
        <ListRow
          key={runDate}
          leading={<IconTile icon={Repeat} tone={index === 0 ? 'accent' : 'neutral'} />}
          title={formatDate(runDate)}
          subtitle={index === 0 ? 'Next draft' : undefined}
          trailing={<Text variant="strong">{formatMoney(total, currency)}</Text>}
        />
      ))}
    </Card>
  );
}
