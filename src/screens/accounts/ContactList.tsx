import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { getContactListQuery } from '../../api/contacts';
import { ImportButton } from '../../components/imports/ImportButton';
import { PagedList } from '../../components/states/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ContactRow } from './ContactRow';

interface ContactListProps {
  search: string;
  onOpenAccount(accountId: string): void;
}

export function ContactList({ search, onOpenAccount }: ContactListProps): ReactElement {
  const contacts = usePagedQuery(getContactListQuery({ search }), { keepsPreviousData: true });
  return (
    <PagedList
      query={contacts}
      subject="contacts"
      search={search}
      empty={{
        icon: Users,
        title: 'No contacts yet',
        message: 'Open an account to add the people you talk to there.',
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
