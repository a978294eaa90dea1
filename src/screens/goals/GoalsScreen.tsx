import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { getGoalListQuery, type Goal } from '../../api/goals';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../context/session';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import { GoalDetail } from './GoalDetail';
import { GoalFormDialog } from './GoalFormDialog';
import { GoalListCard } from './GoalListCard';
import { formatMonth, isMonth } from './months';

export function GoalsScreen({ navigation, route }: ScreenProps<'Goals'>): ReactElement {
  const { member, can } = useSession();
  const { isWide } = useLayout();
  const today = useToday();
  const { month: linkedMonth, goalId } = route.params ?? {};
  const month = isMonth(linkedMonth) ? linkedMonth : getMonth(today);
  const goals = usePagedQuery(getGoalListQuery({ period: month }));
  const [openForm, setOpenForm] = useState<{ row?: Goal }>();

  const defaultGoal = goals.data?.find(goal => goal.memberId === member.id) ?? goals.data?.[0];
  const linkedGoal = goals.data?.find(goal => goal.id === goalId);
  const selectedGoal = isWide ? (linkedGoal ?? defaultGoal) : linkedGoal;
  const selectGoal = (goal: Goal): void =>
    navigation.setParams({ month: goal.period, goalId: goal.id });
  const pushGoal = (goal: Goal): void => navigation.push('Goals', { month, goalId: goal.id });

  const canEdit = can('settings:edit');
  const createAction = { label: 'New goal', icon: Plus, onPress: () => setOpenForm({}) };
  const editAction = selectedGoal && {
    label: 'Edit goal',
    icon: Pencil,
    onPress: () => setOpenForm({ row: selectedGoal }),
  };
  const formDialog = openForm && (
    <GoalFormDialog row={openForm.row} month={month} onClose={() => setOpenForm(undefined)} />
  );

  if (goalId && !isWide) {
    return (
      <Screen title="Goal" subtitle={formatMonth(month)} primaryAction={canEdit && editAction}>
        <FixedPage>
          <GoalDetail key={goalId} goalId={goalId} onSelect={selectGoal} />
        </FixedPage>
        {formDialog}
      </Screen>
    );
  }

  const list = (
    <GoalListCard
      month={month}
      query={goals}
      selectedId={selectedGoal?.id}
      createAction={canEdit && { ...createAction, label: 'Set a goal' }}
      onChangeMonth={newMonth => navigation.setParams({ month: newMonth, goalId: undefined })}
      onOpen={isWide ? selectGoal : pushGoal}
    />
  );
  const detail = selectedGoal && (
    <GoalDetail key={selectedGoal.id} goalId={selectedGoal.id} onSelect={selectGoal} />
  );

  return (
    <Screen
      title="Goals"
      subtitle="Won deals against each person’s target"
      primaryAction={canEdit && createAction}
      menuActions={[canEdit && editAction]}
    >
      <FixedPage>
        <SplitView list={list} detail={detail} />
      </FixedPage>
      {formDialog}
    </Screen>
  );
}
