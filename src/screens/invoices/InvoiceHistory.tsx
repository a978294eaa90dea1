import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInvoiceEventsQuery, type Invoice, type InvoiceEvent } from '../../api/invoices';
import { describeWorkCounts } from '../../components/invoices/invoiceLabels';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { Tone } from '../../theme/palette';
import { formatInstant } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

interface EventPresentation {
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

function presentEvent(event: InvoiceEvent, currency: string): EventPresentation {
  const entries = describeWorkCounts(event.timeEntryCount ?? 0, event.splitCount ?? 0);
  const kind = event.amount?.startsWith('-') ? 'Refund' : 'Payment';
  const amount = formatMoney(event.amount?.replace('-', '') ?? '0', currency);
  const presentationsByType: Record<InvoiceEvent['type'], EventPresentation> = {
    created: { title: 'Draft created', icon: FilePlus, tone: 'neutral' },
    sent: { title: 'Invoice sent', icon: Send, tone: 'info' },
    mailed: { title: 'Sent by e-mail', icon: Mail, tone: 'info' },
    reminded: { title: `Reminder of ${amount} sent`, icon: BellRing, tone: 'warning' },
    scheduled: { title: 'Sending scheduled', icon: CalendarClock, tone: 'accent' },
    unscheduled: { title: 'Schedule cancelled', icon: CalendarX, tone: 'neutral' },
    recurrence_set: { title: 'Set to repeat', icon: Repeat, tone: 'accent' },
    recurrence_stopped: { title: 'No longer repeats', icon: Repeat, tone: 'neutral' },
    credited: { title: `${amount} credited`, icon: FileMinus, tone: 'warning' },
    written_off: { title: `${amount} written off`, icon: FileMinus, tone: 'warning' },
    voided: { title: 'Invoice voided', icon: Ban, tone: 'danger' },
    time_linked: { title: `${entries} locked`, icon: Lock, tone: 'neutral' },
    time_released: { title: `${entries} released`, icon: LockOpen, tone: 'neutral' },
    payment_recorded: { title: `${kind} of ${amount} recorded`, icon: Banknote, tone: 'success' },
    payment_changed: { title: `${kind} edited, now ${amount}`, icon: Pencil, tone: 'neutral' },
    payment_deleted: { title: `${kind} of ${amount} deleted`, icon: Trash, tone: 'neutral' },
  };
  return presentationsByType[event.type];
}

function EventRow({ event, currency }: { event: InvoiceEvent; currency: string }): ReactElement {
  const { tw } = useTheme();
  const { title, icon, tone } = presentEvent(event, currency);
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconTile icon={icon} tone={tone} />
      <View style={tw`flex-1`}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">
          {joinParts([formatInstant(event.createdAt), event.memberName])}
        </Text>
      </View>
    </View>
  );
}

export function InvoiceHistory({ invoice }: { invoice: Invoice }): ReactElement {
  const { tw } = useTheme();
  const query = useApiQuery(getInvoiceEventsQuery(invoice.id));
  return (
    <Card>
      <CardHeader title="History" />
      <QueryView query={query} subject="the history" skeletonRowCount={2}>
        {({ items }) => (
          <View style={tw`gap-3 px-4 pb-4`}>
            {items.map(event => (
              <EventRow key={event.id} event={event} currency={invoice.currency} />
            ))}
          </View>
        )}
      </QueryView>
    </Card>
  );
}
