import { useState, type ReactElement } from 'react';
import { boolean, object } from 'yup';
import {
  createBoardColumn,
  deleteBoardColumn,
  updateBoardColumn,
  type BoardColumn,
} from '../../api/boards';
import { describeError } from '../../api/errorMessages';
import { getTaskListQuery } from '../../api/tasks';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectDialog } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createTextRule } from '../../utils/validation';

const columnFormSchema = object({
  name: createTextRule().required('Enter a name.'),
  marksDone: boolean().required(),
});

interface ColumnFormDialogProps {
  projectId: string;
  /** The column to edit; without it the form adds one. */
  column?: BoardColumn;
  otherColumns: BoardColumn[];
  onClose(): void;
}

export function ColumnFormDialog(props: ColumnFormDialogProps): ReactElement {
  const { projectId, column, otherColumns, onClose } = props;
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const [isChoosingTarget, setIsChoosingTarget] = useState(false);

  const form = useForm({
    initialValues: { name: column?.name ?? '', marksDone: column?.marksDone ?? false },
    schema: columnFormSchema,
    async onSubmit(values, changes) {
      await sendRequest(
        column
          ? updateBoardColumn(column.id, changes)
          : createBoardColumn({ ...values, projectId }),
      );
      onClose();
    },
  });

  async function removeColumn(columnId: string, moveToColumnId?: string): Promise<void> {
    await sendRequest(deleteBoardColumn(columnId, moveToColumnId));
    onClose();
    showToast('Column deleted');
  }

  async function requestDeletion({ id, name }: BoardColumn): Promise<void> {
    const cards = await sendRequest(getTaskListQuery({ columnId: id, limit: 1 }).request);
    if (cards.items.length > 0) {
      setIsChoosingTarget(true);
      return;
    }
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: 'The column has no cards.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeColumn(id);
    }
  }

  return (
    <FormDialog
      form={form}
      title={column ? 'Edit column' : 'New column'}
      width={420}
      onDelete={column && otherColumns.length > 0 ? () => requestDeletion(column) : undefined}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!column} />
      <SwitchField
        name="marksDone"
        label="Cards here are done"
        hint="They leave the lists of open tasks."
      />
      {column && isChoosingTarget && (
        <SelectDialog<string>
          title={`Delete ${column.name} and move its cards to`}
          options={otherColumns.map(({ id, name }) => ({ value: id, label: name }))}
          value=""
          onSelect={targetId =>
            void removeColumn(column.id, targetId).catch(error =>
              showToast(describeError(error), 'error'),
            )
          }
          onClose={() => setIsChoosingTarget(false)}
        />
      )}
    </FormDialog>
  );
}
