import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getAccountListQuery } from '../../api/accounts';
import { getContactListQuery } from '../../api/contacts';
import { AccountFormDialog } from '../../components/accounts/AccountFormDialog';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../types/navigation';
import { AccountDetail } from './AccountDetail';
import { AccountList } from './AccountList';
import { ContactFormDialog } from './ContactFormDialog';
import { ContactList } from './ContactList';

const VIEWS = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'contacts', label: 'Contacts' },
  { value: 'archived', label: 'Archived' },
] as const;

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const { isWide } = useLayout();
  const { inputProps, search } = useSearch();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('accounts');
  const [chosenId, setChosenId] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);

  const filter = { search, archived: String(view === 'archived') };
  const accounts = usePagedQuery(getAccountListQuery(filter), {
    enabled: view !== 'contacts',
    keepsPreviousData: true,
  });
  const contacts = usePagedQuery(getContactListQuery({ search }), {
    enabled: view === 'contacts',
    keepsPreviousData: true,
  });
  const firstId = view === 'contacts' ? contacts.data?.[0]?.accountId : accounts.data?.[0]?.id;
  const selectedId = isWide ? (chosenId ?? firstId) : undefined;
  const accountExport = useListExportAction('accounts', filter);
  const contactExport = useListExportAction('contacts', { search });
  const createAction = can('accounts:edit') && {
    label: view === 'contacts' ? 'New contact' : 'New account',
    icon: Plus,
    onPress: () => setIsCreating(true),
  };

  function openAccount(accountId: string): void {
    if (isWide) {
      setChosenId(accountId);
    } else {
      navigation.navigate('AccountDetail', { accountId });
    }
  }

  const list = (
    <Card style={tw`flex-1`}>
      <View style={tw`p-3`}>
        <SearchInput
          placeholder={view === 'contacts' ? 'Search contacts' : 'Search accounts'}
          {...inputProps}
        />
      </View>
      {view === 'contacts' ? (
        <ContactList
          query={contacts}
          selectedAccountId={selectedId}
          createAction={createAction}
          search={search}
          onOpenAccount={openAccount}
        />
      ) : (
        <AccountList
          query={accounts}
          search={search}
          isArchive={view === 'archived'}
          selectedId={selectedId}
          createAction={createAction}
          onOpen={openAccount}
        />
      )}
    </Card>
  );
  const detail = selectedId && (
    <AccountDetail
      key={selectedId}
      accountId={selectedId}
      onDeleted={() => setChosenId(undefined)}
    />
  );

  return (
    <Screen
      title="Accounts"
      subtitle="Your customers and their contacts"
      primaryAction={createAction}
      menuActions={[view === 'contacts' ? contactExport : accountExport]}
    >
      <FixedPage>
        <ChipGroup label="View" options={VIEWS} value={view} onChange={setView} />
        <SplitView list={list} detail={detail} />
      </FixedPage>
      {isCreating && view === 'contacts' && (
        <ContactFormDialog onClose={() => setIsCreating(false)} />
      )}
      {isCreating && view !== 'contacts' && (
        <AccountFormDialog
          onCreated={account => openAccount(account.id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
