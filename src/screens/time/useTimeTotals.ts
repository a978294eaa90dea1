import {
  getTimeEntryListQuery,
  getTimeSummaryQuery,
  type TimeEntry,
  type TimeEntryFilter,
  type TimeGrouping,
  type TimeSummary,
} from '../../api/timeEntries';
import { useApiQuery, type DataState } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';

type TimeGroup = TimeSummary['groups'][number];

const GROUP_FIELDS = {
  day: { key: 'workDate', name: 'workDate' },
  project: { key: 'projectId', name: 'projectName' },
  member: { key: 'memberId', name: 'memberName' },
  task: { key: 'taskId', name: 'taskTitle' },
} as const;

function summarizeEntries(entries: TimeEntry[], groupBy: TimeGrouping): TimeSummary {
  const fields = GROUP_FIELDS[groupBy];
  const groupsByKey = new Map<string | null, TimeGroup>();
  for (const entry of entries) {
    const key = entry[fields.key];
    const group = groupsByKey.get(key);
    groupsByKey.set(key, {
      key,
      name: entry[fields.name],
      minutes: (group?.minutes ?? 0) + entry.minutes,
      billableMinutes: (group?.billableMinutes ?? 0) + (entry.billable ? entry.minutes : 0),
    });
  }
  const groups = [...groupsByKey.values()].sort((first, second) => second.minutes - first.minutes);
  return {
    minutes: groups.reduce((sum, group) => sum + group.minutes, 0),
    billableMinutes: groups.reduce((sum, group) => sum + group.billableMinutes, 0),
    groups,
  };
}

/**
 * Totals of the entries that match `filter`. While the device holds all of them it sums them
 * itself, which includes pending entries; otherwise the server does.
 */
export function useTimeTotals(
  filter: TimeEntryFilter,
  groupBy: TimeGrouping,
): DataState<TimeSummary> {
  const entries = usePagedQuery(getTimeEntryListQuery(filter));
  const isIncomplete = entries.hasMore || entries.isPartial;
  const summary = useApiQuery(getTimeSummaryQuery(filter, groupBy), { enabled: isIncomplete });
  if (isIncomplete) {
    return summary;
  }
  return { ...entries, data: entries.data && summarizeEntries(entries.data, groupBy) };
}

export function getGroupMinutes(summary: TimeSummary, key: string): number {
  return summary.groups.find(group => group.key === key)?.minutes ?? 0;
}
