import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Icon } from '../ui/Icon';
import { TitleCell } from '../ui/Table';
import { Touchable } from '../ui/Touchable';

interface OptionRowProps {
  label: string;
  description?: string | null;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw.style(
        'min-h-12 flex-row items-center gap-3 px-5 py-2',
        isSelected && 'bg-accent-tint',
      )}
    >
      <View style={tw`flex-1`}>
        <TitleCell title={label} subtitle={description} />
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
    </Touchable>
  );
}
