import { useState, type ReactElement } from 'react';
import { mixed, type MixedSchema } from 'yup';
import type { Row } from '../../types/api';
import { FieldFrame, useFieldState, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { RecordPicker, type RecordSource } from './RecordPicker';

/** The value of a record field: enough to show the choice without another request. */
export interface Reference {
  id: string;
  name: string;
}

export function createReference(
  id: string | null | undefined,
  name: string | null | undefined,
): Reference | null {
  return id ? { id, name: name ?? '' } : null;
}

export function createReferenceRule(): MixedSchema<Reference | null> {
  return mixed<Reference>().nullable().defined();
}

export interface RecordFieldProps<Item> extends FieldProps {
  /** Offers null under this label. */
  noneLabel?: string;
  /** Receives the whole chosen row, to fill other fields from it. */
  onChange?: (item: Item | null) => void;
}

export function RecordField<Item extends Row>(
  props: RecordFieldProps<Item> & { source: RecordSource<Item> },
): ReactElement {
  const { name, label, hint, noneLabel, source, onChange } = props;
  const { value, error, setValue } = useFieldState<Reference | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={value?.name}
        placeholder={noneLabel}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPicker
          title={label}
          source={source}
          selectedId={value?.id}
          noneLabel={noneLabel}
          onSelect={item => {
            setValue(item && { id: item.id, name: source.getLabel(item) });
            onChange?.(item);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
