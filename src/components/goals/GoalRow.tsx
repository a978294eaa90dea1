import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Goal } from '../../api/goals';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { Avatar } from '../ui/Avatar';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { calculateFraction, formatProgress, isReached } from './goalProgress';

interface GoalRowProps {
  goal: Goal;
  onPress(): unknown;
  /** Replaces the member's avatar and name, in a list of one member's goals. */
  title?: string;
  isSelected?: boolean;
}

export function GoalRow({ goal, onPress, title, isSelected = false }: GoalRowProps): ReactElement {
  const { tw } = useTheme();
  const { baseCurrency } = useSession().workspace;
  const name = title ?? goal.memberName;
  const progress = formatProgress(goal, baseCurrency);

  return (
    <Touchable
      label={`${name}, ${progress}`}
      onPress={onPress}
      style={tw.style(
        'min-h-15 flex-row items-center gap-3 px-4 py-2.5',
        isSelected && 'bg-accent-tint',
      )}
    >
      {title ? null : <Avatar name={goal.memberName} />}
      <View style={tw`flex-1 gap-1.5`}>
        <View style={tw`flex-row items-center justify-between gap-2`}>
          <Text variant="strong" numberOfLines={1} style={tw`shrink`}>
            {name}
          </Text>
          <Text variant="caption">{progress}</Text>
        </View>
        <ProgressBar
          label={`Progress: ${name}`}
          fraction={calculateFraction(goal)}
          color={isReached(goal) ? 'chart-4' : 'chart-1'}
        />
      </View>
    </Touchable>
  );
}
