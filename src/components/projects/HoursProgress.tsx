import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { calculateUsedFraction, formatUsedHours } from './hours';

interface HoursProgressProps {
  trackedMinutes: number;
  plannedHours: string | null;
}

export function HoursProgress({ trackedMinutes, plannedHours }: HoursProgressProps): ReactElement {
  const { tw } = useTheme();
  const fraction = calculateUsedFraction(trackedMinutes, plannedHours);
  const isExceeded = fraction !== null && fraction > 1;
  return (
    <View style={tw`grow gap-1`}>
      <Text variant="label" color={isExceeded ? 'danger' : 'secondary'} numberOfLines={1}>
        {formatUsedHours(trackedMinutes, plannedHours)}
      </Text>
      {fraction !== null && (
        <ProgressBar
          label="Planned hours used"
          fraction={fraction}
          color={isExceeded ? 'danger' : 'chart-1'}
        />
      )}
    </View>
  );
}
