import type { ReactElement } from 'react';
import { object } from 'yup';
import { signUp } from '../../api/auth';
import { createNewPasswordRule, NewPasswordField } from '../../components/auth/NewPasswordField';
import { SelectField } from '../../components/forms/SelectField';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { CURRENCY_OPTIONS } from '../../utils/regions';
import { createChoiceRule, createEmailRule, createTextRule } from '../../utils/validation';
import { AuthForm } from './AuthForm';
import { ServerButton } from './ServerButton';
import { getDeviceName, useAuthClient } from './useAuthClient';

const workspaceFormSchema = object({
  workspaceName: createTextRule().required('Enter your company’s name.'),
  baseCurrency: createChoiceRule().required('Choose a currency.'),
  name: createTextRule().required('Enter your name.'),
  email: createEmailRule().required('Enter your e-mail address.'),
  password: createNewPasswordRule(),
});

export function CreateWorkspaceScreen(): ReactElement {
  const { startSession } = useAuthClient();
  const form = useForm({
    initialValues: { workspaceName: '', baseCurrency: 'EUR', name: '', email: '', password: '' },
    schema: workspaceFormSchema,
    onSubmit(values) {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      return startSession(signUp({ ...values, timeZone, deviceName: getDeviceName() }));
    },
  });
  return (
    <AuthForm
      form={form}
      title="Create a workspace"
      subtitle="You’ll be its manager and can invite your team next."
      submitLabel="Create workspace"
      footer={<ServerButton />}
    >
      <TextField name="workspaceName" label="Company name" autoCapitalize="words" />
      <SelectField
        name="baseCurrency"
        label="Base currency"
        hint="Totals and reports use it. It’s fixed once you enter amounts."
        options={CURRENCY_OPTIONS}
      />
      <TextField name="name" label="Your name" autoCapitalize="words" autoComplete="name" />
      <EmailField name="email" label="E-mail" autoComplete="email" />
      <NewPasswordField name="password" label="Password" onSubmitEditing={form.submitForm} />
    </AuthForm>
  );
}
