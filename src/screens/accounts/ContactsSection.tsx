import { useState, type ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getContactListQuery, type Contact } from '../../api/contacts';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinParts } from '../../utils/text';
import { ContactFormDialog } from './ContactFormDialog';
import { ContactRow } from './ContactRow';

export function ContactsSection({ account }: { account: Account }): ReactElement {
  const canEdit = useSession().can('accounts:edit');
  const contacts = usePagedQuery(getContactListQuery({ accountId: account.id }));
  const [openForm, setOpenForm] = useState<{ row?: Contact } | null>(null);
  return (
    <>
      <SectionCard
        title="Contacts"
        query={contacts}
        emptyMessage="No contacts yet."
        addAction={canEdit && { label: 'Add contact', onPress: () => setOpenForm({}) }}
        renderItem={contact => (
          <ContactRow
            contact={contact}
            subtitle={joinParts([contact.jobTitle, contact.email, contact.phone])}
            onPress={canEdit ? () => setOpenForm({ row: contact }) : undefined}
          />
        )}
      />
      {openForm && (
        <ContactFormDialog row={openForm.row} account={account} onClose={() => setOpenForm(null)} />
      )}
    </>
  );
}
