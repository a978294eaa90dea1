import { z } from 'zod';
import { MAX_PROCESS_STEP_COUNT } from '../../domain/processes.ts';
import { idField, listQuerySchema, nameField } from '../../http/fields.ts';

const runStatusSchema = z.enum(['running', 'finished', 'cancelled']);

export const processTemplateSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    steps: z.array(z.object({ id: z.string(), name: z.string() })),
  })
  .meta({ id: 'ProcessTemplate' });

function hasUniqueIds(steps: { id?: string }[]): boolean {
  const ids = steps.flatMap(step => step.id ?? []);
  return new Set(ids).size === ids.length;
}

const stepsField = z
  .array(
    z.strictObject({
      id: idField.optional().describe('Keeps the measurements of an existing step.'),
      name: nameField,
    }),
  )
  .min(1)
  .max(MAX_PROCESS_STEP_COUNT)
  .refine(hasUniqueIds, 'Expected each step id at most once.');

export const newProcessTemplateSchema = z.strictObject({
  id: idField.optional(),
  name: nameField,
  steps: stepsField,
});

export const processTemplateChangesSchema = newProcessTemplateSchema.omit({ id: true }).partial();

export const processRunSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    templateId: z.string().nullable(),
    name: z.string(),
    status: runStatusSchema,
    stepIndex: z.int().describe('The index of the first unfinished step.'),
    startedAt: z.string(),
    finishedAt: z.string().nullable(),
    steps: z.array(
      z.object({
        name: z.string(),
        finishedAt: z.string().nullable(),
        finishedByName: z.string().nullable(),
        durationMinutes: z.int().nullable(),
      }),
    ),
  })
  .meta({ id: 'ProcessRun' });

export const newProcessRunSchema = z.strictObject({
  id: idField.optional(),
  projectId: idField,
  templateId: idField,
});

export const stepSelectionSchema = z.strictObject({
  stepIndex: z.int().min(0).describe('The step that the client showed; refused when it is stale.'),
});

export const processRunListQuerySchema = listQuerySchema.extend({
  projectId: idField.optional(),
  templateId: idField.optional(),
  status: runStatusSchema.optional(),
});

const stepMeasurementSchema = z.object({
  id: z.string(),
  name: z.string(),
  finishedCount: z.int(),
  medianMinutes: z.int().nullable(),
});

export const processReportSchema = z
  .object({
    runningCount: z.int(),
    finishedCount: z.int(),
    cancelledCount: z.int(),
    medianMinutes: z.int().nullable().describe('Of finished runs, from start to finish.'),
    steps: z.array(stepMeasurementSchema).describe('Cancelled runs are not measured.'),
    slowestStepId: z.string().nullable(),
  })
  .meta({ id: 'ProcessReport' });

export type ProcessTemplate = z.infer<typeof processTemplateSchema>;
export type NewProcessTemplate = z.infer<typeof newProcessTemplateSchema>;
export type ProcessTemplateChanges = z.infer<typeof processTemplateChangesSchema>;
export type ProcessRun = z.infer<typeof processRunSchema>;
export type NewProcessRun = z.infer<typeof newProcessRunSchema>;
export type ProcessRunListQuery = z.infer<typeof processRunListQuerySchema>;
export type StepMeasurement = z.infer<typeof stepMeasurementSchema>;
export type ProcessReport = z.infer<typeof processReportSchema>;
