import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';

const TITLE_WIDTHS = ['70%', '55%', '80%', '62%', '48%'] as const;

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="progressbar" aria-label="Loading" style={tw`gap-4 p-4`}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <View key={width} style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-9 w-9 rounded-[11px] bg-neutral-tint`} />
          <View style={tw`max-w-96 flex-1 gap-2`}>
            <View style={[tw`h-3 rounded-full bg-neutral-tint`, { width }]} />
            <View style={tw`h-2 w-1/3 rounded-full bg-neutral-tint`} />
          </View>
        </View>
      ))}
    </View>
  );
}
