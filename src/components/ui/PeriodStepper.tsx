import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';

interface PeriodStepperProps {
  title: string;
  /** Completes "Previous …" and "Next …". */
  unit: 'day' | 'week' | 'month';
  onStep(direction: -1 | 1): void;
  /** Returns to the current period; leave it out while that one is shown. */
  resetAction?: { label: string; onPress(): void } | false;
}

/** A card's heading that names a period and moves to its neighbours. */
export function PeriodStepper(props: PeriodStepperProps): ReactElement {
  const { title, unit, onStep, resetAction } = props;
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-13 flex-row items-center py-1 pl-4 pr-1`}>
      <Text variant="heading" role="heading" style={tw`flex-1`}>
        {title}
      </Text>
      {resetAction && <Button variant="link" {...resetAction} />}
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        onPress={() => onStep(1)}
      />
    </View>
  );
}
