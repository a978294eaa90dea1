import type { ReactElement } from 'react';
import { getProspectListQuery, type Goal, type GoalProspect } from '../../api/goals';
import { isReached } from '../../components/goals/goalProgress';
import { SectionCard } from '../../components/states/SectionCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export function ProspectsSection({ goal }: { goal: Goal }): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const navigator = useNavigator();
  const today = useToday();
  const prospects = usePagedQuery(getProspectListQuery(goal.id));

  function renderProspect(prospect: GoalProspect): ReactElement {
    const { id, title, accountName, stageName, probability, expectedClose, baseValue } = prospect;
    return (
      <ListRow
        title={title}
        subtitle={joinParts([
          accountName,
          `${stageName}, ${probability}%`,
          expectedClose && `Expected ${formatShortDate(expectedClose, today)}`,
        ])}
        trailing={<Text variant="strong">{formatWholeMoney(baseValue, baseCurrency)}</Text>}
        hasChevron
        onPress={() => navigator.navigate('DealDetail', { dealId: id })}
      />
    );
  }

  return (
    <SectionCard
      title={isReached(goal) ? 'Deals that could add to it' : 'Deals that could close the gap'}
      query={prospects}
      emptyMessage={`${goal.memberName} has no open deal that is expected to close by the end of the month.`}
      renderItem={renderProspect}
    />
  );
}
