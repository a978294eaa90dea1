import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { getTimeEntryListQuery, type TimeEntry, type TimeEntryFilter } from '../../api/timeEntries';
import { PagedList } from '../../components/states/PagedList';
import type { StateMessageProps } from '../../components/states/StateMessage';
import { TimeEntryDialog } from '../../components/time/TimeEntryDialog';
import { GroupHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../utils/dates';
import { TimeEntryRow } from './TimeEntryRow';
import { getGroupMinutes, useTimeTotals } from './useTimeTotals';

export interface TimeEntryListProps {
  filter: TimeEntryFilter;
  empty: StateMessageProps;
  header?: ReactElement;
  /** Entries up to this date are listed under the heading "Last week". */
  lastWeekEnd?: string;
}

/** Entries in one card per day. */
export function TimeEntryList(props: TimeEntryListProps): ReactElement {
  const { filter, empty, header, lastWeekEnd } = props;
  const { tw } = useTheme();
  const { gap } = useLayout();
  const { member } = useSession();
  const today = useToday();
  const query = usePagedQuery(getTimeEntryListQuery(filter));
  const dayTotals = useTimeTotals(filter, 'day').data;
  const [openEntry, setOpenEntry] = useState<TimeEntry>();

  function renderEntry(entry: TimeEntry, index: number): ReactElement {
    const isFirstOfDay = query.data?.[index - 1]?.workDate !== entry.workDate;
    const isLastOfDay = query.data?.[index + 1]?.workDate !== entry.workDate;
    return (
      <View
        style={[
          tw.style(
            'overflow-hidden border-l border-r border-border bg-surface',
            isFirstOfDay && 'rounded-t-card border-t',
            isLastOfDay && 'rounded-b-card border-b',
          ),
          isLastOfDay && { marginBottom: gap },
        ]}
      >
        {isFirstOfDay && (
          <GroupHeader
            title={formatRelativeDate(entry.workDate, today)}
            value={dayTotals && formatMinutes(getGroupMinutes(dayTotals, entry.workDate))}
          />
        )}
        <TimeEntryRow
          entry={entry}
          isOwnList={filter.memberId === member.id}
          showsProject={!filter.projectId}
          onOpen={setOpenEntry}
        />
      </View>
    );
  }

  const firstEntryOfLastWeek = query.data?.find(
    ({ workDate }) => lastWeekEnd !== undefined && workDate <= lastWeekEnd,
  );

  return (
    <>
      <PagedList
        query={query}
        subject="time entries"
        empty={empty}
        header={header}
        renderItem={(entry, index) => (
          <>
            {entry.id === firstEntryOfLastWeek?.id && (
              <Text variant="heading" style={tw`px-1 pb-2`}>
                Last week
              </Text>
            )}
            {renderEntry(entry, index)}
          </>
        )}
      />
      {openEntry && <TimeEntryDialog entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </>
  );
}
