import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { TimeEntry } from '../../api/timeEntries';
import { getEntryContext, getEntryTitle } from '../../components/time/entryText';
import { TimerTile } from '../../components/timer/TimerButton';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { useTimerActions } from '../../hooks/useTimerActions';
import type { LocalRow } from '../../types/api';
import { joinParts } from '../../utils/text';

interface TimeEntryRowProps {
  entry: LocalRow<TimeEntry>;
  /** A row of the member's own list offers a restart; any other names its member. */
  isOwnList: boolean;
  showsProject: boolean;
  onOpen(entry: TimeEntry): void;
}

// Memoized, because each start and stop of the timer renders the list.
export const TimeEntryRow = memo(function TimeEntryRow(props: TimeEntryRowProps): ReactElement {
  const { entry, isOwnList, showsProject, onOpen } = props;
  const { isCompact } = useLayout();
  const { startTracking } = useTimerActions();
  const title = getEntryTitle(entry);

  return (
    <ListRow
      title={title}
      subtitle={joinParts([
        !isOwnList && entry.memberName,
        showsProject && getEntryContext(entry),
        !entry.billable && 'not billable',
        entry.taskTitle && entry.note,
      ])}
      leading={!isOwnList && !isCompact && <Avatar name={entry.memberName} size={32} />}
      trailing={
        <>
          {entry.isPending && <PendingBadge />}
          {entry.invoiceId !== null && !entry.isPending && <Badge label="Invoiced" icon={Lock} />}
          {entry.isInvoicedExternally && !entry.isPending && <Badge label="Invoiced" />}
          <Text variant="strong">{formatMinutes(entry.minutes)}</Text>
        </>
      }
      trailingControl={isOwnList && <TimerTile name={title} onPress={() => startTracking(entry)} />}
      onPress={() => onOpen(entry)}
    />
  );
});
