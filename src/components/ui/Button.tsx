import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import type { ColorName } from '../../theme/palette';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'on-gradient', classes: '' },
  secondary: { color: 'primary', classes: 'border border-border-strong bg-surface' },
  outline: { color: 'primary', classes: 'border border-border bg-surface' },
  tinted: { color: 'accent', classes: 'bg-accent-tint' },
  danger: { color: 'danger', classes: 'bg-danger-tint' },
  link: { color: 'accent', classes: 'px-2' },
  plain: { color: 'secondary', classes: '' },
  disabled: { color: 'secondary', classes: 'border border-border bg-background' },
} satisfies Record<string, { color: ColorName; classes: string }>;

interface ButtonProps {
  label: string;
  onPress(): unknown;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  /** Dims the button; a press then tells the user this reason. */
  disabledReason?: string;
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, isBusy, disabledReason, isLabelHidden } = props;
  // Opacity would take a visible label below the minimum contrast.
  const variant = disabledReason && !isLabelHidden ? 'disabled' : (props.variant ?? 'secondary');
  const { tw, colors } = useTheme();
  const { showToast } = useFeedback();
  const { color, classes } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      accessibilityHint={disabledReason}
      disabled={isBusy}
      onPress={disabledReason ? () => showToast(disabledReason, 'error') : props.onPress}
      style={[
        tw`min-h-11 flex-row items-center justify-center gap-2 overflow-hidden rounded-control`,
        tw.style(isLabelHidden ? 'w-11' : 'px-4', classes),
        tw.style(Boolean(disabledReason && isLabelHidden) && 'opacity-50'),
        props.style,
      ]}
    >
      {isPressRunning => (
        <>
          {variant === 'primary' && <Gradient />}
          {isBusy || isPressRunning ? (
            <ActivityIndicator aria-label="Working" size={18} color={colors[color]} />
          ) : (
            icon && <Icon icon={icon} color={color} />
          )}
          {!isLabelHidden && (
            <Text variant="strong" color={color} style={tw`shrink text-center`}>
              {label}
            </Text>
          )}
        </>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: LucideIcon }): ReactElement {
  return <Button variant="outline" isLabelHidden {...props} />;
}
