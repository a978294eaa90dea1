import type { ReactElement } from 'react';
import type { ScreenProps } from '../../types/navigation';
import { FilteredTime } from './FilteredTime';
import { WeekTime } from './WeekTime';

export function TimeScreen({ route, navigation }: ScreenProps<'Time'>): ReactElement {
  // A link can carry other parameters, which the server would refuse.
  const { from, to, memberId, projectId, accountId, billable, uninvoiced } = route.params ?? {};
  const filter = { from, to, memberId, projectId, accountId, billable, uninvoiced };
  return Object.values(filter).some(Boolean) ? (
    <FilteredTime filter={filter} onClear={() => navigation.replace('Time')} />
  ) : (
    <WeekTime />
  );
}
