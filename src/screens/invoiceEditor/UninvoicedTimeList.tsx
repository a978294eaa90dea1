import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { buildTimeLines } from '../../../server/src/domain/timeLines.ts';
import type { UninvoicedWork } from '../../api/invoices';
import { Button } from '../../components/ui/Button';
import { CardHeader } from '../../components/ui/Card';
import { joinParts } from '../../utils/text';
import { IncrementalList } from './IncrementalList';
import { TimeEntryRow, TimeGroup } from './TimeRows';
import { formatTotalHours, useTimeSelection } from './timeSelection';
import type { CreatorValues } from './creatorValues';

export function UninvoicedTimeList({ work }: { work: UninvoicedWork }): ReactElement {
  const { timeEntries, currency } = work;
  const { groupBy } = useFormikContext<CreatorValues>().values;
  const selection = useTimeSelection();
  const entriesById = new Map(timeEntries.map(entry => [entry.id, entry]));
  const lines = buildTimeLines(timeEntries, groupBy);
  const excludedEntries = timeEntries.filter(entry => !selection.isIncluded(entry));
  const hasExcludedEntries = excludedEntries.length > 0;

  return (
    <>
      <CardHeader
        title="Uninvoiced time"
        subtitle={joinParts([
          `${formatTotalHours(timeEntries.filter(selection.isIncluded))} selected`,
          hasExcludedEntries && `${formatTotalHours(excludedEntries)} left for later`,
        ])}
        trailing={
          <Button
            label={hasExcludedEntries ? 'Select all' : 'Select none'}
            variant="link"
            onPress={() => selection.setIncluded(timeEntries, hasExcludedEntries)}
          />
        }
      />
      {groupBy === 'entry' ? (
        <IncrementalList
          items={timeEntries}
          renderItem={entry => (
            <TimeEntryRow key={entry.id} entry={entry} currency={currency} selection={selection} />
          )}
        />
      ) : (
        <IncrementalList
          key={groupBy}
          items={lines}
          renderItem={line => (
            <TimeGroup
              key={line.timeEntryIds[0]}
              line={line}
              entries={line.timeEntryIds.flatMap(id => entriesById.get(id) ?? [])}
              currency={currency}
              selection={selection}
              isInitiallyExpanded={lines.length + work.splits.length === 1}
            />
          )}
        />
      )}
    </>
  );
}
