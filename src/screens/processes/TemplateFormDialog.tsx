import type { ReactElement } from 'react';
import { array, object, string } from 'yup';
import {
  createProcessTemplate,
  deleteProcessTemplate,
  updateProcessTemplate,
  type ProcessTemplate,
} from '../../api/processes';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createTextRule } from '../../utils/validation';
import { StepsField } from './StepsField';

const templateFormSchema = object({
  name: createTextRule().required('Enter a name.'),
  steps: array(
    object({ id: string().required(), name: createTextRule().required('Name this step.') }),
  ).required(),
});

interface TemplateFormDialogProps {
  /** The template to edit; without it the form adds one. */
  row?: ProcessTemplate;
  onClose(): void;
}

export function TemplateFormDialog({ row, onClose }: TemplateFormDialogProps): ReactElement {
  const { createUuid } = useDeviceServices();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { name: row?.name ?? '', steps: row?.steps ?? [{ id: createUuid(), name: '' }] },
    schema: templateFormSchema,
    async onSubmit(values, changes) {
      await sendRequest(
        row ? updateProcessTemplate(row.id, changes) : createProcessTemplate(values),
      );
      showToast('Template saved');
      onClose();
    },
  });

  async function confirmDeletion(template: ProcessTemplate): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${template.name}?`,
      message: 'Projects keep the processes that were started from it, but its report is removed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteProcessTemplate(template.id));
      showToast('Template deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit template' : 'New template'}
      subtitle={row && 'Processes that have started keep their steps.'}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!row} />
      <StepsField />
    </FormDialog>
  );
}
