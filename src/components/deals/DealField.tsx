import type { ReactElement } from 'react';
import { getDealListQuery, type Deal } from '../../api/deals';
import { RecordField, type RecordFieldProps } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';

/** Open deals and leads; a search also finds closed ones. */
export const DEAL_SOURCE: RecordSource<Deal> = {
  subject: 'deals',
  getQuery: search =>
    getDealListQuery({ limit: 200, ...(search ? { search } : { status: 'open' }) }),
  getLabel: deal => deal.title,
  getDescription: deal => deal.accountName,
};

export function DealField(props: RecordFieldProps<Deal>): ReactElement {
  return <RecordField source={DEAL_SOURCE} {...props} />;
}
