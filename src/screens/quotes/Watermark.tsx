import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/theme';

const WIDTH = 320;
const HEIGHT = 200;

/** A faint word across the document that contains it. */
export function Watermark({ text }: { text: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={text}
      style={[tw`absolute inset-x-0 top-44 items-center`, { pointerEvents: 'none' }]}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        <SvgText
          x={WIDTH / 2}
          y={HEIGHT / 2 + 28}
          transform={`rotate(-20 ${WIDTH / 2} ${HEIGHT / 2})`}
          textAnchor="middle"
          fontFamily="sans-serif"
          fontSize={80}
          fontWeight="bold"
          fill={colors.danger}
          fillOpacity={0.14}
        >
          {text.toUpperCase()}
        </SvgText>
      </Svg>
    </View>
  );
}
