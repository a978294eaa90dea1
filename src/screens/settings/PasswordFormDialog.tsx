import type { ReactElement } from 'react';
import { object } from 'yup';
import { changePassword } from '../../api/auth';
import { createNewPasswordRule, NewPasswordField } from '../../components/auth/NewPasswordField';
import { FormDialog } from '../../components/forms/FormDialog';
import { PasswordField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { currentPasswordRule, rethrowPasswordError } from './currentPassword';

const passwordFormSchema = object({
  currentPassword: currentPasswordRule,
  newPassword: createNewPasswordRule(),
});

interface PasswordFormDialogProps {
  onChanged(): void;
  onClose(): void;
}

export function PasswordFormDialog({ onChanged, onClose }: PasswordFormDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordFormSchema,
    async onSubmit(values) {
      await sendRequest(changePassword(values)).catch(rethrowPasswordError);
      showToast('Password changed');
      onChanged();
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Change password"
      subtitle="Your other devices will be signed out."
      width={440}
      onClose={onClose}
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField name="newPassword" label="New password" />
    </FormDialog>
  );
}
