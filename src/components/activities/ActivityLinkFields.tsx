import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { Deal } from '../../api/deals';
import { useSession } from '../../context/session';
import { AccountField } from '../accounts/AccountField';
import { DealField } from '../deals/DealField';
import { FieldRow } from '../forms/Field';
import { createReference } from '../forms/RecordField';
import type { ActivityFormValues } from './activityForm';

/** The deal and the account. A deal brings its account; another account drops the deal. */
export function ActivityLinkFields(): ReactElement {
  const { can } = useSession();
  const { values, setFieldValue } = useFormikContext<ActivityFormValues>();

  function applyDeal(deal: Deal | null): void {
    if (deal) {
      void setFieldValue('account', createReference(deal.accountId, deal.accountName), false);
    }
  }

  function applyAccount(account: { id: string } | null): void {
    if (account?.id !== values.account?.id) {
      void setFieldValue('deal', null, false);
    }
  }

  return (
    <FieldRow minWidth={200}>
      {can('sales:read') && (
        <DealField name="deal" label="Deal" noneLabel="No deal" onChange={applyDeal} />
      )}
      <AccountField name="account" label="Account" noneLabel="No account" onChange={applyAccount} />
    </FieldRow>
  );
}
