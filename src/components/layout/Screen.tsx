import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { TimerBar } from '../timer/TimerBar';
import { ConnectionBanner } from './ConnectionBanner';
import { TopBar, type TopBarProps } from './TopBar';

interface ScreenProps extends TopBarProps, PropsWithChildren {
  /** Fixed at the bottom, above the keyboard. The timer then moves into the top bar. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen. The timer bar has its own row, so it covers nothing. */
export function Screen({ footer, children, ...topBarProps }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const bottomBarPadding = {
    paddingHorizontal: pagePadding,
    paddingBottom: Math.max(insets.bottom, 14),
  };

  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        { paddingRight: insets.right, paddingLeft: isCompact ? insets.left : 0 },
      ]}
    >
      <TopBar {...topBarProps} hasTimer={Boolean(footer)} />
      <ConnectionBanner />
      <View style={tw`flex-1`}>{children}</View>
      {footer ? (
        <KeyboardStickyView>
          <View style={[tw`gap-3 border-t border-border bg-surface pt-3`, bottomBarPadding]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : (
        <View style={[tw.style('pt-2.5', !isCompact && 'items-end'), bottomBarPadding]}>
          <TimerBar />
        </View>
      )}
    </View>
  );
}
