import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { convertMinutesToQuantity } from '../../../server/src/domain/quantity.ts';
import type { BillableTimeEntry, TimeLine } from '../../../server/src/domain/timeLines.ts';
import { calculateLineAmounts } from '../../../server/src/domain/totals.ts';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Checkbox } from '../../components/ui/Checkbox';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { formatMoney, formatUnitPrice } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { IncrementalList } from './IncrementalList';
import {
  formatEntryCount,
  formatTotalHours,
  sumMinutes,
  useDoNotBillAction,
  type TimeSelection,
} from './timeSelection';

interface SelectionProps {
  currency: string;
  selection: TimeSelection;
}

interface SelectableRowProps extends SelectionProps {
  title: string;
  subtitle: string;
  /** All at the same `billRate`. */
  entries: BillableTimeEntry[];
  billRate: string;
  expansion?: { isExpanded: boolean; toggleExpansion(): void };
}

function SelectableRow(props: SelectableRowProps): ReactElement {
  const { title, subtitle, entries, billRate, currency, selection, expansion } = props;
  const { tw } = useTheme();
  const doNotBillAction = useDoNotBillAction(entries);
  const includedEntries = entries.filter(selection.isIncluded);
  const isIncluded = includedEntries.length > 0;
  const qty = convertMinutesToQuantity(sumMinutes(includedEntries));
  const { net } = calculateLineAmounts({ qty, unitPrice: billRate, vatPct: '0' }, currency);
  const leaveForLaterAction = {
    label: 'Leave for later',
    icon: CalendarClock,
    onPress: () => selection.setIncluded(entries, false),
  };

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={expansion?.toggleExpansion}
      leadingControl={
        <Checkbox
          label={`Include ${title}`}
          isChecked={isIncluded}
          onChange={isChecked => selection.setIncluded(entries, isChecked)}
        />
      }
      trailing={
        <>
          {expansion && <Icon icon={expansion.isExpanded ? ChevronUp : ChevronDown} size={16} />}
          <View style={tw`min-w-17 items-end`}>
            {isIncluded ? (
              <Text variant={expansion ? 'strong' : 'body'}>{formatMoney(net, currency)}</Text>
            ) : (
              <Text color="secondary">Later</Text>
            )}
            <Text variant="caption">
              {formatTotalHours(isIncluded ? includedEntries : entries)}
            </Text>
          </View>
        </>
      }
      trailingControl={
        <ActionMenu
          title={title}
          label={`Actions for ${title}`}
          actions={[isIncluded && leaveForLaterAction, doNotBillAction]}
          isPlain
        />
      }
    />
  );
}

export function TimeEntryRow({
  entry,
  ...props
}: SelectionProps & { entry: BillableTimeEntry }): ReactElement {
  const today = useToday();
  return (
    <SelectableRow
      title={entry.note || (entry.taskTitle ?? entry.projectName)}
      subtitle={joinParts([formatShortDate(entry.workDate, today), entry.memberName])}
      entries={[entry]}
      billRate={entry.billRate}
      {...props}
    />
  );
}

interface TimeGroupProps extends SelectionProps {
  line: TimeLine;
  entries: BillableTimeEntry[];
  isInitiallyExpanded: boolean;
}

/** One future invoice line, which expands to its entries. */
export function TimeGroup({
  line,
  entries,
  isInitiallyExpanded,
  ...props
}: TimeGroupProps): ReactElement {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const includedCount = entries.filter(props.selection.isIncluded).length;
  const isPartlyIncluded = includedCount > 0 && includedCount < entries.length;
  const countText = joinParts(
    [isPartlyIncluded && `${includedCount} of`, formatEntryCount(entries.length)],
    ' ',
  );
  return (
    <>
      <SelectableRow
        title={line.description}
        subtitle={`${countText} at ${formatUnitPrice(line.unitPrice, props.currency)}`}
        entries={entries}
        billRate={line.unitPrice}
        expansion={{ isExpanded, toggleExpansion: () => setIsExpanded(!isExpanded) }}
        {...props}
      />
      {isExpanded && (
        <View style={tw`bg-surface-muted pl-4`}>
          <IncrementalList
            items={entries}
            renderItem={entry => <TimeEntryRow key={entry.id} entry={entry} {...props} />}
          />
        </View>
      )}
    </>
  );
}
