import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { LineChart, type ChartPoint } from '../../components/charts/LineChart';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { useToday } from '../../hooks/useToday';
import { countDaysBetween, formatShortDate } from '../../utils/dates';
import type { DatedValue } from './budgetTrend';
import type { Measure } from './measures';

const AXIS_POSITIONS = [0, 0.5, 1];
// Gives each axis label its own date.
const MIN_DAY_COUNT = AXIS_POSITIONS.length - 1;

interface BudgetChartProps {
  projectId: string;
  measure: Measure;
}

export function BudgetChart({ projectId, measure }: BudgetChartProps): ReactElement {
  const { totals, projection, budget, formatValue } = measure;
  const { tw } = useTheme();
  const navigator = useNavigator();
  const today = useToday();
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const selectedIndex = Math.min(chosenIndex, totals.length - 1);
  const first = totals[0];
  const last = projection ?? totals[totals.length - 1];
  const selected = totals[selectedIndex];
  if (!first || !last || !selected) {
    return (
      <Text color="secondary" style={tw`px-4 py-16 text-center`}>
        The chart starts with the first hours or costs on this project.
      </Text>
    );
  }

  const dayCount = Math.max(MIN_DAY_COUNT, countDaysBetween(first.date, last.date));
  const convertToPoint = ({ date, value }: DatedValue): ChartPoint => ({
    position: countDaysBetween(first.date, date) / dayCount,
    value,
  });
  const dateText = selected.date === today ? 'today' : formatShortDate(selected.date, today);
  const selectionText = `${formatValue(selected.value)} by ${dateText}`;

  return (
    <View style={tw`gap-3 px-4 pb-4`}>
      <LineChart
        label={`${measure.label} over time`}
        points={totals.map(convertToPoint)}
        projection={projection && convertToPoint(projection)}
        limit={budget ? { value: budget, label: `Budget ${formatValue(budget)}` } : undefined}
        axisLabels={AXIS_POSITIONS.map(position =>
          formatShortDate(addDaysToDate(first.date, Math.round(position * dayCount)), today),
        )}
        selectedIndex={selectedIndex}
        selectionText={selectionText}
        onSelect={setChosenIndex}
      />
      <View style={tw`flex-row items-center gap-2 rounded-control bg-surface-muted py-1 pl-3 pr-1`}>
        <View style={tw`flex-1`}>
          <Text variant="strong">{selectionText}</Text>
          {projection && (
            <Text variant="caption">
              {`At this pace ${formatValue(Math.round(projection.value))} by ${formatShortDate(projection.date, today)}`}
            </Text>
          )}
        </View>
        <Button
          label="Show time"
          variant="link"
          onPress={() => navigator.navigate('Time', { projectId, to: selected.date })}
        />
      </View>
    </View>
  );
}
