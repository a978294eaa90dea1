import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { Contact } from '../../api/contacts';
import { ImportButton } from '../../components/imports/ImportButton';
import { PagedList } from '../../components/states/PagedList';
import type { PagedState } from '../../hooks/usePagedQuery';
import type { Action } from '../../types/action';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  query: PagedState<Contact>;
  search: string;
  /** The account shown beside the list, whose contacts are highlighted. */
  selectedAccountId: string | undefined;
  createAction: Action | false;
  onOpenAccount(accountId: string): void;
}

export function ContactList(props: ContactListProps): ReactElement {
  const { query, search, selectedAccountId, createAction, onOpenAccount } = props;
  return (
    <PagedList
      query={query}
      subject="contacts"
      search={search}
      empty={{
        icon: Users,
        title: 'No contacts yet',
        message: 'Contacts are the people you talk to at each account.',
        action: createAction && { ...createAction, label: 'Add first contact' },
        children: <ImportButton kind="contacts" />,
      }}
      renderItem={contact => (
        <ContactRow
          contact={contact}
          subtitle={contact.accountName}
          isSelected={contact.accountId === selectedAccountId}
          onPress={() => onOpenAccount(contact.accountId)}
        />
      )}
    />
  );
}
