import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { getScheduleSummaryQuery, type ScheduleWindow } from '../../api/schedule';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, formatNumber } from '../../utils/numbers';

const VIEW_OPTIONS = [
  { value: 'members', label: 'People' },
  { value: 'projects', label: 'Projects' },
] as const;

export type ScheduleView = (typeof VIEW_OPTIONS)[number]['value'];

interface ScheduleToolbarProps {
  window: ScheduleWindow;
  view: ScheduleView;
  showsAllTasks: boolean;
  /** Undefined returns to the current week. */
  onChangeFrom(from: string | undefined): void;
  onChangeView(view: ScheduleView): void;
  onToggleTasks(): void;
}

export function ScheduleToolbar(props: ScheduleToolbarProps): ReactElement {
  const { window, view, showsAllTasks, onChangeFrom, onChangeView, onToggleTasks } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const summary = useApiQuery(getScheduleSummaryQuery(window)).data;
  const overAllocatedCount = summary?.overAllocatedMemberCount ?? 0;

  const weekButtons = (
    <View style={tw`flex-row gap-2`}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChangeFrom(addDaysToDate(window.from, -7))}
      />
      <Button label="Today" onPress={() => onChangeFrom(undefined)} />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        onPress={() => onChangeFrom(addDaysToDate(window.from, 7))}
      />
    </View>
  );
  const viewChips = (
    <ChipGroup label="Rows" options={VIEW_OPTIONS} value={view} onChange={onChangeView} />
  );
  const tasksButton = (
    <Button
      label={showsAllTasks ? 'Fewer tasks' : 'All tasks'}
      icon={showsAllTasks ? EyeOff : Eye}
      variant="link"
      onPress={onToggleTasks}
    />
  );
  const countText = isCompact
    ? formatNumber(overAllocatedCount)
    : formatCount(overAllocatedCount, 'person', 'people');
  const warning = overAllocatedCount > 0 && (
    <Badge tone="danger" icon={TriangleAlert} label={`${countText} over capacity`} />
  );
  const rowStyle = tw`flex-row items-center justify-between gap-2`;

  if (isCompact) {
    return (
      <View style={tw`gap-1`}>
        <View style={rowStyle}>
          {weekButtons}
          {tasksButton}
        </View>
        <View style={rowStyle}>
          {viewChips}
          {warning}
        </View>
      </View>
    );
  }
  return (
    <View style={[rowStyle, tw`flex-wrap`]}>
      <View style={rowStyle}>
        {weekButtons}
        {viewChips}
        {tasksButton}
      </View>
      {warning}
    </View>
  );
}
