import Target from 'lucide-react-native/icons/target';
import type { PropsWithChildren, ReactElement } from 'react';
import { getMonth } from '../../../server/src/domain/periods.ts';
import type { Goal } from '../../api/goals';
import { isReached } from '../../components/goals/goalProgress';
import { GoalRow } from '../../components/goals/GoalRow';
import { PagedList } from '../../components/states/PagedList';
import { Card, GroupHeader } from '../../components/ui/Card';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/action';
import { formatMonth, shiftMonth } from './months';

interface GoalListCardProps extends PropsWithChildren {
  month: string;
  query: PagedState<Goal>;
  selectedId?: string;
  /** Offered when the month has no goals. */
  createAction?: Action | false;
  onChangeMonth(month: string): void;
  onOpen(goal: Goal): void;
}

/** One month's goals. `children` form the card's footer. */
export function GoalListCard(props: GoalListCardProps): ReactElement {
  const { month, query, selectedId, createAction, onChangeMonth, onOpen, children } = props;
  const { tw } = useTheme();
  const { can } = useSession();
  const currentMonth = getMonth(useToday());
  const goals = query.data ?? [];

  return (
    <Card style={tw`flex-1`}>
      <PeriodStepper
        title={formatMonth(month)}
        unit="month"
        resetAction={
          month !== currentMonth && { label: 'Now', onPress: () => onChangeMonth(currentMonth) }
        }
        onStep={direction => onChangeMonth(shiftMonth(month, direction))}
      />
      {goals.length > 0 && !query.hasMore && (
        <GroupHeader
          title="Team"
          value={`${goals.filter(isReached).length} of ${goals.length} reached`}
        />
      )}
      <PagedList
        query={query}
        subject="goals"
        renderItem={goal => (
          <GoalRow goal={goal} isSelected={goal.id === selectedId} onPress={() => onOpen(goal)} />
        )}
        empty={{
          icon: Target,
          title: 'No goals for this month',
          message: can('settings:edit')
            ? 'Give each salesperson a target in won value or in deals won.'
            : 'A manager sets goals in Settings.',
          action: createAction,
        }}
      />
      {children}
    </Card>
  );
}
