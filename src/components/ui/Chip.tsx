import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'radio';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'button',
}: ChipProps): ReactElement {
  const { tw } = useTheme();
  const color = isSelected ? 'surface' : 'secondary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={tw`min-h-11 max-w-full justify-center`}
    >
      <View
        style={tw.style(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="strong" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** One choice among chips, scrolling sideways when they do not fit. */
export function ChipGroup<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`min-h-11 grow-0`}
    >
      <View role="radiogroup" aria-label={props.label} style={tw`flex-row gap-2`}>
        {props.options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === props.value}
            onPress={() => props.onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
