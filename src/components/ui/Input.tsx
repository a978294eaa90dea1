import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/theme';
import { TEXT_STYLES } from '../../theme/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  icon?: LucideIcon;
  /** A unit, such as `%` or a currency code. */
  suffix?: string;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  suffix,
  trailing,
  hasError,
  style,
  ...props
}: InputProps): ReactElement {
  const { tw, colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-accent' : 'border-border-strong';

  return (
    <View
      style={tw.style(
        'min-h-11.5 flex-row items-center rounded-control border',
        props.readOnly ? 'bg-surface-muted' : 'bg-surface',
        hasError ? 'border-danger' : restingBorder,
        Boolean(icon) && 'pl-3.5',
      )}
    >
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          {
            fontSize: TEXT_STYLES.body.fontSize,
            textAlignVertical: props.multiline ? 'top' : 'center',
          },
          tw.style(
            'min-w-0 flex-1 px-3 py-3 text-primary',
            props.multiline ? 'min-h-24 leading-5' : 'min-h-11',
          ),
          style,
        ]}
      />
      {suffix ? (
        <Text color="secondary" style={tw`pr-3.5`}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <Input
      {...props}
      label={props.placeholder}
      icon={Search}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
