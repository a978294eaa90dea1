import type { ReactElement } from 'react';
import { GoalRow } from '../../components/goals/GoalRow';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatDate } from '../../utils/dates';
import type { CardProps } from './cardProps';

const SHOWN_GOAL_COUNT = 5;

/** The member's own goals come first. */
export function GoalsCard({ dashboard: { goals, today } }: CardProps): ReactElement | null {
  const { tw } = useTheme();
  const { member, can } = useSession();
  const navigator = useNavigator();
  if (!goals) {
    return null;
  }
  const shownGoals = [
    ...goals.filter(goal => goal.memberId === member.id),
    ...goals.filter(goal => goal.memberId !== member.id),
  ].slice(0, SHOWN_GOAL_COUNT);
  const linkLabel = goals.length === 0 && can('settings:edit') ? 'Set goals' : 'All goals';

  return (
    <Card style={tw`pb-2`}>
      <CardHeader
        title={`${formatDate(today, 'MMMM')} goals`}
        trailing={
          <Button label={linkLabel} variant="link" onPress={() => navigator.navigate('Goals')} />
        }
      />
      {shownGoals.map(goal => (
        <GoalRow
          key={goal.id}
          goal={goal}
          onPress={() => navigator.navigate('Goals', { goalId: goal.id })}
        />
      ))}
      {goals.length === 0 && (
        <Text color="secondary" style={tw`px-4 pb-2`}>
          No sales goals are set for this month.
        </Text>
      )}
    </Card>
  );
}
