import { z } from 'zod';
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits.ts';
import { currencyField, emailField, nameField, timeZoneField } from '../../http/fields.ts';
import { memberSchema } from '../members/schemas.ts';
import { workspaceSchema } from '../workspace/schemas.ts';

export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH);

export const sessionStateSchema = z
  .object({ member: memberSchema, workspace: workspaceSchema, syncCursor: z.string() })
  .meta({ id: 'SessionState' });

export const sessionSchema = z
  .object({ token: z.string(), ...sessionStateSchema.shape })
  .meta({ id: 'Session' });

export const signUpSchema = z.strictObject({
  workspaceName: nameField,
  baseCurrency: currencyField,
  timeZone: timeZoneField.default('UTC'),
  name: nameField,
  email: emailField,
  password: newPasswordField,
});

export const signInSchema = z.strictObject({
  email: emailField,
  password: z.string().max(MAX_NAME_LENGTH),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
