import type { ReactElement } from 'react';
import { object } from 'yup';
import { createContact, deleteContact, updateContact, type Contact } from '../../api/contacts';
import { AccountField } from '../../components/accounts/AccountField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import {
  createReference,
  createReferenceRule,
  type Reference,
} from '../../components/forms/RecordField';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { createEmailRule, createTextRule } from '../../utils/validation';

const contactFormSchema = object({
  name: createTextRule().required('Enter the contact’s name.'),
  account: createReferenceRule().required('Choose an account.'),
  jobTitle: createTextRule(),
  email: createEmailRule(),
  phone: createTextRule(),
});

interface ContactFormDialogProps {
  /** The contact to edit; without it the form adds one, starting from `account`. */
  row?: Contact;
  account?: Reference;
  onClose(): void;
}

export function ContactFormDialog({ row, account, onClose }: ContactFormDialogProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const { askConfirmation } = useFeedback();
  const saveChange = useSaveChange();
  const form = useForm({
    initialValues: {
      name: row?.name ?? '',
      account: createReference(row?.accountId ?? account?.id, row?.accountName ?? account?.name),
      jobTitle: row?.jobTitle ?? '',
      email: row?.email ?? '',
      phone: row?.phone ?? '',
    },
    schema: contactFormSchema,
    async onSubmit(
      { account: chosenAccount, ...fields },
      { account: changedAccount, ...changedFields },
    ) {
      if (row) {
        const changes = {
          ...changedFields,
          ...(changedAccount && { accountId: changedAccount.id }),
        };
        await saveChange(updateContact(row, changes), 'Contact saved');
      } else {
        const contact = {
          id: createUuid(),
          accountId: chosenAccount.id,
          accountName: chosenAccount.name,
          ...fields,
        };
        await saveChange(createContact(contact), 'Contact added');
      }
      onClose();
    },
  });

  async function confirmDeletion(contact: Contact): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${contact.name}?`,
      message: `The contact is removed from ${contact.accountName} for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChange(deleteContact(contact), 'Contact deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit contact' : 'New contact'}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!row} />
      <FieldRow minWidth={200}>
        <AccountField name="account" label="Account" />
        <TextField name="jobTitle" label="Job title" />
      </FieldRow>
      <FieldRow minWidth={200}>
        <EmailField name="email" label="E-mail" />
        <TextField name="phone" label="Phone" inputMode="tel" />
      </FieldRow>
    </FormDialog>
  );
}
