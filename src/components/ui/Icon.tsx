import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { ColorName, Tone } from '../../theme/palette';
import { ICON_STROKE_WIDTH } from '../../theme/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'secondary', size = 18 }: IconProps): ReactElement {
  const { colors } = useTheme();
  // The wrapper stacks the glyph above an absolutely positioned gradient.
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on its tone's tint. */
export function IconTile({ icon, tone = 'accent', size = 32 }: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.31 };
  return (
    <View style={[tw`items-center justify-center bg-${tone}-tint`, shape]}>
      <Icon icon={icon} color={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
