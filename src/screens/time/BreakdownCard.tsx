import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { TimeEntryFilter } from '../../api/timeEntries';
import { Card, CardHeader } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useTimeTotals } from './useTimeTotals';

const MAX_GROUP_COUNT = 12;
const TITLES = { project: 'By project', member: 'By person', task: 'By task' };

interface BreakdownCardProps {
  filter: TimeEntryFilter;
  groupBy: keyof typeof TITLES;
}

export function BreakdownCard({ filter, groupBy }: BreakdownCardProps): ReactElement | null {
  const { tw } = useTheme();
  const groups = useTimeTotals(filter, groupBy).data?.groups ?? [];
  const [largestGroup] = groups;
  if (!largestGroup) {
    return null;
  }
  const isTruncated = groups.length > MAX_GROUP_COUNT;
  return (
    <Card>
      <CardHeader
        title={TITLES[groupBy]}
        subtitle={isTruncated ? `Top ${MAX_GROUP_COUNT} of ${groups.length}` : undefined}
      />
      <View style={tw`gap-3 px-4 pb-4`}>
        {groups.slice(0, MAX_GROUP_COUNT).map(({ key, name, minutes }) => (
          <View key={key} style={tw`gap-1.5`}>
            <View style={tw`flex-row gap-3`}>
              <Text numberOfLines={1} style={tw`flex-1`}>
                {name ?? 'No task'}
              </Text>
              <Text variant="strong">{formatMinutes(minutes)}</Text>
            </View>
            <ProgressBar label={name ?? 'No task'} fraction={minutes / largestGroup.minutes} />
          </View>
        ))}
      </View>
    </Card>
  );
}
