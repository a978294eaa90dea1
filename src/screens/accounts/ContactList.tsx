import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { getContactListQuery } from '../../api/contacts';
import { ImportButton } from '../../components/imports/ImportButton';
import { PagedList } from '../../components/states/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Action } from '../../types/action';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  search: string;
  createAction: Action | false;
  onOpenAccount(accountId: string): void;
}

export function ContactList({
  search,
  createAction,
  onOpenAccount,
}: ContactListProps): ReactElement {
  const contacts = usePagedQuery(getContactListQuery({ search }), { keepsPreviousData: true });
  return (
    <PagedList
      query={contacts}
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
          onPress={() => onOpenAccount(contact.accountId)}
        />
      )}
    />
  );
}
