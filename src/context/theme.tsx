import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../theme/theme';
import { createRequiredContext } from './createRequiredContext';
import { usePreferences } from './preferences';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('Theme');
export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreferences().theme;
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
