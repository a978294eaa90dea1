import { useState, type ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getContactListQuery, type Contact } from '../../api/contacts';
import { SectionCard } from '../../components/states/SectionCard';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinParts } from '../../utils/text';
import { ContactDetailsDialog } from './ContactDetailsDialog';
import { ContactFormDialog } from './ContactFormDialog';
import { ContactRow } from './ContactRow';

export function ContactsSection({ account }: { account: Account }): ReactElement {
  const canEdit = useSession().can('accounts:edit');
  const contacts = usePagedQuery(getContactListQuery({ accountId: account.id }));
  const [openDialog, setOpenDialog] = useState<{ row?: Contact } | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <SectionCard
        title="Contacts"
        query={contacts}
        emptyMessage="No contacts yet."
        addAction={canEdit && { label: 'Add contact', onPress: () => setOpenDialog({}) }}
        renderItem={contact => (
          <ContactRow
            contact={contact}
            subtitle={joinParts([contact.jobTitle, contact.email, contact.phone])}
            onPress={() => setOpenDialog({ row: contact })}
          />
        )}
      />
      {openDialog?.row && !canEdit && (
        <ContactDetailsDialog row={openDialog.row} onClose={closeDialog} />
      )}
      {openDialog && canEdit && (
        <ContactFormDialog row={openDialog.row} account={account} onClose={closeDialog} />
      )}
    </>
  );
}
