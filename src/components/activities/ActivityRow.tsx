import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACTIVITY_TYPE_LABELS, getActivityTitle } from '../../../server/src/domain/activities.ts';
import type { Activity } from '../../api/activities';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useLayout } from '../../hooks/useLayout';
import type { LocalRow } from '../../types/api';
import { convertToDate, formatRelativeDate, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { PendingBadge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ACTIVITY_TYPE_STYLES } from './activityTypes';
import { getDueDate, isOverdue } from './dueTimes';

export interface ActivityRowHandlers {
  onOpen(activity: Activity): void;
  onChangeDone(activity: Activity, done: boolean): unknown;
}

interface ActivityRowProps extends ActivityRowHandlers {
  activity: LocalRow<Activity>;
  /** The record whose page lists the row, and which the row therefore does not name. */
  parent?: 'deal' | 'account';
  /** For a list that is grouped by day. */
  hidesDate?: boolean;
}

export function ActivityRow(props: ActivityRowProps): ReactElement {
  const { activity, parent, hidesDate, onOpen, onChangeDone } = props;
  const { tw } = useTheme();
  const { member } = useSession();
  const { isCompact } = useLayout();
  const now = useCurrentMinute();
  const title = getActivityTitle(activity);
  const isLate = isOverdue(activity, now);
  const dueDay = formatRelativeDate(getDueDate(activity), convertToDate(now));
  const caption = hidesDate ? isLate && 'Overdue' : dueDay;

  return (
    <ListRow
      leadingControl={
        <Checkbox
          label={`Done: ${title}`}
          isChecked={activity.done}
          onChange={done => onChangeDone(activity, done)}
        />
      }
      leading={<IconTile {...ACTIVITY_TYPE_STYLES[activity.type]} />}
      title={title}
      subtitle={joinParts([
        Boolean(parent && activity.title) && ACTIVITY_TYPE_LABELS[activity.type],
        !parent && activity.accountName,
        parent !== 'deal' && activity.dealTitle,
        activity.ownerId !== member.id && activity.ownerName,
        parent && activity.note.replace(/\s+/g, ' '),
      ])}
      trailing={
        <View style={tw.style('items-end', isCompact && 'max-w-22')}>
          <Text variant="strong" color={isLate ? 'danger' : 'secondary'}>
            {formatTime(activity.dueAt)}
          </Text>
          {caption ? (
            <Text variant="caption" color={isLate ? 'danger' : 'secondary'} style={tw`text-right`}>
              {caption}
            </Text>
          ) : null}
          {activity.isPending && <PendingBadge />}
        </View>
      }
      onPress={() => onOpen(activity)}
    />
  );
}
