import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { object, string } from 'yup';
import { signIn } from '../../api/auth';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { createEmailRule } from '../../utils/validation';
import { AuthForm } from './AuthForm';
import type { AuthScreenProps } from './routes';
import { ServerButton } from './ServerButton';
import { getDeviceName, useAuthClient } from './useAuthClient';

const signInFormSchema = object({
  email: createEmailRule().required('Enter your e-mail address.'),
  password: string().required('Enter your password.'),
});

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { tw } = useTheme();
  const { startSession } = useAuthClient();
  const passwordInput = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInFormSchema,
    onSubmit: values => startSession(signIn({ ...values, deviceName: getDeviceName() })),
  });

  const footer = (
    <>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <Button
          label="Create a workspace"
          onPress={() => navigation.navigate('CreateWorkspace')}
          style={tw`grow`}
        />
        <Button
          label="I have an invitation"
          onPress={() => navigation.navigate('AcceptInvitation')}
          style={tw`grow`}
        />
      </View>
      <ServerButton />
    </>
  );

  return (
    <AuthForm
      form={form}
      title="Sign in"
      subtitle="Welcome back."
      submitLabel="Sign in"
      hasBackButton={false}
      footer={footer}
    >
      <EmailField
        name="email"
        label="E-mail"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <View>
        <PasswordField
          ref={passwordInput}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
          style={tw`-mb-2.5 self-end px-0`}
        />
      </View>
    </AuthForm>
  );
}
