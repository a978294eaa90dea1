import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { IconButton } from '../../components/ui/Button';
import { useToday } from '../../hooks/useToday';
import { getWeek, type Week } from './weeks';

interface WeekStepperProps {
  week: Week;
  onChange(week: Week): void;
}

export function WeekStepper({ week, onChange }: WeekStepperProps): ReactElement {
  const currentWeek = getWeek(useToday());
  return (
    <>
      {week.from !== currentWeek.from && (
        <IconButton icon={Undo2} label="This week" onPress={() => onChange(currentWeek)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChange(getWeek(addDaysToDate(week.from, -1)))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next week"
        onPress={() => onChange(getWeek(addDaysToDate(week.to, 1)))}
      />
    </>
  );
}
