import { array, lazy, object, mixed, type Schema } from 'yup';
import { updateBill, type Bill } from '../../api/bills';
import { UserFacingError } from '../../api/errors';
import { buildSplits } from '../../components/bills/splitRows';
import { useForm, type Form } from '../../hooks/useForm';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatAmountInput } from '../../utils/amountInput';
import { createDecimalRule } from '../../utils/validation';
import {
  getRemainder,
  getShareValues,
  getUnitFractionDigits,
  type ShareUnit,
  type SplitDraft,
} from './shares';

function createSharesRule(unit: ShareUnit, bill: Bill): Schema {
  const textRule = createDecimalRule({ fractionDigits: getUnitFractionDigits(unit, bill) })
    .required('Enter a share, or remove this row.')
    .test('positive', 'Enter more than zero, or remove this row.', text => Number(text) !== 0);
  return array(object({ text: textRule }));
}

export function useSplitForm(bill: Bill): Form<SplitDraft> {
  const navigator = useNavigator();
  const saveChange = useSaveChange();
  const shares = bill.splits.map(split => ({ ...split, text: formatAmountInput(split.amount) }));

  const form: Form<SplitDraft> = useForm<SplitDraft, object>({
    initialValues: { unit: 'amount', shares },
    schema: object({
      unit: mixed(),
      shares: lazy((_shares, { parent }) => createSharesRule(parent.unit, bill)),
    }),
    async onSubmit() {
      const draft = form.values;
      if (draft.shares.length > 0 && !getRemainder(draft, bill).eq(0)) {
        throw new UserFacingError('Not saved: the shares don’t add up yet.');
      }
      const amounts = getShareValues(draft, bill, 'amount');
      const targets = draft.shares
        .map((share, index) => ({ ...share, amount: amounts[index] ?? '0' }))
        .filter(target => Number(target.amount) > 0);
      const splits = buildSplits(bill, targets);
      await saveChange(updateBill(bill, { fields: { splits } }), 'Split saved');
      leaveScreen(navigator);
    },
  });
  return form;
}
