import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useTheme } from '../../context/theme';

// Leaves room for the error text below a field.
const FIELD_MARGIN = 32;

/** The keyboard shrinks a dialog, and iOS does not scroll its focused field back into view. */
export function DialogScrollView({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToField(_left: number, top: number, _width: number, height: number): void {
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewport.current.height);
      if (minOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField);
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} style={tw`gap-3.5 px-5 pb-5 pt-2`}>
        {children}
      </View>
    </ScrollView>
  );
}
