import Server from 'lucide-react-native/icons/server';
import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';
import { getSignInOptions } from '../../api/auth';
import { UserFacingError } from '../../api/errors';
import { createHttpClient } from '../../api/httpClient';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { useDeviceServices } from '../../context/deviceServices';
import { usePreferences } from '../../context/preferences';
import { useForm } from '../../hooks/useForm';
import { formatServerUrl, parseServerUrl } from './serverUrl';

const serverFormSchema = object({
  serverUrl: string()
    .transform(parseServerUrl)
    .required('Enter an address such as crm.yourcompany.com.'),
});

function ServerDialog({ onClose }: { onClose(): void }): ReactElement {
  const services = useDeviceServices();
  const preferences = usePreferences();
  const form = useForm({
    initialValues: { serverUrl: formatServerUrl(preferences.serverUrl) },
    schema: serverFormSchema,
    async onSubmit({ serverUrl }) {
      const options = await createHttpClient({ services, serverUrl })
        .send(getSignInOptions())
        .catch(() => null);
      // Another web site can answer 200 with a page of its own.
      if (options?.isSignUpOpen === undefined) {
        throw new UserFacingError(
          'No Millrace server answered there. Check the address and your connection.',
        );
      }
      await preferences.updatePreferences({ serverUrl });
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Your company’s server"
      submitLabel="Connect"
      width={440}
      onClose={onClose}
    >
      <TextField
        name="serverUrl"
        label="Server address"
        hint="It’s in your invitation, or ask your manager."
        placeholder="crm.yourcompany.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormDialog>
  );
}

/** Shows the server that this device signs in to, and lets the user change it. */
export function ServerButton(): ReactElement {
  const { serverUrl } = usePreferences();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        label={serverUrl ? `Server: ${formatServerUrl(serverUrl)}` : 'Set the server address'}
        icon={Server}
        variant={serverUrl ? 'plain' : 'tinted'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ServerDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}
