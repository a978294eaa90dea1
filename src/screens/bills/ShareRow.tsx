import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bill } from '../../api/bills';
import { OVERHEAD_LABEL } from '../../components/bills/billLabels';
import { useFieldState } from '../../components/forms/Field';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { Input } from '../../components/ui/Input';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { formatShareOfTotal, type Share, type ShareUnit } from './shares';

interface ShareRowProps {
  bill: Bill;
  share: Share;
  index: number;
  unit: ShareUnit;
  /** The share in the bill's currency. */
  amount: string;
  onChange(changes: Partial<Share>): void;
  onRemove(): void;
}

export function ShareRow(props: ShareRowProps): ReactElement {
  const { bill, share, index, unit, amount, onChange, onRemove } = props;
  const { tw } = useTheme();
  const { error } = useFieldState(`shares[${index}].text`);
  const name = share.projectName ?? OVERHEAD_LABEL;
  const amountText = formatMoney(amount, bill.currency);
  const billingAction = share.accountName !== null && {
    label: share.billable ? 'Mark as not billable' : 'Mark as billable',
    icon: ReceiptText,
    onPress: () => onChange({ billable: !share.billable }),
  };

  return (
    <View style={tw`gap-1 border-b border-border py-2.5 pl-4 pr-2.5`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinParts([
              share.accountName,
              unit === 'amount' ? formatShareOfTotal(amount, bill.amount) : amountText,
              share.billable && 'billable',
            ])}
          </Text>
        </View>
        {share.invoiceId ? (
          <View style={tw`items-end gap-0.5 pr-1.5`}>
            <Text variant="strong">{amountText}</Text>
            <Badge label="Invoiced" />
          </View>
        ) : (
          <>
            <View style={tw`w-28`}>
              <Input
                label={`Share of ${name}`}
                value={share.text}
                suffix={unit === 'percent' ? '%' : undefined}
                keyboardType="decimal-pad"
                selectTextOnFocus
                hasError={Boolean(error)}
                style={tw`text-right`}
                onChangeText={text => onChange({ text })}
              />
            </View>
            <ActionMenu
              title={name}
              label={`Options for ${name}`}
              actions={[
                billingAction,
                { label: 'Remove', icon: Trash, isDestructive: true, onPress: onRemove },
              ]}
            />
          </>
        )}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
