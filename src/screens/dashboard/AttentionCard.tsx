import type { ReactElement } from 'react';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { listAttentionItems } from './attentionItems';
import type { CardProps } from './cardProps';

export function AttentionCard(props: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { can } = useSession();
  const items = listAttentionItems(props, navigator).filter(item => can(item.permission));
  if (items.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title="Needs your attention" />
      {items.map(({ title, subtitle, icon, tone, onPress }) => (
        <ListRow
          key={title}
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
