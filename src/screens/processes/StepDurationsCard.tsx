import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProcessReport } from '../../api/processes';
import { Badge } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatCount } from '../../utils/numbers';
import { formatMedian } from './processLabels';

export function StepDurationsCard({ report }: { report: ProcessReport }): ReactElement {
  const { tw } = useTheme();
  const longestMinutes = Math.max(1, ...report.steps.map(step => step.medianMinutes ?? 0));
  return (
    <Card style={tw`grow`}>
      <CardHeader title="Median time per step" />
      <View style={tw`gap-4 px-4 pb-5`}>
        {report.steps.map(({ id, name, finishedCount, medianMinutes }, index) => (
          <View key={id} accessible style={tw`gap-1.5`}>
            <View style={tw`flex-row items-center gap-2`}>
              <Text style={tw`flex-1`}>
                {`${index + 1}. ${name}`}
                <Text variant="caption">{` · ${formatCount(finishedCount, 'run')}`}</Text>
              </Text>
              {id === report.slowestStepId && <Badge label="Slowest" tone="danger" />}
              <Text variant="strong">{formatMedian(medianMinutes)}</Text>
            </View>
            <View aria-hidden>
              <ProgressBar
                label={name}
                fraction={(medianMinutes ?? 0) / longestMinutes}
                color={id === report.slowestStepId ? 'danger' : undefined}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
