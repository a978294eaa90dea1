import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/theme';

/** Fills its parent with the brand gradient. The parent clips it with `overflow-hidden`. */
export function Gradient(): ReactElement {
  const { colors } = useTheme();
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors['gradient-start'] }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors['gradient-start']} />
            <Stop offset="1" stopColor={colors['gradient-end']} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
