import Big from 'big.js';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bill } from '../../api/bills';
import { BillIcon } from '../../components/bills/BillIcon';
import { BILL_KIND_APPEARANCES, getBillBadge } from '../../components/bills/billLabels';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Facts, type Fact } from '../../components/ui/Facts';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import type { LocalRow } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { useBillActions, useEditRestriction } from './useBillActions';

function listFacts(bill: Bill, baseCurrency: string): Fact[] {
  const { kind, amount, net, currency, rateToBase, dueDate, paidDate } = bill;
  return [
    { label: 'Before VAT', value: formatMoney(net, currency) },
    {
      label: `VAT ${formatNumber(bill.vatPct, 4)}%`,
      value: formatMoney(new Big(amount).minus(net).toFixed(), currency),
    },
    {
      label: `In ${baseCurrency} at ${formatNumber(rateToBase, 6)}`,
      value:
        currency !== baseCurrency &&
        formatMoney(new Big(amount).times(rateToBase).toFixed(), baseCurrency),
    },
    { label: 'Due', value: dueDate && formatDate(dueDate) },
    { label: BILL_KIND_APPEARANCES[kind].paidLabel, value: paidDate && formatDate(paidDate) },
    { label: kind === 'expense' ? 'Paid by' : 'Recorded by', value: bill.submitterName },
  ];
}

interface BillSummaryCardProps {
  bill: LocalRow<Bill>;
  onEdit(): void;
  onDeleted(): void;
}

export function BillSummaryCard({ bill, onEdit, onDeleted }: BillSummaryCardProps): ReactElement {
  const { tw } = useTheme();
  const { workspace } = useSession();
  const { isCompact, isWide } = useLayout();
  const today = useToday();
  const editRestriction = useEditRestriction(bill);
  const { payAction, menuActions } = useBillActions(bill, onDeleted);
  const { label } = BILL_KIND_APPEARANCES[bill.kind];

  return (
    <Card style={tw`gap-4 p-4`}>
      <View style={tw`flex-row items-center gap-2`}>
        <BillIcon kind={bill.kind} size={44} />
        <View style={tw`flex-1 pl-1`}>
          <Text variant={isCompact ? 'heading' : 'title'} role="heading" numberOfLines={3}>
            {bill.supplier}
          </Text>
          <Text variant="caption">{`${label} · ${formatDate(bill.date)}`}</Text>
        </View>
        <IconButton
          icon={Pencil}
          label={`Edit ${bill.kind}`}
          disabledReason={editRestriction}
          onPress={onEdit}
        />
        <ActionMenu title={bill.supplier} label={`${label} actions`} actions={menuActions} />
      </View>
      <View style={tw.style('gap-3', !isCompact && 'flex-row items-center justify-between')}>
        <View style={tw`shrink flex-row flex-wrap items-center gap-2.5`}>
          <Text variant="metric">{formatMoney(bill.amount, bill.currency)}</Text>
          <Badge {...getBillBadge(bill, today)} />
          {bill.isPending && <PendingBadge />}
        </View>
        {payAction && <Button {...payAction} variant={isWide ? 'secondary' : 'primary'} />}
      </View>
      {bill.description ? <Text selectable>{bill.description}</Text> : null}
      <View style={tw`border-t border-border pt-4`}>
        <Facts facts={listFacts(bill, workspace.baseCurrency)} />
      </View>
    </Card>
  );
}
