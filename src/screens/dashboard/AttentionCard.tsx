import type { ReactElement } from 'react';
import { getWeekRange } from '../../../server/src/domain/periods.ts';
import { getScheduleSummaryQuery } from '../../api/schedule';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNavigator } from '../../hooks/useNavigator';
import { listAttentionItems } from './attentionItems';
import type { CardProps } from './cardProps';

export function AttentionCard(props: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { can } = useSession();
  const { from } = getWeekRange(props.dashboard.today);
  const { data: schedule } = useApiQuery(getScheduleSummaryQuery({ from, weekCount: 2 }), {
    enabled: can('allocations:edit'),
  });
  const overAllocatedCount = schedule?.overAllocatedMemberCount ?? 0;
  const items = listAttentionItems(props, overAllocatedCount, navigator).filter(item =>
    can(item.permission),
  );
  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title="Needs your attention" />
      {items.map(({ title, subtitle, icon, tone, onPress }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone={tone} />}
          hasChevron
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
