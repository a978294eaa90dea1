import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { requestPasswordReset, resetPassword } from '../../api/auth';
import { createNewPasswordRule, NewPasswordField } from '../../components/auth/NewPasswordField';
import { EmailField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { createEmailRule } from '../../utils/validation';
import { AuthForm } from './AuthForm';
import { CodeField, codeRule } from './CodeField';
import type { AuthScreenProps } from './routes';
import { ServerButton } from './ServerButton';
import { getDeviceName, useAuthClient } from './useAuthClient';

const requestFormSchema = object({
  email: createEmailRule().required('Enter your e-mail address.'),
});

const resetFormSchema = object({ code: codeRule, password: createNewPasswordRule() });

interface RequestStepProps {
  initialEmail: string;
  onRequested(email: string): void;
}

function RequestStep({ initialEmail, onRequested }: RequestStepProps): ReactElement {
  const { sendRequest } = useAuthClient();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: requestFormSchema,
    async onSubmit({ email }) {
      await sendRequest(requestPasswordReset(email));
      onRequested(email);
    },
  });
  return (
    <AuthForm
      form={form}
      title="Forgot your password?"
      subtitle="We’ll e-mail you a code to choose a new one."
      submitLabel="Send code"
      footer={<ServerButton />}
    >
      <EmailField
        name="email"
        label="E-mail"
        autoComplete="email"
        onSubmitEditing={form.submitForm}
      />
    </AuthForm>
  );
}

function ResetStep({ email }: { email: string }): ReactElement {
  const { sendRequest, startSession } = useAuthClient();
  const { showToast } = useFeedback();
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: resetFormSchema,
    onSubmit: values => startSession(resetPassword({ ...values, deviceName: getDeviceName() })),
  });

  async function resendCode(): Promise<void> {
    await sendRequest(requestPasswordReset(email));
    showToast('A new code is on its way');
  }

  return (
    <AuthForm
      form={form}
      title="Check your e-mail"
      subtitle={`If ${email} belongs to a workspace, a code is on its way. It works for an hour.`}
      submitLabel="Set password and sign in"
      footer={<Button label="Send a new code" variant="link" onPress={resendCode} />}
    >
      <CodeField label="Code" />
      <NewPasswordField name="password" label="New password" onSubmitEditing={form.submitForm} />
    </AuthForm>
  );
}

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const [email, setEmail] = useState<string>();
  return email ? (
    <ResetStep email={email} />
  ) : (
    <RequestStep initialEmail={route.params?.email ?? ''} onRequested={setEmail} />
  );
}
