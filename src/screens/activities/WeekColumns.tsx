import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Activity } from '../../api/activities';
import type { ActivityRowHandlers } from '../../components/activities/ActivityRow';
import { getDueDate } from '../../components/activities/dueTimes';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import type { PagedState } from '../../hooks/usePagedQuery';
import { ActivityTile } from './ActivityTile';

interface WeekColumnsProps {
  dates: string[];
  query: PagedState<Activity>;
  rowProps: ActivityRowHandlers;
}

/** A column of tiles under each day of the `WeekStrip`. */
export function WeekColumns({ dates, query, rowProps }: WeekColumnsProps): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView style={tw`border-t border-border`} contentContainerStyle={tw`grow`}>
      <View style={tw`grow flex-row px-2`}>
        {dates.map((date, index) => (
          <View
            key={date}
            style={tw.style('flex-1 gap-1.5 border-border px-1 py-2', index > 0 && 'border-l')}
          >
            {query.data
              ?.filter(activity => getDueDate(activity) === date)
              .map(activity => (
                <ActivityTile key={activity.id} activity={activity} {...rowProps} />
              ))}
          </View>
        ))}
      </View>
      {query.hasMore && <Button label="Show more" variant="link" onPress={query.loadMore} />}
    </ScrollView>
  );
}
