import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import type { Action } from '../../types/action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Buttons beside the text, or below it where the notice is narrow. */
  actions?: Pick<Action, 'label' | 'onPress'>[] | false;
}

/** A tinted message within a screen; `children` go below it at full width. */
export function Notice({
  title,
  message,
  tone = 'danger',
  icon = CircleAlert,
  actions,
  children,
}: NoticeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={tw`gap-2 rounded-control p-3.5 bg-${tone}-tint`}
    >
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-2`}>
        <View style={tw`shrink grow basis-48 gap-2`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <Icon icon={icon} color={tone} />
            <Text variant="strong" color={tone} style={tw`flex-1`}>
              {title}
            </Text>
          </View>
          {message ? <Text>{message}</Text> : null}
        </View>
        {actions && (
          <View style={tw`shrink flex-row flex-wrap gap-2`}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
      {children}
    </View>
  );
}
