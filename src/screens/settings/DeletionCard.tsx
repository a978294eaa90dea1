import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import type { ApiRequest } from '../../api/request';
import { FormDialog } from '../../components/forms/FormDialog';
import { PasswordField } from '../../components/forms/TextField';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useAuthentication } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useSyncEngine } from '../../sync/SyncProvider';
import { currentPasswordRule, rethrowPasswordError } from './currentPassword';

const deletionFormSchema = object({ currentPassword: currentPasswordRule });

interface DeletionProps {
  label: string;
  summary: string;
  /** Names what is deleted, as a question. */
  title: string;
  consequences: string;
  successMessage: string;
  createRequest(currentPassword: string): ApiRequest;
}

function DeletionDialog(props: DeletionProps & { onClose(): void }): ReactElement {
  const { showToast } = useFeedback();
  const { endSession } = useAuthentication();
  const { clearDeviceData } = useSyncEngine();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { currentPassword: '' },
    schema: deletionFormSchema,
    async onSubmit({ currentPassword }) {
      await sendRequest(props.createRequest(currentPassword)).catch(rethrowPasswordError);
      await clearDeviceData();
      await endSession();
      showToast(props.successMessage);
    },
  });
  return (
    <FormDialog
      form={form}
      title={props.title}
      submitLabel="Delete permanently"
      isDestructive
      width={460}
      onClose={props.onClose}
    >
      <Notice title="This can’t be undone" message={props.consequences} />
      <PasswordField name="currentPassword" label="Your password" />
    </FormDialog>
  );
}

/** A deletion that needs the password and ends the session. */
export function DeletionCard(props: DeletionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Trash} tone="danger" size={36} />}
        title={props.label}
        subtitle={props.summary}
        isFirst
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeletionDialog {...props} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
