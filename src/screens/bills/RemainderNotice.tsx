import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { Bill } from '../../api/bills';
import { OVERHEAD_LABEL } from '../../components/bills/billLabels';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { formatMoney, formatNumber } from '../../utils/numbers';
import { addRemainder, findBalancingShare, getRemainder, type SplitDraft } from './shares';

interface RemainderNoticeProps {
  bill: Bill;
  draft: SplitDraft;
  onChange(draft: SplitDraft): void;
}

export function RemainderNotice({ bill, draft, onChange }: RemainderNoticeProps): ReactElement {
  const remainder = getRemainder(draft, bill);
  const billText = formatMoney(bill.amount, bill.currency);
  if (draft.shares.length === 0) {
    const message = `Without a project, the whole ${billText} counts as company overhead.`;
    return <Notice tone="neutral" icon={Info} title="No project yet" message={message} />;
  }
  if (remainder.eq(0)) {
    return <Notice tone="success" icon={CircleCheck} title={`All of ${billText} is allocated`} />;
  }

  const isPercent = draft.unit === 'percent';
  const difference = remainder.abs().toFixed();
  const differenceText = isPercent
    ? `${formatNumber(difference, 4)}%`
    : formatMoney(difference, bill.currency);
  const isShort = remainder.gt(0);
  const share = findBalancingShare(draft, bill);
  const shareName = share?.projectName ?? OVERHEAD_LABEL;

  return (
    <Notice
      title={`${differenceText} ${isShort ? 'is not allocated yet' : 'too much is allocated'}`}
      message={`The shares must add up to ${isPercent ? '100%' : billText} before you can save.`}
    >
      {share && (
        <Button
          label={isShort ? `Add the rest to ${shareName}` : `Take it off ${shareName}`}
          onPress={() => onChange(addRemainder(draft, bill, share))}
        />
      )}
    </Notice>
  );
}
