import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import { getInitials } from '../../utils/text';
import { Text } from './Text';

const TONES: Tone[] = ['accent', 'success', 'info', 'danger'];

/** A stable tone for a name or id. */
function pickTone(key: string): Tone {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'accent';
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactElement {
  const { tw } = useTheme();
  const tone = pickTone(name);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-${tone}-tint`,
        { width: size, height: size },
      ]}
    >
      <Text
        variant="heading"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: Math.max(10, size * 0.36) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
