import type { ReactElement } from 'react';
import { getAccountListQuery, type Account } from '../../api/accounts';
import { useSession } from '../../context/session';
import { RecordField, type RecordFieldProps } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';
import { AccountFormDialog } from './AccountFormDialog';

const ACCOUNT_SOURCE: RecordSource<Account> = {
  subject: 'accounts',
  getQuery: search => getAccountListQuery({ search }),
  getLabel: account => account.name,
  getDescription: account => account.city,
};

const CREATABLE_ACCOUNT_SOURCE: RecordSource<Account> = {
  ...ACCOUNT_SOURCE,
  creation: { label: 'New account', renderDialog: props => <AccountFormDialog {...props} /> },
};

export function AccountField(props: RecordFieldProps<Account>): ReactElement {
  const { can } = useSession();
  return (
    <RecordField
      source={can('accounts:edit') ? CREATABLE_ACCOUNT_SOURCE : ACCOUNT_SOURCE}
      {...props}
    />
  );
}
