import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={tw`h-11 w-11 items-center justify-center`}
    >
      <View
        style={tw.style(
          'h-5.5 w-5.5 items-center justify-center rounded-[7px]',
          isChecked ? 'bg-accent' : 'border-[1.5px] border-secondary',
        )}
      >
        {isChecked && <Icon icon={Check} color="surface" size={15} />}
      </View>
    </Touchable>
  );
}
