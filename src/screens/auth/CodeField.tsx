import type { ReactElement } from 'react';
import { TextField } from '../../components/forms/TextField';
import { createTextRule } from '../../utils/validation';

export const codeRule = createTextRule().required('Enter the code from the e-mail.');

export function CodeField(props: { label: string; onSubmitEditing?: () => void }): ReactElement {
  return (
    <TextField
      name="code"
      placeholder="XXXX-XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
