import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from './theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.primary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
