import { z } from 'zod';
import { idField, listQuerySchema, nameField } from '../../http/fields.ts';

const MAX_STAGE_COUNT = 50;

const pipelineKindSchema = z.enum(['sales', 'project']);

export const stageSchema = z
  .object({
    id: z.string(),
    pipelineId: z.string(),
    name: z.string(),
    order: z.int(),
    probability: z.int(),
  })
  .meta({ id: 'Stage' });

export const pipelineSchema = z
  .object({
    id: z.string(),
    kind: pipelineKindSchema,
    name: z.string(),
    stages: z.array(stageSchema),
  })
  .meta({ id: 'Pipeline' });

const stageInputSchema = z.strictObject({
  id: idField.optional(),
  name: nameField,
  order: z.int().optional().describe('Defaults to the index in the list.'),
  probability: z.int().min(0).max(100).optional(),
});

const stageListSchema = z
  .array(stageInputSchema)
  .min(1)
  .max(MAX_STAGE_COUNT)
  .refine(stages => {
    const ids = stages.flatMap(stage => stage.id ?? []);
    return new Set(ids).size === ids.length;
  }, 'Expected each stage id at most once.');

export const pipelineChangesSchema = z
  .strictObject({
    name: nameField,
    stages: stageListSchema.describe('All stages. One that is left out is deleted if empty.'),
  })
  .partial();

export const newPipelineSchema = z.strictObject({
  id: idField.optional(),
  kind: pipelineKindSchema.default('sales'),
  name: nameField,
  stages: stageListSchema,
});

export const pipelineListQuerySchema = listQuerySchema.extend({
  kind: pipelineKindSchema.optional(),
});

export const stageDeletionQuerySchema = z.strictObject({ moveToStageId: idField.optional() });

export type Pipeline = z.infer<typeof pipelineSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type StageInput = z.infer<typeof stageInputSchema>;
export type PipelineChanges = z.infer<typeof pipelineChangesSchema>;
export type NewPipeline = z.infer<typeof newPipelineSchema>;
export type PipelineListQuery = z.infer<typeof pipelineListQuerySchema>;
