import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePressHandler } from '../../hooks/usePressHandler';

const PRESSED_STYLE = { opacity: 0.65 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  /** While a returned promise is pending, presses are ignored; a rejection shows as a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** The base of every control. */
export function Touchable({
  label,
  onPress,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { handlePress, isBusy } = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
