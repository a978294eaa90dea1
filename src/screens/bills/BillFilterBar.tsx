import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getMonth, listMonthsUntil } from '../../../server/src/domain/periods.ts';
import type { BillSummary } from '../../api/bills';
import { getProjectQuery } from '../../api/projects';
import { SelectDialog } from '../../components/forms/SelectField';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useToday } from '../../hooks/useToday';
import type { BillListParams, BillView } from '../../types/routes/bills';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

const OFFERED_MONTH_COUNT = 24;

interface BillFilterBarProps {
  params: BillListParams;
  /** Supplies the counts of the views that need attention. */
  summary: BillSummary | undefined;
  onChange(changes: BillListParams): void;
}

function appendCount(label: string, count = 0): string {
  return count > 0 ? `${label} ${formatNumber(count)}` : label;
}

function formatMonth(month: string): string {
  return formatDate(month, 'MMMM yyyy');
}

function ProjectChip({ projectId, onPress }: { projectId: string; onPress(): void }): ReactElement {
  const project = useRecordQuery(getProjectQuery(projectId)).data;
  return <Chip label={project?.name ?? 'One project'} icon={X} onPress={onPress} />;
}

export function BillFilterBar({ params, summary, onChange }: BillFilterBarProps): ReactElement {
  const { month, view, projectId } = params;
  const { tw } = useTheme();
  const { can } = useSession();
  const { isWide } = useLayout();
  const navigator = useNavigator();
  const months = listMonthsUntil(getMonth(useToday()), OFFERED_MONTH_COUNT).reverse();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  const companyViews = [
    { value: 'bills', label: 'Bills' },
    { value: 'expenses', label: 'Expenses' },
    { value: 'unpaid', label: appendCount('To pay', summary?.unpaidBillCount) },
    { value: 'overdue', label: appendCount('Overdue', summary?.overdueCount) },
  ] as const;

  return (
    <View
      style={tw.style(
        (isWide || !can('bills:edit')) && 'flex-row flex-wrap justify-between gap-x-2',
      )}
    >
      <ChipGroup<BillView | 'all'>
        label="View"
        options={[
          { value: 'all', label: 'All' },
          ...(can('bills:edit') ? companyViews : []),
          { value: 'reimburse', label: appendCount('To reimburse', summary?.unreimbursedCount) },
        ]}
        value={view ?? 'all'}
        onChange={value => onChange({ view: value === 'all' ? undefined : value })}
      />
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        <Chip
          label={month ? formatMonth(month) : 'All months'}
          icon={CalendarDays}
          isSelected={Boolean(month)}
          onPress={() => setIsChoosingMonth(true)}
        />
        {projectId ? (
          <ProjectChip projectId={projectId} onPress={() => onChange({ projectId: undefined })} />
        ) : null}
        {can('exchangeRates:edit') && (
          <Chip
            label="Exchange rates"
            icon={Coins}
            onPress={() => navigator.navigate('ExchangeRates')}
          />
        )}
      </View>
      {isChoosingMonth && (
        <SelectDialog<string | null>
          title="Month"
          options={[
            { value: null, label: 'All months' },
            ...months.map(value => ({ value, label: formatMonth(value) })),
          ]}
          value={month ?? null}
          onSelect={value => onChange({ month: value ?? undefined })}
          onClose={() => setIsChoosingMonth(false)}
        />
      )}
    </View>
  );
}
