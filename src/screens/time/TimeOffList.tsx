import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactElement } from 'react';
import { containsDate, countWorkingDays } from '../../../server/src/domain/workingDays.ts';
import { getTimeOffListQuery, type TimeOff } from '../../api/timeOff';
import { PagedList } from '../../components/states/PagedList';
import { TimeOffFormDialog } from '../../components/time/TimeOffFormDialog';
import { formatPeriod, getTimeOffTitle } from '../../components/time/timeOffText';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const RANGE_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'all', label: 'All dates' },
] as const;

const EMPTY_STATE = {
  icon: TreePalm,
  title: 'No time off planned',
  message: 'Add vacations, sick days and holidays, so that the schedule knows who is away.',
};

export function TimeOffList(): ReactElement {
  const { tw } = useTheme();
  const { member, can } = useSession();
  const today = useToday();
  const [range, setRange] = useState<'upcoming' | 'all'>('upcoming');
  const [openTimeOff, setOpenTimeOff] = useState<TimeOff>();
  const query = usePagedQuery(getTimeOffListQuery(range === 'upcoming' ? { from: today } : {}));

  function renderRow(timeOff: TimeOff, index: number): ReactElement {
    const { memberId, memberName } = timeOff;
    const isEditable = memberId === member.id || can('time:editAll');
    return (
      <ListRow
        isFirst={index === 0}
        title={memberName ?? getTimeOffTitle(timeOff)}
        subtitle={joinParts([
          formatPeriod(timeOff, today),
          memberId ? getTimeOffTitle(timeOff) : 'Everyone',
          memberId && timeOff.note,
        ])}
        leading={
          memberName ? <Avatar name={memberName} size={32} /> : <IconTile icon={CalendarHeart} />
        }
        trailing={
          <>
            {containsDate(timeOff, today) && <Badge label="Today" tone="accent" />}
            <Text variant="strong">{formatCount(countWorkingDays(timeOff), 'day')}</Text>
          </>
        }
        onPress={isEditable ? () => setOpenTimeOff(timeOff) : undefined}
      />
    );
  }

  return (
    <>
      <ChipGroup label="Dates" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <Card style={tw`flex-1`}>
        <PagedList query={query} subject="time off" empty={EMPTY_STATE} renderItem={renderRow} />
      </Card>
      {openTimeOff && (
        <TimeOffFormDialog row={openTimeOff} onClose={() => setOpenTimeOff(undefined)} />
      )}
    </>
  );
}
