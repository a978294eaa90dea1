import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Report } from '../../api/reports';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { formatWholeMoney } from '../../utils/numbers';
import { formatReportValue } from './reportText';

export function ReportMetrics({ metrics }: Pick<Report, 'metrics'>): ReactElement {
  const { tw } = useTheme();
  const { isCompact, isWide } = useLayout();
  const { baseCurrency } = useSession().workspace;
  return (
    <Card style={tw`flex-row flex-wrap gap-y-3 py-4`}>
      {metrics.map(({ label, format, value }) => (
        <View key={label} accessible style={tw.style('px-4', isCompact ? 'w-1/2' : 'flex-1')}>
          <Text variant="label">{label}</Text>
          <Text variant={isWide ? 'metric' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
            {format === 'money' && value
              ? formatWholeMoney(value, baseCurrency)
              : formatReportValue(value, format, baseCurrency)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
