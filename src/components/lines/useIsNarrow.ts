import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useLayout } from '../../hooks/useLayout';

/** Whether the view that receives `onLayout` is narrower than `minWidth` at the current text size. */
export function useIsNarrow(minWidth: number): {
  isNarrow: boolean;
  onLayout(event: LayoutChangeEvent): void;
} {
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  return {
    isNarrow: (measuredWidth ?? contentWidth) < minWidth * fontScale,
    onLayout: event => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}
