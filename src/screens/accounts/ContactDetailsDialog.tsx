import type { ReactElement } from 'react';
import type { Contact } from '../../api/contacts';
import { Dialog } from '../../components/ui/Dialog';
import { Facts } from '../../components/ui/Facts';

/** A contact in full, for a member who may not open its form. */
export function ContactDetailsDialog(props: { row: Contact; onClose(): void }): ReactElement {
  const { name, accountName, jobTitle, email, phone } = props.row;
  return (
    <Dialog title={name} width={440} onClose={props.onClose}>
      <Facts
        facts={[
          { label: 'Account', value: accountName },
          { label: 'Job title', value: jobTitle },
          { label: 'E-mail', value: email },
          { label: 'Phone', value: phone },
        ]}
      />
    </Dialog>
  );
}
