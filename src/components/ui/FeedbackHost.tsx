import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useFeedback,
  useFeedbackState,
  type Confirmation,
  type Toast,
} from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { SHADOWS } from '../../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

const TOP_BAR_CLEARANCE = 76;
const TIMER_BAR_CLEARANCE = 84;

function ToastView({ message, kind, isInDialog }: Toast & { isInDialog?: boolean }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isError = kind === 'error';
  // At the top it would cover the connection banner or the record that has just changed.
  const isAtBottom = !isInDialog && !Keyboard.isVisible();
  const position = isAtBottom
    ? { bottom: insets.bottom + TIMER_BAR_CLEARANCE }
    : { top: insets.top + TOP_BAR_CLEARANCE };
  return (
    <View style={[tw`absolute inset-x-4 items-center`, position, { pointerEvents: 'none' }]}>
      <View
        role="status"
        style={[
          tw`max-w-120 flex-row items-center gap-2.5 rounded-control bg-floating px-4 py-3`,
          SHADOWS.floating,
        ]}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'floating-danger' : 'floating-success'}
        />
        <Text variant="strong" color="on-floating" style={tw`shrink`}>
          {message}
        </Text>
      </View>
    </View>
  );
}

function ConfirmationSheet(
  props: Confirmation & { answer(isConfirmed: boolean): void },
): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, answer } = props;
  const { tw } = useTheme();
  return (
    <ModalSheet label={title} width={420} onClose={() => answer(false)}>
      <View style={tw`gap-2 p-5`}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
        <View style={tw`mt-3 flex-row gap-3`}>
          <Button label={cancelLabel} onPress={() => answer(false)} style={tw`flex-1`} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={tw`flex-1`}
          />
        </View>
      </View>
    </ModalSheet>
  );
}

/**
 * Shows toasts and confirmations. The root and each dialog have one, and the newest is active,
 * because iOS presents a modal only from the topmost one.
 */
export function FeedbackHost({ isInDialog }: { isInDialog?: boolean }): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useFeedback();
  const { toast, confirmation, activeHostId } = useFeedbackState();

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (activeHostId !== hostId) {
    return null;
  }
  return (
    <>
      {toast && <ToastView {...toast} isInDialog={isInDialog} />}
      {confirmation && <ConfirmationSheet {...confirmation} />}
    </>
  );
}
