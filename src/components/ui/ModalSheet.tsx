import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { SHADOWS } from '../../theme/theme';
import { registerOpenSheet } from './openSheets';

const FADE_DURATION_MS = 140;

interface ModalSheetProps extends PropsWithChildren {
  label: string;
  onClose(): void;
  width: number;
  /** Drawn over the whole window, above the sheet. */
  overlay?: ReactNode;
}

/** A centred card on tablets and a bottom sheet on phones, kept above the keyboard. */
export function ModalSheet({
  label,
  onClose,
  width,
  overlay,
  children,
}: ModalSheetProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  // No native animation: iOS refuses to present a modal while another is still animating away.
  return (
    <Modal
      transparent
      aria-label={label}
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Animated.View style={[tw`flex-1 bg-scrim`, { opacity, paddingTop: insets.top + 16 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={tw.style('flex-1', isCompact ? 'justify-end' : 'items-center justify-center')}
        >
          <View
            style={[
              tw`shrink overflow-hidden bg-surface`,
              SHADOWS.floating,
              isCompact
                ? [tw`rounded-t-3xl`, { paddingBottom: insets.bottom }]
                : [tw`mb-4 max-w-[94%] rounded-[20px] border border-border`, { width }],
            ]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
      {overlay}
    </Modal>
  );
}
