import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { ROLE_LABELS } from '../../../server/src/domain/roleLabels.ts';
import { acceptInvitation, lookUpInvitation, type InvitationPreview } from '../../api/invitations';
import { createNewPasswordRule, NewPasswordField } from '../../components/auth/NewPasswordField';
import { EmailField, TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/ui/Notice';
import { useForm } from '../../hooks/useForm';
import { createTextRule } from '../../utils/validation';
import { AuthForm } from './AuthForm';
import { CodeField, codeRule } from './CodeField';
import type { AuthScreenProps } from './routes';
import { ServerButton } from './ServerButton';
import { formatServerUrl, parseServerUrl } from './serverUrl';
import { getDeviceName, useAuthClient } from './useAuthClient';

const codeFormSchema = object({ code: codeRule });

const joinFormSchema = object({
  name: createTextRule().required('Enter your name.'),
  password: createNewPasswordRule(),
});

type FoundInvitation = InvitationPreview & { code: string };

interface CodeStepProps {
  initialCode: string;
  linkedServerUrl: string | null;
  onFound(invitation: FoundInvitation): void;
}

/** Any page can open the app with a link, so nothing goes to a linked server until the user agrees. */
function CodeStep({ initialCode, linkedServerUrl, onFound }: CodeStepProps): ReactElement {
  const { sendRequest } = useAuthClient(linkedServerUrl);
  const form = useForm({
    initialValues: { code: initialCode },
    schema: codeFormSchema,
    async onSubmit({ code }) {
      onFound({ ...(await sendRequest(lookUpInvitation(code))), code });
    },
  });
  return (
    <AuthForm
      form={form}
      title="Join your team"
      subtitle="The code is in your invitation e-mail."
      submitLabel="Continue"
      footer={linkedServerUrl === null && <ServerButton />}
    >
      {linkedServerUrl !== null && (
        <Notice
          tone="info"
          icon={Server}
          title={`Connect to ${formatServerUrl(linkedServerUrl)}?`}
          message="Continue only if this is your company’s server."
        />
      )}
      <CodeField label="Invitation code" onSubmitEditing={form.submitForm} />
    </AuthForm>
  );
}

interface JoinStepProps {
  invitation: FoundInvitation;
  linkedServerUrl: string | null;
}

function JoinStep({ invitation, linkedServerUrl }: JoinStepProps): ReactElement {
  const { code, email, role, workspaceName } = invitation;
  const { startSession } = useAuthClient(linkedServerUrl);
  const form = useForm({
    initialValues: { email, name: '', password: '' },
    schema: joinFormSchema,
    onSubmit: values =>
      startSession(acceptInvitation({ ...values, code, deviceName: getDeviceName() })),
  });
  return (
    <AuthForm
      form={form}
      title={`Join ${workspaceName}`}
      subtitle={`You’re invited as a ${ROLE_LABELS[role].toLowerCase()}.`}
      submitLabel="Join workspace"
    >
      <EmailField name="email" label="E-mail" autoComplete="username" readOnly />
      <TextField
        name="name"
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
      />
      <NewPasswordField name="password" label="Password" onSubmitEditing={form.submitForm} />
    </AuthForm>
  );
}

export function AcceptInvitationScreen({
  route,
}: AuthScreenProps<'AcceptInvitation'>): ReactElement {
  const { server = '', code = '' } = route.params ?? {};
  // A repeated query parameter arrives as an array.
  const linkedServerUrl = parseServerUrl(String(server));
  const [invitation, setInvitation] = useState<FoundInvitation>();
  return invitation ? (
    <JoinStep invitation={invitation} linkedServerUrl={linkedServerUrl} />
  ) : (
    <CodeStep
      initialCode={String(code)}
      linkedServerUrl={linkedServerUrl}
      onFound={setInvitation}
    />
  );
}
