import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getActivityTitle } from '../../../server/src/domain/activities.ts';
import type { Activity } from '../../api/activities';
import type { ActivityRowHandlers } from '../../components/activities/ActivityRow';
import { ACTIVITY_TYPE_STYLES } from '../../components/activities/activityTypes';
import { isOverdue } from '../../components/activities/dueTimes';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Checkbox } from '../../components/ui/Checkbox';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import type { LocalRow } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

interface ActivityTileProps extends ActivityRowHandlers {
  activity: LocalRow<Activity>;
}

export function ActivityTile({ activity, onOpen, onChangeDone }: ActivityTileProps): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const now = useCurrentMinute();
  const { icon, tone } = ACTIVITY_TYPE_STYLES[activity.type];
  const title = getActivityTitle(activity);
  const time = formatTime(activity.dueAt);
  const ownerName = activity.ownerId !== member.id && activity.ownerName;

  return (
    <View style={tw`rounded-control bg-${tone}-tint`}>
      <Touchable
        label={joinParts([title, time, activity.accountName, ownerName], ', ')}
        onPress={() => onOpen(activity)}
        style={tw`items-start gap-0.5 px-2 pb-2.5`}
      >
        <View style={tw`min-h-10 flex-row items-center gap-1 pt-1`}>
          <Icon icon={icon} color={tone} size={14} />
          <Text variant="label" color={tone}>
            {time}
          </Text>
        </View>
        <Text variant="strong" color={activity.done ? 'secondary' : 'primary'} numberOfLines={3}>
          {title}
        </Text>
        {activity.accountName ? (
          <Text variant="caption" numberOfLines={2}>
            {activity.accountName}
          </Text>
        ) : null}
        {ownerName ? (
          <Text variant="label" numberOfLines={1}>
            {ownerName}
          </Text>
        ) : null}
        {isOverdue(activity, now) && <Badge label="Overdue" tone="danger" />}
        {activity.isPending && <PendingBadge />}
      </Touchable>
      <View style={tw`absolute right-0 top-0`}>
        <Checkbox
          label={`Done: ${title}`}
          isChecked={activity.done}
          onChange={done => onChangeDone(activity, done)}
        />
      </View>
    </View>
  );
}
