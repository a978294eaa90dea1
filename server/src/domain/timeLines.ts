import { convertMinutesToQuantity } from './quantity.ts';

export const TIME_GROUPINGS = ['project', 'task', 'member', 'entry'] as const;
export type TimeGrouping = (typeof TIME_GROUPINGS)[number];

export interface BillableTimeEntry {
  id: string;
  workDate: string;
  minutes: number;
  note: string;
  billRate: string;
  projectId: string;
  projectName: string;
  taskId: string | null;
  taskTitle: string | null;
  memberId: string;
  memberName: string;
}

/** An invoice line for the time entries of one group at one rate. */
export interface TimeLine {
  description: string;
  qty: string;
  unit: 'hour';
  unitPrice: string;
  minutes: number;
  projectId: string;
  timeEntryIds: string[];
}

function getGroupId(entry: BillableTimeEntry, grouping: TimeGrouping): string | null {
  const { projectId, taskId, memberId, id } = entry;
  return { project: projectId, task: taskId, member: memberId, entry: id }[grouping];
}

function describeGroup(entry: BillableTimeEntry, grouping: TimeGrouping): string {
  const { projectName, taskTitle, memberName, workDate, note } = entry;
  const parts = {
    project: [projectName],
    task: [projectName, taskTitle],
    member: [projectName, memberName],
    entry: [workDate, projectName, memberName, note || taskTitle],
  }[grouping];
  return parts.filter(Boolean).join(' · ');
}

/**
 * Groups entries into lines, in the order of each group's first entry. A line never spans two
 * projects or two rates, and its minutes are summed before they are converted to hours.
 */
export function buildTimeLines(
  entries: readonly BillableTimeEntry[],
  grouping: TimeGrouping,
): TimeLine[] {
  const linesByKey = new Map<string, Omit<TimeLine, 'qty'>>();
  for (const entry of entries) {
    const key = `${entry.projectId}/${getGroupId(entry, grouping)}/${entry.billRate}`;
    const line = linesByKey.get(key) ?? {
      description: describeGroup(entry, grouping),
      unit: 'hour',
      unitPrice: entry.billRate,
      minutes: 0,
      projectId: entry.projectId,
      timeEntryIds: [],
    };
    line.minutes += entry.minutes;
    line.timeEntryIds.push(entry.id);
    linesByKey.set(key, line);
  }
  return [...linesByKey.values()].map(line => ({
    ...line,
    qty: convertMinutesToQuantity(line.minutes),
  }));
}
