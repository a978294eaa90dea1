import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/theme';
import { Gradient } from './Gradient';

const WATER_WHEEL_PATH =
  'M3 15a9 9 0 0 1 18 0M12 14V6M12 14 6 8.5M12 14l6-5.5M2 19c2.2-2 4.4-2 6.7 0s4.4 2 6.6 0 4.5-2 6.7 0';

interface LogoProps {
  size?: number;
  isOnGradient?: boolean;
}

export function Logo({ size = 36, isOnGradient = false }: LogoProps): ReactElement {
  const { tw, colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-on-gradient/15`, shape]}>
      {!isOnGradient && <Gradient />}
      <View>
        <Svg width={size * 0.66} height={size * 0.66} viewBox="0 0 24 24" fill="none">
          <Path
            d={WATER_WHEEL_PATH}
            stroke={colors['on-gradient']}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}
