import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/theme';

export const FADE_HEIGHT = 16;

/** Blends scrolling content into the page, so that it does not end in a cut above the timer. */
export function BottomFade(): ReactElement {
  const { tw, colors } = useTheme();
  const gradientId = `fade${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[tw`absolute inset-x-0 bottom-0`, { pointerEvents: 'none' }]}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
