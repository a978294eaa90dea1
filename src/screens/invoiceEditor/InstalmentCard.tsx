import Big from 'big.js';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { roundAmount } from '../../../server/src/domain/money.ts';
import type { OpenFixedPrice } from '../../../server/src/domain/workLines.ts';
import { FieldFrame } from '../../components/forms/Field';
import { Card, CardHeader } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Input } from '../../components/ui/Input';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useTheme } from '../../context/theme';
import { formatAmountInput } from '../../utils/amountInput';
import { formatMoney } from '../../utils/numbers';
import { describeInstalmentProblem } from './selectedWork';
import type { CreatorValues } from './creatorValues';

const SHARE_PERCENTAGES = [10, 25, 30, 50];
const FIELD_LABEL = 'Invoice now, before VAT';

function listShortcuts({
  fixedPrice,
  remainder,
  currency,
}: OpenFixedPrice): { label: string; text: string }[] {
  const shares = SHARE_PERCENTAGES.map(percentage => ({
    label: `${percentage}%`,
    amount: roundAmount(new Big(fixedPrice).times(percentage).div(100), currency),
  })).filter(({ amount }) => new Big(amount).lt(remainder));
  return [
    { label: 'Not now', amount: null },
    ...shares,
    { label: 'The rest', amount: remainder },
  ].map(({ label, amount }) => ({ label, text: formatAmountInput(amount) }));
}

export function InstalmentCard({ price }: { price: OpenFixedPrice }): ReactElement {
  const { projectId, projectName, fixedPrice, remainder, currency } = price;
  const { tw } = useTheme();
  const { values, setFieldValue } = useFormikContext<CreatorValues>();
  const amountText = values.amountsByProjectId[projectId] ?? '';
  const problem = describeInstalmentProblem(price, values);

  function setAmountText(text: string): void {
    void setFieldValue('amountsByProjectId', { ...values.amountsByProjectId, [projectId]: text });
  }

  return (
    <Card>
      <CardHeader
        title={projectName}
        subtitle={`${formatMoney(remainder, currency)} left of the fixed price of ${formatMoney(fixedPrice, currency)}`}
      />
      <View style={tw`gap-3 px-4 pb-4`}>
        <ProgressBar
          label="Invoiced so far"
          fraction={1 - Number(remainder) / Number(fixedPrice)}
        />
        <View
          role="radiogroup"
          aria-label={`Share of ${projectName}`}
          style={tw`flex-row flex-wrap gap-x-2`}
        >
          {listShortcuts(price).map(({ label, text }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={text === amountText}
              onPress={() => setAmountText(text)}
            />
          ))}
        </View>
        <FieldFrame label={FIELD_LABEL} error={problem}>
          <Input
            label={FIELD_LABEL}
            value={amountText}
            suffix={currency}
            keyboardType="decimal-pad"
            hasError={Boolean(problem)}
            onChangeText={setAmountText}
          />
        </FieldFrame>
      </View>
    </Card>
  );
}
