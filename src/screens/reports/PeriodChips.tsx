import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import type { DateRange } from '../../../server/src/domain/periods.ts';
import {
  getPresetRange,
  PERIOD_PRESETS,
  type ReportName,
} from '../../../server/src/domain/reports.ts';
import { ChipGroup } from '../../components/ui/Chip';
import { useToday } from '../../hooks/useToday';
import { PeriodFormDialog } from './PeriodFormDialog';
import { REPORT_CATALOG } from './reportCatalog';

const CUSTOM_OPTION = { value: 'custom', label: 'Custom', icon: CalendarRange };

interface PeriodChipsProps {
  name: ReportName;
  range: DateRange;
  onChange(range: DateRange): void;
}

export function PeriodChips({ name, range, onChange }: PeriodChipsProps): ReactElement {
  const today = useToday();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const presets = PERIOD_PRESETS[name].map(preset => ({
    value: preset.label,
    label: preset.label,
    range: getPresetRange(preset, today),
  }));
  const currentPreset = presets.find(
    preset => preset.range.from === range.from && preset.range.to === range.to,
  );

  function selectOption(value: string): void {
    const preset = presets.find(option => option.value === value);
    if (preset) {
      onChange(preset.range);
    } else {
      setIsFormOpen(true);
    }
  }

  return (
    <>
      <ChipGroup
        label="Period"
        options={[...presets, CUSTOM_OPTION]}
        value={(currentPreset ?? CUSTOM_OPTION).value}
        onChange={selectOption}
      />
      {isFormOpen && (
        <PeriodFormDialog
          range={range}
          isSingleDay={REPORT_CATALOG[name].isSnapshot ?? false}
          onChange={onChange}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}
