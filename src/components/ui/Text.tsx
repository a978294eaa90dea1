import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';
import { TEXT_STYLES } from '../../theme/theme';

const STYLES = StyleSheet.create({ tabularNumerals: { fontVariant: ['tabular-nums'] } });
const SECONDARY_VARIANTS = ['label', 'caption', 'overline'];

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Defaults to `secondary` for label, caption and overline, else to `primary`. */
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'primary');
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[TEXT_STYLES[variant], STYLES.tabularNumerals, { color: colors[colorName] }, style]}
      {...props}
    />
  );
}
