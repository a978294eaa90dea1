import type { ReactElement } from 'react';
import { SwitchRow } from '../ui/SwitchRow';
import { useFieldState, type FieldProps } from './Field';

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { value, setValue } = useFieldState<boolean>(name);
  return <SwitchRow label={label} description={hint} isOn={value} onChange={setValue} />;
}
