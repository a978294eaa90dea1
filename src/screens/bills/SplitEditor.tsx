import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_SPLIT_COUNT } from '../../../server/src/domain/splits.ts';
import type { Bill } from '../../api/bills';
import type { Project } from '../../api/projects';
import { BillIcon } from '../../components/bills/BillIcon';
import { OVERHEAD_LABEL } from '../../components/bills/billLabels';
import { hasInvoicedSplit, type SplitTarget } from '../../components/bills/splitRows';
import { FormScreen } from '../../components/forms/FormScreen';
import { RecordPicker } from '../../components/forms/RecordPicker';
import { PROJECT_SOURCE } from '../../components/projects/ProjectField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { RemainderNotice } from './RemainderNotice';
import { ShareRow } from './ShareRow';
import {
  addShare,
  changeUnit,
  getShareValues,
  replaceShare,
  splitEvenly,
  type SplitDraft,
} from './shares';
import { useSplitForm } from './useSplitForm';

const AMOUNT_OPTION = { value: 'amount', label: 'Amounts' } as const;
const PERCENT_OPTION = { value: 'percent', label: 'Percentages' } as const;

function createTarget(project: Project | null): SplitTarget {
  return {
    projectId: project?.id ?? null,
    projectName: project?.name ?? null,
    accountName: project?.accountName ?? null,
    billable: project?.billingType === 'hourly',
  };
}

export function SplitEditor({ bill }: { bill: Bill }): ReactElement {
  const { tw } = useTheme();
  const form = useSplitForm(bill);
  const [isAdding, setIsAdding] = useState(false);
  const draft = form.values;
  const amounts = getShareValues(draft, bill, 'amount');

  function setDraft(newDraft: SplitDraft): void {
    form.setStatus(undefined);
    void form.setValues(newDraft);
  }

  return (
    <FormScreen form={form} title={`Split ${bill.kind}`}>
      <View style={tw`w-full max-w-160 gap-3 self-center`}>
        <Card>
          <ListRow
            isFirst
            leading={<BillIcon kind={bill.kind} />}
            title={bill.supplier}
            subtitle={joinParts([formatDate(bill.date), bill.receiptName && 'receipt attached'])}
            trailing={<Text variant="title">{formatMoney(bill.amount, bill.currency)}</Text>}
          />
        </Card>
        <View style={tw`flex-row flex-wrap items-center justify-between`}>
          <ChipGroup
            label="Unit"
            // An invoiced share must keep its exact amount, which a percentage cannot guarantee.
            options={hasInvoicedSplit(bill) ? [AMOUNT_OPTION] : [AMOUNT_OPTION, PERCENT_OPTION]}
            value={draft.unit}
            onChange={unit => setDraft(changeUnit(draft, bill, unit))}
          />
          {draft.shares.length > 1 && (
            <Button
              label="Split evenly"
              variant="link"
              onPress={() => setDraft(splitEvenly(draft, bill))}
            />
          )}
        </View>
        <Card>
          {draft.shares.map((share, index) => (
            <ShareRow
              key={index}
              bill={bill}
              share={share}
              index={index}
              unit={draft.unit}
              amount={amounts[index] ?? '0'}
              onChange={changes => setDraft(replaceShare(draft, share, changes))}
              onRemove={() =>
                setDraft({ ...draft, shares: draft.shares.filter(other => other !== share) })
              }
            />
          ))}
          <Button
            label="Add project"
            icon={Plus}
            variant="link"
            disabledReason={
              draft.shares.length < MAX_SPLIT_COUNT
                ? undefined
                : `A split has at most ${MAX_SPLIT_COUNT} shares.`
            }
            onPress={() => setIsAdding(true)}
            style={tw`m-1.5 self-start`}
          />
        </Card>
        <RemainderNotice bill={bill} draft={draft} onChange={setDraft} />
      </View>
      {isAdding && (
        <RecordPicker
          title="Add project"
          source={PROJECT_SOURCE}
          noneLabel={OVERHEAD_LABEL}
          onSelect={project => setDraft(addShare(draft, bill, createTarget(project)))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FormScreen>
  );
}
