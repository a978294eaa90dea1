import { z } from 'zod';
import { PROJECT_STATUSES } from '../../domain/projects.ts';
import {
  booleanParameter,
  dateField,
  hoursField,
  idField,
  listQuerySchema,
  nameField,
  noteField,
} from '../../http/fields.ts';

export const taskSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    columnId: z.string(),
    columnName: z.string(),
    order: z.number(),
    title: z.string(),
    description: z.string(),
    assigneeId: z.string().nullable(),
    assigneeName: z.string().nullable(),
    start: z.string().nullable(),
    end: z.string().nullable(),
    plannedHours: z.string().nullable(),
    trackedMinutes: z.int(),
    done: z.boolean(),
    shared: z.boolean(),
    commentCount: z.int(),
    fileCount: z.int(),
  })
  .meta({ id: 'Task' });

export const taskChangesSchema = z
  .strictObject({
    columnId: idField,
    title: nameField,
    description: noteField,
    assigneeId: idField.nullable(),
    start: dateField.nullable(),
    end: dateField.nullable(),
    plannedHours: hoursField.nullable(),
    done: z.boolean(),
    shared: z.boolean().describe("Shows the task and its comments on the customer's board page."),
  })
  .partial();

export const newTaskSchema = taskChangesSchema.extend({
  id: idField.optional(),
  projectId: idField,
  title: nameField,
});

export const taskMoveSchema = z.strictObject({ columnId: idField, beforeId: idField.nullish() });

export const taskListQuerySchema = listQuerySchema.extend({
  projectId: idField.optional(),
  projectStatus: z.enum(PROJECT_STATUSES).optional(),
  assigneeId: idField.optional(),
  columnId: idField.optional(),
  done: booleanParameter.optional(),
});

export const taskCommentSchema = z
  .object({
    id: z.string(),
    taskId: z.string(),
    authorId: z.string().nullable().describe("Null on a customer's comment."),
    authorName: z.string(),
    body: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'TaskComment' });

export const commentInputSchema = z.strictObject({ body: noteField.min(1) });

export const commentListQuerySchema = listQuerySchema.omit({ search: true });

export const taskFileSchema = z
  .object({
    id: z.string(),
    taskId: z.string(),
    fileId: z.string(),
    name: z.string(),
    size: z.int(),
    contentType: z.string(),
    uploaderName: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'TaskFile' });

export const newTaskFileSchema = z.strictObject({ fileId: idField });

export type TaskComment = z.infer<typeof taskCommentSchema>;
export type TaskFile = z.infer<typeof taskFileSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskChanges = z.infer<typeof taskChangesSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
export type TaskMove = z.infer<typeof taskMoveSchema>;
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

/** The stored columns. */
export type TaskRecord = Omit<
  Task,
  'projectName' | 'columnName' | 'assigneeName' | 'trackedMinutes' | 'commentCount' | 'fileCount'
>;
