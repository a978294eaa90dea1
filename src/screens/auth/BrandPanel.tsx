import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '../../components/ui/Gradient';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';

function Wordmark(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Logo size={46} isOnGradient />
      <Text variant="wordmark" color="on-gradient" style={tw`text-2xl`}>
        Millrace
      </Text>
    </View>
  );
}

/** Beside the form in a wide window. */
export function BrandPanel(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`w-[48%]`}>
      <Gradient />
      <View style={tw`flex-1 justify-between p-12`}>
        <Wordmark />
        <View style={tw`gap-3.5`}>
          <Text variant="display" color="on-gradient" maxFontSizeMultiplier={1.1}>
            {'From first call\nto paid invoice.'}
          </Text>
          <Text color="on-gradient" style={tw`text-base`}>
            Sales, projects and finances in one workspace.
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Above the form in a narrow window. */
export function BrandBanner(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`overflow-hidden rounded-card`}>
      <Gradient />
      <View style={tw`gap-3 p-5`}>
        <Wordmark />
        <Text color="on-gradient" style={tw`text-base`}>
          From first call to paid invoice.
        </Text>
      </View>
    </View>
  );
}
