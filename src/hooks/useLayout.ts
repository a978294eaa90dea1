import { useWindowDimensions } from 'react-native';
import { usePreferences } from '../context/preferences';
import { RAIL_WIDTH, SIDEBAR_WIDTH } from '../theme/theme';

const MIN_RAIL_WINDOW_WIDTH = 700;
const MIN_SIDEBAR_WINDOW_WIDTH = 1100;
const MIN_WIDE_CONTENT_WIDTH = 880;

export interface Layout {
  /** A phone, or a narrow split view: the sidebar is a drawer, and tables become cards. */
  isCompact: boolean;
  /** There is room for two panes side by side. */
  isWide: boolean;
  isRail: boolean;
  contentWidth: number;
  pagePadding: number;
  /** Between cards. */
  gap: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const { isSidebarCollapsed } = usePreferences();
  const isCompact = width < MIN_RAIL_WINDOW_WIDTH;
  const isRail = !isCompact && (isSidebarCollapsed ?? width < MIN_SIDEBAR_WINDOW_WIDTH);
  const sidebarWidth = isRail ? RAIL_WIDTH : SIDEBAR_WIDTH;
  const contentWidth = isCompact ? width : width - sidebarWidth;
  return {
    isCompact,
    isWide: contentWidth >= MIN_WIDE_CONTENT_WIDTH,
    isRail,
    contentWidth,
    pagePadding: isCompact ? 16 : 24,
    gap: isCompact ? 12 : 16,
  };
}
