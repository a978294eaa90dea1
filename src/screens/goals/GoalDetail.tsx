import type { ReactElement } from 'react';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { getGoalListQuery, getGoalQuery, type Goal } from '../../api/goals';
import { GoalRow } from '../../components/goals/GoalRow';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { SectionCard } from '../../components/states/SectionCard';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useToday } from '../../hooks/useToday';
import { GoalSummary } from './GoalSummary';
import { formatMonth } from './months';
import { ProspectsSection } from './ProspectsSection';

const HISTORY_PAGE_SIZE = 24;

type SelectGoal = (goal: Goal) => void;

function HistorySection({ goal, onSelect }: { goal: Goal; onSelect: SelectGoal }): ReactElement {
  const { memberId, metric } = goal;
  const history = usePagedQuery(getGoalListQuery({ memberId, metric, limit: HISTORY_PAGE_SIZE }));
  return (
    <SectionCard
      title="Month by month"
      query={history}
      emptyMessage="No goals in other months."
      renderItem={row => (
        <GoalRow goal={row} title={formatMonth(row.period)} onPress={() => onSelect(row)} />
      )}
    />
  );
}

export function GoalDetail(props: { goalId: string; onSelect: SelectGoal }): ReactElement {
  const currentMonth = getMonth(useToday());
  const query = useRecordQuery(getGoalQuery(props.goalId));
  return (
    <ScrollPage isPane>
      <QueryView query={query} subject="this goal">
        {goal => (
          <>
            <GoalSummary goal={goal} />
            {goal.period >= currentMonth && <ProspectsSection goal={goal} />}
            <HistorySection goal={goal} onSelect={props.onSelect} />
          </>
        )}
      </QueryView>
    </ScrollPage>
  );
}
