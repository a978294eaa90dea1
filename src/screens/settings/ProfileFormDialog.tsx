import type { ReactElement } from 'react';
import { object } from 'yup';
import { updateProfile } from '../../api/members';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createTextRule } from '../../utils/validation';

const profileFormSchema = object({
  name: createTextRule().required('Enter your name.'),
  jobTitle: createTextRule(),
});

export function ProfileFormDialog({ onClose }: { onClose(): void }): ReactElement {
  const { member } = useSession();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { name: member.name, jobTitle: member.jobTitle ?? '' },
    schema: profileFormSchema,
    async onSubmit(_values, changes) {
      await sendRequest(updateProfile(changes));
      showToast('Profile saved');
      onClose();
    },
  });
  return (
    <FormDialog form={form} title="Your details" width={440} onClose={onClose}>
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="jobTitle" label="Job title" />
    </FormDialog>
  );
}
