import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { BudgetChart } from './BudgetChart';
import type { BudgetStatus } from './budgetTrend';
import type { Measure } from './measures';

const STATUS_BADGES: Record<BudgetStatus, BadgeProps> = {
  onTrack: { label: 'On track', tone: 'success' },
  projectedOver: { label: 'Heading over', tone: 'warning' },
  near: { label: 'Near budget', tone: 'warning' },
  over: { label: 'Over budget', tone: 'danger' },
};

interface BudgetCardProps {
  projectId: string;
  measures: Measure[];
  style?: StyleProp<ViewStyle>;
}

export function BudgetCard({ projectId, measures, style }: BudgetCardProps): ReactElement | null {
  const { tw } = useTheme();
  const [selectedKey, setSelectedKey] = useState<Measure['key']>('hours');
  const measure = measures.find(({ key }) => key === selectedKey);
  if (!measure) {
    return null;
  }
  return (
    <Card style={style}>
      <CardHeader
        title={`${measure.label} ${measure.budget ? 'against budget' : 'over time'}`}
        trailing={measure.status && <Badge {...STATUS_BADGES[measure.status]} />}
      />
      {measures.length > 1 && (
        <View style={tw`-mt-2 px-4`}>
          <ChipGroup
            label="Measure"
            options={measures.map(({ key, label }) => ({ value: key, label }))}
            value={selectedKey}
            onChange={setSelectedKey}
          />
        </View>
      )}
      <BudgetChart key={measure.key} projectId={projectId} measure={measure} />
    </Card>
  );
}
