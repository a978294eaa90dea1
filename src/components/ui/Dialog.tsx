import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { IconButton } from './Button';
import { DialogScrollView } from './DialogScrollView';
import { FeedbackHost } from './FeedbackHost';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

export interface DialogProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  width?: number;
  /** The content has no padding and scrolls by itself, as a list does. */
  isBare?: boolean;
}

/** Render it while it is open. A dialog opened from another must be rendered inside that one. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, subtitle, onClose, footer, width = 540, isBare, children } = props;
  const { tw } = useTheme();
  return (
    <ModalSheet label={title} onClose={onClose} width={width} overlay={<FeedbackHost isInDialog />}>
      <View style={tw`flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3`}>
        <View style={tw`flex-1`}>
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
      </View>
      {isBare ? children : <DialogScrollView>{children}</DialogScrollView>}
      {footer ? <View style={tw`gap-3 border-t border-border px-5 py-3.5`}>{footer}</View> : null}
    </ModalSheet>
  );
}
