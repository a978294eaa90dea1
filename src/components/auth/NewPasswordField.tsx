import type { ComponentProps, ReactElement } from 'react';
import { string, type StringSchema } from 'yup';
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../../server/src/domain/limits.ts';
import { PasswordField } from '../forms/TextField';

export function createNewPasswordRule(): StringSchema<string> {
  return string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

export function NewPasswordField(props: ComponentProps<typeof PasswordField>): ReactElement {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      {...props}
    />
  );
}
