import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';
import { joinParts } from '../../utils/text';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface BarListRow {
  key: string;
  label: string;
  caption?: string;
  value: number;
  valueText: string;
  onPress(): unknown;
}

interface BarListProps {
  rows: BarListRow[];
  color?: ColorName;
  /** The value of a full bar, unless a row has a larger one. */
  maximum?: number;
}

/** Horizontal bars, each as long as its share of the largest value. */
export function BarList({ rows, color, maximum = 0 }: BarListProps): ReactElement {
  const { tw } = useTheme();
  const fullValue = Math.max(maximum, ...rows.map(row => row.value));
  return (
    <View style={tw`pb-2`}>
      {rows.map(({ key, label, caption, value, valueText, onPress }) => (
        <Touchable
          key={key}
          label={joinParts([label, caption, valueText], ', ')}
          onPress={onPress}
          style={tw`min-h-12 justify-center gap-1.5 px-4 py-1.5`}
        >
          <View style={tw`flex-row items-center justify-between gap-3`}>
            <Text numberOfLines={1} style={tw`shrink`}>
              {label}
              {caption ? <Text variant="caption">{` · ${caption}`}</Text> : null}
            </Text>
            <Text variant="strong">{valueText}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar
              label={label}
              fraction={fullValue > 0 ? Math.max(0, value) / fullValue : 0}
              color={color}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
