import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { Deferred } from './Deferred';

const LIST_PANE_SHARE = 0.35;

/** A list beside its detail when the layout is wide and there is one; otherwise the list alone. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { isWide, contentWidth, gap } = useLayout();
  const isSplit = isWide && Boolean(detail);
  return (
    <View style={[tw`flex-1 flex-row`, { gap }]}>
      <View style={isSplit ? { width: Math.round(contentWidth * LIST_PANE_SHARE) } : tw`flex-1`}>
        {list}
      </View>
      {isSplit && (
        <View style={tw`flex-1`}>
          <Deferred>{detail}</Deferred>
        </View>
      )}
    </View>
  );
}

/** A main column of cards beside a narrower one when the layout is wide; otherwise stacked. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  const { isWide, gap } = useLayout();
  return (
    <View style={{ flexDirection: isWide ? 'row' : 'column', gap }}>
      <View style={[{ gap }, isWide && { flex: 5 }]}>{main}</View>
      <View style={[{ gap }, isWide && { flex: 3 }]}>{side}</View>
    </View>
  );
}
