import { z } from 'zod';
import { MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/limits.ts';
import {
  currencyField,
  emailField,
  nameField,
  shortTextField,
  timeZoneField,
} from '../../http/fields.ts';
import { memberSchema } from '../members/schemas.ts';
import { workspaceSchema } from '../workspace/schemas.ts';

const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_NAME_LENGTH);

const passwordField = z.string().max(MAX_NAME_LENGTH);
const deviceNameField = nameField.optional().meta({ description: 'Shown in the session list.' });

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
  deviceName: deviceNameField,
});

export const signInSchema = z.strictObject({
  email: emailField,
  password: passwordField,
  deviceName: deviceNameField,
});

export const signInOptionsSchema = z
  .object({ isSignUpOpen: z.boolean() })
  .meta({ id: 'SignInOptions' });

export const sessionSummarySchema = z
  .object({
    id: z.string(),
    deviceName: z.string().nullable(),
    createdAt: z.string(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SessionSummary' });

export const invitationLookupSchema = z.strictObject({ code: shortTextField });

export const invitationAcceptanceSchema = z.strictObject({
  code: shortTextField,
  name: nameField,
  password: newPasswordField,
  deviceName: deviceNameField,
});

export const passwordResetRequestSchema = z.strictObject({ email: emailField });

export const passwordResetSchema = z.strictObject({
  code: shortTextField,
  password: newPasswordField,
  deviceName: deviceNameField,
});

export const passwordChangeSchema = z.strictObject({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const passwordConfirmationSchema = z.strictObject({ currentPassword: passwordField });

export type SessionState = z.infer<typeof sessionStateSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>;
export type PasswordReset = z.infer<typeof passwordResetSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
