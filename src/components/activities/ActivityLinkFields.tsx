import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { getDealListQuery, type Deal } from '../../api/deals';
import { useSession } from '../../context/session';
import { joinParts } from '../../utils/text';
import { AccountField } from '../accounts/AccountField';
import { FieldRow } from '../forms/Field';
import { createReference, RecordField } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';
import type { ActivityFormValues } from './activityForm';

export const OPEN_DEAL_SOURCE: RecordSource<Deal> = {
  subject: 'deals',
  getQuery: search => getDealListQuery({ status: 'open', search }),
  getLabel: deal => deal.title,
  getDescription: deal => joinParts([deal.accountName, deal.stageName]),
};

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
    <FieldRow>
      {can('sales:read') && (
        <RecordField
          name="deal"
          label="Deal"
          noneLabel="No deal"
          source={OPEN_DEAL_SOURCE}
          onChange={applyDeal}
        />
      )}
      <AccountField name="account" label="Account" noneLabel="No account" onChange={applyAccount} />
    </FieldRow>
  );
}
