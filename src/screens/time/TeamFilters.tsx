import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Member } from '../../api/members';
import type { Project } from '../../api/projects';
import type { Reference } from '../../components/forms/RecordField';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { MEMBER_SOURCE } from '../../components/members/MemberField';
import { PROJECT_SOURCE } from '../../components/projects/ProjectField';
import { Chip } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';

const REFERENCE_FILTERS = [
  { field: 'member', title: 'Person', noneLabel: 'All people' },
  { field: 'project', title: 'Project', noneLabel: 'All projects' },
] as const;

const BILLING_FILTERS = [
  { value: 'true', label: 'Billable' },
  { value: 'false', label: 'Not billable' },
] as const;

export interface TeamFilter {
  member?: Reference | null;
  project?: Reference | null;
  billable?: 'true' | 'false';
}

interface TeamFiltersProps {
  filter: TeamFilter;
  onChange(filter: TeamFilter): void;
}

export function TeamFilters({ filter, onChange }: TeamFiltersProps): ReactElement {
  const { tw } = useTheme();
  const [openFilter, setOpenFilter] = useState<(typeof REFERENCE_FILTERS)[number]>();
  const pickerProps = openFilter && {
    title: openFilter.title,
    noneLabel: openFilter.noneLabel,
    selectedId: filter[openFilter.field]?.id,
    onClose: () => setOpenFilter(undefined),
    onSelect(reference: Reference | null): void {
      onChange({ ...filter, [openFilter.field]: reference });
      setOpenFilter(undefined);
    },
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw`min-h-11 grow-0`}
        contentContainerStyle={tw`gap-2`}
      >
        {REFERENCE_FILTERS.map(option => (
          <Chip
            key={option.field}
            icon={ChevronDown}
            label={filter[option.field]?.name ?? option.noneLabel}
            isSelected={Boolean(filter[option.field])}
            onPress={() => setOpenFilter(option)}
          />
        ))}
        {BILLING_FILTERS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={filter.billable === value}
            onPress={() =>
              onChange({ ...filter, billable: filter.billable === value ? undefined : value })
            }
          />
        ))}
      </ScrollView>
      {pickerProps && openFilter.field === 'member' && (
        <RecordPicker<Member> source={MEMBER_SOURCE} {...pickerProps} />
      )}
      {pickerProps && openFilter.field === 'project' && (
        <RecordPicker<Project> source={PROJECT_SOURCE} {...pickerProps} />
      )}
    </>
  );
}
