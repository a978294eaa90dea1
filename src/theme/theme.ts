import { StyleSheet } from 'react-native';
import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from './palette';

export const SIDEBAR_WIDTH = 240;
export const RAIL_WIDTH = 76;
export const PHONE_DRAWER_WIDTH = 280;
export const ICON_STROKE_WIDTH = 1.9;

const WORDMARK_FONT = 'SpaceGrotesk-Bold';

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: WORDMARK_FONT, fontSize: 44, lineHeight: 48, letterSpacing: -1 },
  wordmark: { fontFamily: WORDMARK_FONT, fontSize: 19, lineHeight: 26 },
  metric: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export const SHADOWS = StyleSheet.create({
  card: { boxShadow: '0 1px 3px rgba(34, 28, 19, 0.05)' },
  floating: { boxShadow: '0 8px 24px rgba(20, 17, 11, 0.24)' },
});

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Utility classes over `colors`, plus `rounded-control` and `rounded-card`. */
  tw: TailwindFn;
}

function createTheme(scheme: 'light' | 'dark'): Theme {
  const colors = PALETTES[scheme];
  const borderRadius = { control: '13px', card: '16px' };
  const tw = create({ theme: { colors, extend: { borderRadius } } });
  return { isDark: scheme === 'dark', colors, tw };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
