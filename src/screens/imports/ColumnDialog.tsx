import type { ReactElement } from 'react';
import type { ImportPreview } from '../../api/imports';
import { SelectDialog } from '../../components/forms/SelectField';
import { getFieldLabel } from './importLabels';
import type { ImportState } from './useImport';

interface ColumnDialogProps {
  field: string;
  column: string | null;
  columns: ImportPreview['columns'];
  state: ImportState;
  onClose(): void;
}

export function ColumnDialog({
  field,
  column,
  columns,
  state,
  onClose,
}: ColumnDialogProps): ReactElement {
  const options = columns.map(({ name, example }) => ({
    value: name,
    label: name,
    description: example,
  }));
  return (
    <SelectDialog<string | null>
      title={`Column for “${getFieldLabel(field)}”`}
      options={[{ value: null, label: 'No column' }, ...options]}
      value={column}
      onSelect={name =>
        state.changeChoices({ mapping: { ...state.choices.mapping, [field]: name } })
      }
      onClose={onClose}
    />
  );
}
