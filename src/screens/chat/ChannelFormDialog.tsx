import type { ReactElement } from 'react';
import { object } from 'yup';
import { createChannel, updateChannel, type Channel } from '../../api/chat';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createTextRule } from '../../utils/validation';

const channelFormSchema = object({
  name: createTextRule().required('Enter a name for the channel.'),
  description: createTextRule(),
});

interface ChannelFormDialogProps {
  /** The channel to edit; without it the form creates one. */
  channel?: Channel;
  onCreated?: (channel: Channel) => void;
  onClose(): void;
}

export function ChannelFormDialog(props: ChannelFormDialogProps): ReactElement {
  const { channel, onCreated, onClose } = props;
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { name: channel?.name ?? '', description: channel?.description ?? '' },
    schema: channelFormSchema,
    async onSubmit(values, changes) {
      const savedChannel = await sendRequest(
        channel ? updateChannel(channel.id, changes) : createChannel(values),
      );
      onClose();
      onCreated?.(savedChannel);
    },
  });

  return (
    <FormDialog
      form={form}
      title={channel ? 'Edit channel' : 'New channel'}
      subtitle="Everyone in the workspace can read and post here."
      submitLabel={channel ? 'Save' : 'Create channel'}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!channel} />
      <TextField name="description" label="What it’s for" />
    </FormDialog>
  );
}
