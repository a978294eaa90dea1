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

export type Task = z.infer<typeof taskSchema>;
export type TaskChanges = z.infer<typeof taskChangesSchema>;
export type NewTask = z.infer<typeof newTaskSchema>;
export type TaskMove = z.infer<typeof taskMoveSchema>;
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;

/** The stored columns. */
export type TaskRecord = Omit<
  Task,
  'projectName' | 'columnName' | 'assigneeName' | 'trackedMinutes'
>;
