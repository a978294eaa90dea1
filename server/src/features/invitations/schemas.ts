import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { emailField, listQuerySchema } from '../../http/fields.ts';

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    inviterName: z.string(),
    mailedAt: z
      .string()
      .nullable()
      .meta({ description: 'Null while the mail waits for delivery.' }),
    expiresAt: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'Invitation' });

export const invitationPreviewSchema = z
  .object({ workspaceName: z.string(), email: z.string(), role: z.enum(ROLES) })
  .meta({ id: 'InvitationPreview' });

export const newInvitationSchema = z.strictObject({ email: emailField, role: z.enum(ROLES) });

export const invitationListQuerySchema = listQuerySchema.omit({ search: true });

export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;
export type NewInvitation = z.infer<typeof newInvitationSchema>;
