import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { TimeEntry } from '../../api/timeEntries';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { TimeEntryFormDialog } from './TimeEntryFormDialog';

interface TimeEntryDialogProps {
  entry: TimeEntry;
  onClose(): void;
}

/** The edit form, or the entry's details when it is locked or someone else's. */
export function TimeEntryDialog({ entry, onClose }: TimeEntryDialogProps): ReactElement {
  const { member, can } = useSession();
  const navigator = useNavigator();
  const { invoiceId, billRate } = entry;

  if (!invoiceId && (entry.memberId === member.id || can('time:editAll'))) {
    return <TimeEntryFormDialog row={entry} onClose={onClose} />;
  }
  return (
    <Dialog
      title={`${formatMinutes(entry.minutes)} on ${entry.projectName}`}
      subtitle={joinParts([entry.memberName, formatDate(entry.workDate, 'EEEE d MMMM yyyy')])}
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: 'Account', value: entry.accountName },
          { label: 'Task', value: entry.taskTitle },
          { label: 'Billing', value: entry.billable ? 'Billable' : 'Not billable' },
          {
            label: 'Hourly rate',
            value: entry.billable && billRate && formatMoney(billRate, entry.currency),
          },
          { label: 'Note', value: entry.note },
        ]}
      />
      {invoiceId ? (
        <Notice
          tone="neutral"
          icon={Lock}
          title="On an invoice, so it’s locked"
          message="Removing it from a draft, or voiding the invoice, unlocks it."
        >
          {can('invoices:read') && (
            <Button
              label="Open invoice"
              icon={ReceiptText}
              onPress={() => {
                onClose();
                navigator.navigate('InvoiceDetail', { invoiceId });
              }}
            />
          )}
        </Notice>
      ) : null}
    </Dialog>
  );
}
