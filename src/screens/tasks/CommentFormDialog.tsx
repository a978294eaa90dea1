import type { ReactElement } from 'react';
import { object } from 'yup';
import { updateTaskComment, type TaskComment } from '../../api/taskComments';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createNoteRule } from '../../utils/validation';

const commentFormSchema = object({ body: createNoteRule().required('Write a comment.') });

interface CommentFormDialogProps {
  comment: TaskComment;
  onClose(): void;
}

export function CommentFormDialog({ comment, onClose }: CommentFormDialogProps): ReactElement {
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { body: comment.body },
    schema: commentFormSchema,
    async onSubmit({ body }) {
      await sendRequest(updateTaskComment(comment.id, body));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title="Edit comment" onClose={onClose}>
      <TextField name="body" label="Comment" multiline autoFocus />
    </FormDialog>
  );
}
