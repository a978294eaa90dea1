import type { ReactElement } from 'react';
import { ChipGroup, type ChoiceProps } from '../ui/Chip';
import { FieldFrame, useFieldState, type FieldProps } from './Field';

/** One of a few options, all visible. */
export function ChipField(props: FieldProps & Pick<ChoiceProps<string>, 'options'>): ReactElement {
  const { name, label, hint, options } = props;
  const { value, error, setValue } = useFieldState<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
