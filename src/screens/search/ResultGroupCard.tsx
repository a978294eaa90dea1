import { useState, type ReactElement } from 'react';
import { SEARCH_GROUP_LIMIT } from '../../api/search';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, GroupHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { Result, ResultGroup } from './resultGroups';

const COLLAPSED_ROW_COUNT = 3;

interface ResultGroupCardProps {
  group: ResultGroup;
  onOpen(result: Result): void;
}

export function ResultGroupCard({ group, onOpen }: ResultGroupCardProps): ReactElement {
  const { title, icon, tone, results } = group;
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_ROW_COUNT);
  const isTruncated = results.length === SEARCH_GROUP_LIMIT;

  return (
    <Card>
      <GroupHeader title={title} value={`${results.length}${isTruncated ? '+' : ''}`} />
      {shownResults.map(result => (
        <ListRow
          key={result.id}
          leading={<IconTile icon={icon} tone={tone} size={36} />}
          title={result.title}
          subtitle={result.subtitle}
          trailing={result.badge && <Badge {...result.badge} />}
          hasChevron
          onPress={() => onOpen(result)}
        />
      ))}
      {shownResults.length < results.length && (
        <Button
          label={`More ${title.toLowerCase()}`}
          variant="link"
          onPress={() => setIsExpanded(true)}
          style={tw`rounded-none border-t border-border`}
        />
      )}
      {isExpanded && isTruncated && (
        <Text variant="caption" style={tw`border-t border-border p-4 text-center`}>
          These are the best {SEARCH_GROUP_LIMIT} matches. Type more to narrow them down.
        </Text>
      )}
    </Card>
  );
}
