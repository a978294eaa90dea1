import type { ReactElement } from 'react';
import { object } from 'yup';
import { updateMessage, type Message } from '../../api/chat';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createNoteRule } from '../../utils/validation';

const captionSchema = object({ body: createNoteRule() });
const textSchema = object({
  body: createNoteRule().required('Write something, or delete the message.'),
});

interface MessageFormDialogProps {
  message: Message;
  onClose(): void;
}

export function MessageFormDialog({ message, onClose }: MessageFormDialogProps): ReactElement {
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { body: message.body },
    schema: message.file ? captionSchema : textSchema,
    async onSubmit({ body }) {
      if (body !== message.body) {
        await sendRequest(updateMessage(message, body));
      }
      onClose();
    },
  });
  return (
    <FormDialog form={form} title="Edit message" onClose={onClose}>
      <TextField name="body" label="Your message" multiline autoFocus />
    </FormDialog>
  );
}
