import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building-complex';
import type { ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { ImportButton } from '../../components/imports/ImportButton';
import { PagedList } from '../../components/states/PagedList';
import { Avatar } from '../../components/ui/Avatar';
import { PendingBadge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { Action } from '../../types/action';
import { getCountryName } from '../../utils/regions';
import { joinParts } from '../../utils/text';

const EMPTY_ARCHIVE = {
  icon: Archive,
  title: 'Nothing archived',
  message: 'Archive a former customer to keep its history out of your lists.',
};

interface AccountListProps {
  query: PagedState<Account>;
  search: string;
  isArchive: boolean;
  selectedId: string | undefined;
  createAction: Action | false;
  onOpen(accountId: string): void;
}

export function AccountList(props: AccountListProps): ReactElement {
  const { query, search, isArchive, selectedId, createAction, onOpen } = props;
  const empty = {
    icon: Building,
    title: 'No accounts yet',
    message: 'An account is a customer: its deals, projects and invoices gather here.',
    action: createAction && { ...createAction, label: 'Add first account' },
    children: <ImportButton kind="accounts" />,
  };
  return (
    <PagedList
      query={query}
      subject="accounts"
      search={search}
      empty={isArchive ? EMPTY_ARCHIVE : empty}
      renderItem={account => (
        <ListRow
          leading={<Avatar name={account.name} />}
          title={account.name}
          subtitle={joinParts(
            [account.city, account.country && getCountryName(account.country)],
            ', ',
          )}
          trailing={account.isPending && <PendingBadge />}
          isSelected={account.id === selectedId}
          onPress={() => onOpen(account.id)}
        />
      )}
    />
  );
}
