import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '../../context/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PickerButtonProps {
  label: string;
  text: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  hasError?: boolean;
  onPress(): void;
}

/** Looks like an input and opens a picker. Its accessible name is `<label>: <text>`. */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const { label, text, placeholder = 'Choose', icon = ChevronDown, hasError, onPress } = props;
  const { tw } = useTheme();
  return (
    <Touchable
      label={`${label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={tw.style(
        'min-h-11.5 flex-row items-center gap-2 rounded-control border bg-surface px-3',
        hasError ? 'border-danger' : 'border-border-strong',
      )}
    >
      <Text color={text ? 'primary' : 'secondary'} numberOfLines={1} style={tw`shrink grow`}>
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} size={16} />
    </Touchable>
  );
}
