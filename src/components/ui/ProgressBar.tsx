import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';

interface ProgressBarProps {
  label: string;
  /** Clamped to 0–1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'chart-1',
}: ProgressBarProps): ReactElement {
  const { tw } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-2 overflow-hidden rounded-full bg-neutral-tint`}
    >
      <View style={[tw`h-2 rounded-full bg-${color}`, { width: `${percent}%` }]} />
    </View>
  );
}
