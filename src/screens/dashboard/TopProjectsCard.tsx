import type { ReactElement } from 'react';
import { BarList, type BarListRow } from '../../components/charts/BarList';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';
import { joinParts } from '../../utils/text';

interface TopProjectsCardProps {
  title: string;
  subtitle: string;
  rows: BarListRow[];
  /** Includes the projects that have no row. */
  projectCount: number;
  color?: ColorName;
  emptyMessage: string;
}

export function TopProjectsCard(props: TopProjectsCardProps): ReactElement {
  const { title, subtitle, rows, projectCount, color, emptyMessage } = props;
  const { tw } = useTheme();
  const rankText = projectCount > rows.length && `top ${rows.length} of ${projectCount}`;
  return (
    <Card>
      <CardHeader title={title} subtitle={joinParts([subtitle, rankText], ', ')} />
      {rows.length > 0 ? (
        <BarList rows={rows} color={color} />
      ) : (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
}
