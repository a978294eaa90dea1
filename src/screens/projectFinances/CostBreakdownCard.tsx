import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProjectFinances } from '../../api/projectFinances';
import type { Project } from '../../api/projects';
import { Card, CardHeader } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatWholeMoney } from '../../utils/numbers';

const CATEGORIES = [
  { field: 'timeCost', label: 'Team time', color: 'chart-1', view: null },
  { field: 'billCost', label: 'Bills', color: 'chart-3', view: 'bills' },
  { field: 'expenseCost', label: 'Expenses', color: 'chart-4', view: 'expenses' },
] as const;

function getFooter(
  cost: string,
  budgetCost: Project['budgetCost'],
): { label: string; amount: Big } {
  if (!budgetCost || Number(budgetCost) === 0) {
    return { label: 'Total', amount: new Big(cost) };
  }
  const budgetLeft = new Big(budgetCost).minus(cost);
  return { label: budgetLeft.lt(0) ? 'Over budget by' : 'Budget left', amount: budgetLeft.abs() };
}

interface CostBreakdownCardProps {
  project: Project;
  finances: ProjectFinances;
}

export function CostBreakdownCard({ project, finances }: CostBreakdownCardProps): ReactElement {
  const { cost = '0', currency } = finances;
  const { tw } = useTheme();
  const navigator = useNavigator();
  const projectId = project.id;
  const footer = getFooter(cost, project.budgetCost);

  return (
    <Card style={tw`grow`}>
      <CardHeader title="Where the cost went" subtitle="Before VAT" />
      {CATEGORIES.map(({ field, label, color, view }) => {
        const amount = finances[field] ?? '0';
        const amountText = formatWholeMoney(amount, currency);
        return (
          <Touchable
            key={field}
            label={`${label}, ${amountText}`}
            onPress={() =>
              view
                ? navigator.navigate('Bills', { projectId, view })
                : navigator.navigate('Time', { projectId })
            }
            style={tw`min-h-14 grow justify-center gap-2 px-4`}
          >
            <View style={tw`flex-row justify-between gap-3`}>
              <Text>{label}</Text>
              <Text variant="strong">{amountText}</Text>
            </View>
            <ProgressBar
              label={label}
              color={color}
              fraction={Number(amount) / Number(cost) || 0}
            />
          </Touchable>
        );
      })}
      <View style={tw`mx-4 mt-3 flex-row items-center justify-between border-t border-border py-4`}>
        <Text color="secondary">{footer.label}</Text>
        <Text variant="heading">{formatWholeMoney(footer.amount.toFixed(), currency)}</Text>
      </View>
    </Card>
  );
}
