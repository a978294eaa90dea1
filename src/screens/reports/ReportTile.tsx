import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { ReportDescription } from './reportCatalog';

interface ReportTileProps extends Pick<ReportDescription, 'title' | 'summary' | 'icon' | 'tone'> {
  onPress(): void;
}

export function ReportTile({ title, summary, icon, tone, onPress }: ReportTileProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact, isWide } = useLayout();
  const iconTile = <IconTile icon={icon} tone={tone} size={44} />;
  if (isCompact) {
    return (
      <Card>
        <ListRow
          title={title}
          subtitle={summary}
          leading={iconTile}
          isFirst
          hasChevron
          onPress={onPress}
        />
      </Card>
    );
  }
  return (
    <Touchable
      label={`${title}, ${summary}`}
      onPress={onPress}
      style={isWide ? tw`flex-1` : tw`grow basis-72`}
    >
      <Card style={tw`grow gap-1 p-5`}>
        {iconTile}
        <Text variant="heading" style={tw`mt-2`}>
          {title}
        </Text>
        <Text color="secondary">{summary}</Text>
      </Card>
    </Touchable>
  );
}
