import type { ReactElement } from 'react';
import { object } from 'yup';
import { createInvitation } from '../../api/invitations';
import { FormDialog } from '../../components/forms/FormDialog';
import { EmailField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createEmailRule } from '../../utils/validation';
import { RoleField, roleRule } from './RoleField';

const invitationFormSchema = object({
  email: createEmailRule().required('Enter their e-mail address.'),
  role: roleRule,
});

export function InvitationFormDialog({ onClose }: { onClose(): void }): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { email: '', role: 'member' },
    schema: invitationFormSchema,
    async onSubmit(values) {
      await sendRequest(createInvitation(values));
      showToast('Invitation sent');
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Invite a colleague"
      subtitle="They get an e-mail with a code that works for a week."
      submitLabel="Send invitation"
      width={440}
      onClose={onClose}
    >
      <EmailField name="email" label="E-mail" autoFocus />
      <RoleField />
    </FormDialog>
  );
}
