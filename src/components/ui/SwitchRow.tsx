import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`min-h-11 flex-row items-center gap-3`}
    >
      <View style={tw`flex-1`}>
        <Text variant="strong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View
        style={tw.style(
          'w-12 rounded-full p-0.75',
          isOn ? 'items-end bg-gradient-end' : 'bg-border-strong',
        )}
      >
        <View style={tw`h-5.5 w-5.5 rounded-full bg-on-gradient`} />
      </View>
    </Touchable>
  );
}
