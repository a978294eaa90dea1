import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined | false;
}

/** Labelled values in as many columns as fit. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-4 gap-y-3.5`}>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <View key={label} style={tw`min-w-36 max-w-full`}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong" selectable>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}
