import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonthRange } from '../../../server/src/domain/periods.ts';
import type { Goal } from '../../api/goals';
import {
  calculateFraction,
  calculateGap,
  formatGoalValue,
  GOAL_METRIC_LABELS,
  isReached,
} from '../../components/goals/goalProgress';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { formatMonth } from './months';

function getStatusBadge(goal: Goal, today: string): BadgeProps {
  const { from, to } = getMonthRange(goal.period);
  if (isReached(goal)) {
    return { label: 'Reached', tone: 'success', icon: Check };
  }
  if (today > to) {
    return { label: 'Missed', tone: 'danger' };
  }
  if (today < from) {
    return { label: 'Upcoming' };
  }
  return { label: `${formatCount(countDaysBetween(today, to) + 1, 'day')} left`, tone: 'accent' };
}

export function GoalSummary({ goal }: { goal: Goal }): ReactElement {
  const { tw } = useTheme();
  const { baseCurrency } = useSession().workspace;
  const today = useToday();
  const formatValue = (value: string): string => formatGoalValue(goal.metric, value, baseCurrency);
  const fraction = calculateFraction(goal);
  const hasEnded = today > getMonthRange(goal.period).to;

  return (
    <Card style={tw`gap-4 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar name={goal.memberName} size={44} />
        <View style={tw`flex-1`}>
          <Text variant="heading" role="heading" numberOfLines={2}>
            {goal.memberName}
          </Text>
          <Text variant="caption">
            {joinParts([GOAL_METRIC_LABELS[goal.metric], formatMonth(goal.period)])}
          </Text>
        </View>
        <Badge {...getStatusBadge(goal, today)} />
      </View>
      <View style={tw`gap-2`}>
        <View style={tw`flex-row items-end justify-between gap-3`}>
          <Text variant="metric">{formatValue(goal.achievedValue)}</Text>
          <Text variant="heading" color={isReached(goal) ? 'success' : 'accent'}>
            {Math.floor(fraction * 100)}%
          </Text>
        </View>
        <ProgressBar
          label="Progress"
          fraction={fraction}
          color={isReached(goal) ? 'chart-4' : 'chart-1'}
        />
      </View>
      <Facts
        facts={[
          { label: 'Target', value: formatValue(goal.targetValue) },
          {
            label: hasEnded ? 'Short by' : 'Still to win',
            value: !isReached(goal) && formatValue(calculateGap(goal)),
          },
          { label: 'In open deals', value: !hasEnded && formatValue(goal.prospectValue) },
        ]}
      />
    </Card>
  );
}
