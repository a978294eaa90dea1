import { z } from 'zod';
import { linkParamsSchema } from '../../documents/linkSchemas.ts';
import { MAX_BOARD_COLUMN_COUNT } from '../../domain/boards.ts';
import { idField, nameField, noteField } from '../../http/fields.ts';
import { mailStatusSchema } from '../../mail/schemas.ts';

export const newColumnSchema = z.strictObject({
  id: idField.optional(),
  projectId: idField,
  name: nameField,
  marksDone: z.boolean().optional(),
});

export const columnChangesSchema = z
  .strictObject({
    name: nameField,
    marksDone: z.boolean().describe("A change also sets done on the column's tasks."),
    order: z.int().min(0).max(MAX_BOARD_COLUMN_COUNT).describe('The new zero-based index.'),
  })
  .partial();

export const columnDeletionQuerySchema = z.strictObject({
  moveToColumnId: idField.optional().describe('Required when the column has tasks.'),
});

export const boardLinkSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    contactId: z.string(),
    contactName: z.string(),
    contactEmail: z.string().nullable(),
    mailStatus: mailStatusSchema.nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'BoardLink' });

export const newBoardLinkSchema = z.strictObject({ projectId: idField, contactId: idField });

export const boardUrlSchema = z
  .object({ url: z.string().describe('Opens the board without a session.') })
  .meta({ id: 'BoardUrl' });

export const cardPageParamsSchema = linkParamsSchema.extend({ taskId: idField });

// The form schemas accept any text, so that the page can show invalid input again with its error.
export const cardFormSchema = z.object({ title: z.string(), description: z.string().default('') });
export const commentFormSchema = z.object({ body: z.string() });
export const moveFormSchema = z.object({ columnId: idField });

export const customerCardSchema = z.object({ title: nameField, description: noteField });

export type NewColumn = z.infer<typeof newColumnSchema>;
export type ColumnChanges = z.infer<typeof columnChangesSchema>;
export type BoardLink = z.infer<typeof boardLinkSchema>;
export type NewBoardLink = z.infer<typeof newBoardLinkSchema>;
export type CardForm = z.infer<typeof cardFormSchema>;

/** What a valid token gives access to. */
export interface BoardAccess {
  projectId: string;
  projectName: string;
  workspaceName: string;
  contactName: string;
  creatorId: string;
}

/** The only fields of a task that the customer may read. */
export interface SharedCard {
  id: string;
  columnId: string;
  title: string;
  description: string;
  assigneeName: string | null;
  end: string | null;
  commentCount: number;
}
