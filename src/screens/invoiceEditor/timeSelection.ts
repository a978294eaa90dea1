import { useFormikContext } from 'formik';
import Ban from 'lucide-react-native/icons/ban';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { markWorkNonBillable } from '../../api/invoices';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { Action } from '../../types/action';
import { formatCount } from '../../utils/numbers';
import type { CreatorValues } from './creatorValues';

type Entries = readonly { id: string; minutes: number }[];

export interface TimeSelection {
  isIncluded(entry: { id: string }): boolean;
  setIncluded(entries: Entries, isIncluded: boolean): void;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'time entry', 'time entries');
}

export function sumMinutes(entries: Entries): number {
  return entries.reduce((sum, entry) => sum + entry.minutes, 0);
}

export function formatTotalHours(entries: Entries): string {
  return `${formatMinutes(sumMinutes(entries))} h`;
}

/** Which entries the invoice takes. All are included until the user leaves them for later. */
export function useTimeSelection(): TimeSelection {
  const { values, setFieldValue } = useFormikContext<CreatorValues>();
  const excludedIds = new Set(values.excludedTimeEntryIds);
  return {
    isIncluded: entry => !excludedIds.has(entry.id),
    setIncluded(entries, isIncluded) {
      const changedIds = new Set(entries.map(entry => entry.id));
      const otherIds = values.excludedTimeEntryIds.filter(id => !changedIds.has(id));
      const ids = isIncluded ? otherIds : [...otherIds, ...changedIds];
      void setFieldValue('excludedTimeEntryIds', ids);
    },
  };
}

export function useDoNotBillAction(entries: Entries): Action {
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function confirmNonBillable(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Don’t bill ${formatTotalHours(entries)}?`,
      message: `${formatEntryCount(entries.length)} will stay in the time list as not billable, and won’t be offered for invoices.`,
      confirmLabel: 'Do not bill',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(
        markWorkNonBillable({ timeEntryIds: entries.map(entry => entry.id), splitIds: [] }),
      );
      showToast('Marked as not billable');
    }
  }

  return { label: 'Do not bill', icon: Ban, isDestructive: true, onPress: confirmNonBillable };
}
