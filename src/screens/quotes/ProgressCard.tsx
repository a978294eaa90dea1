import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Quote } from '../../api/quotes';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { buildProgressSteps } from './progressSteps';

export function ProgressCard(props: { quote?: Quote; accountName: string }): ReactElement {
  const { tw } = useTheme();
  const steps = buildProgressSteps(props.quote, props.accountName, useToday());
  return (
    <Card>
      <CardHeader title="Progress" />
      <View style={tw`gap-3 px-4 pb-4`}>
        {steps.map(({ title, caption, icon, tone }) => (
          <View key={title} accessible style={tw`flex-row items-center gap-3`}>
            <IconTile icon={icon} tone={tone} />
            <View style={tw`flex-1`}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{caption}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
