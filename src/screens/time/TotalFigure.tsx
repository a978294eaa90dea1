import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatNumber } from '../../utils/numbers';

interface TotalFigureProps {
  label: string;
  /** Undefined while the total is unknown. */
  minutes: number | undefined;
  targetHours?: number;
}

/** `26:15 of 40 h` under its label. */
export function TotalFigure({ label, minutes, targetHours }: TotalFigureProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1`}>
      <Text variant="label">{label}</Text>
      <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
        <Text variant="metric">{minutes === undefined ? '–' : formatMinutes(minutes)}</Text>
        {targetHours ? <Text variant="label">of {formatNumber(targetHours)} h</Text> : null}
      </View>
    </View>
  );
}
