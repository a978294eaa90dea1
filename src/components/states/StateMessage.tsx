import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import type { Action } from '../../types/action';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

export interface StateMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The first thing to do here; shown as the primary button. */
  action?: Action | false;
}

/** Fills the space of missing content: an empty list, a failure, a removed record. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StateMessageProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-8`}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="heading" role="heading" style={tw`mt-1 text-center`}>
        {title}
      </Text>
      <Text color="secondary" style={tw`mb-1 max-w-80 text-center`}>
        {message}
      </Text>
      {action && <Button variant="primary" {...action} />}
      {children}
    </View>
  );
}
