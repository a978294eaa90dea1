import sql from 'sql-template-tag';
import { ApiError } from '../../../errors.ts';
import type { Pipeline } from '../../pipelines/schemas.ts';
import { indexRows, normalizeName } from '../names.ts';
import { RowError } from '../rowError.ts';
import type { ImportPlan } from './plan.ts';

interface StageReference {
  id: string;
  name: string;
  position: number;
  /** The position of the stage's last card. */
  lastCardPosition: number;
}

interface PipelineReference {
  id: string;
  name: string;
  stages: [StageReference, ...StageReference[]];
}

interface CardRequest {
  /** An unknown or absent name means the oldest pipeline. */
  pipelineName?: string | null;
  /** An unknown name plans a new stage. */
  stageName: string | null;
  /** Without `stageName`, a finished card goes to the last stage instead of the first. */
  isFinished?: boolean;
}

/** Appends a card to a stage. */
export type CardAllocator = (request: CardRequest) => {
  stageId: string;
  stageName: string;
  position: number;
};

// As many as the pipeline editor can save.
const MAX_STAGE_COUNT = 50;
// The file states no probability, and 0 would hide the stage's deals from the pipeline value.
const NEW_SALES_STAGE_PROBABILITY = 50;

export async function loadCardAllocator(
  plan: ImportPlan,
  kind: Pipeline['kind'],
): Promise<CardAllocator> {
  const cardTable = kind === 'sales' ? sql`deals` : sql`projects`;
  const pipelines = await plan.transaction.queryRows<PipelineReference>(sql`
    SELECT id, name, (
      SELECT json_agg(json_build_object('id', id, 'name', name, 'position', position,
        'lastCardPosition', (
          SELECT coalesce(max(position), 0) FROM ${cardTable} WHERE stage_id = stages.id))
        ORDER BY position)
      FROM stages
      WHERE pipeline_id = pipelines.id) AS stages
    FROM pipelines
    WHERE kind = ${kind}
    ORDER BY created_at, id`);
  const pipelinesByName = indexRows(pipelines, pipeline => normalizeName(pipeline.name));

  function planStage({ id: pipelineId, stages }: PipelineReference, name: string): StageReference {
    if (stages.length >= MAX_STAGE_COUNT) {
      throw new RowError(
        'out_of_range',
        'stage',
        name,
        `at most ${MAX_STAGE_COUNT} stages a pipeline`,
      );
    }
    const position = (stages.at(-1)?.position ?? 0) + 1;
    const probability = kind === 'sales' ? NEW_SALES_STAGE_PROBABILITY : 0;
    const stage = {
      ...plan.addRow('stages', { pipelineId, name, position, probability }),
      lastCardPosition: 0,
    };
    stages.push(stage);
    return stage;
  }

  function resolveStage({ pipelineName, stageName, isFinished }: CardRequest): StageReference {
    const pipeline = pipelinesByName.get(normalizeName(pipelineName ?? '')) ?? pipelines[0];
    if (!pipeline) {
      throw new ApiError('not_found', `The workspace has no pipeline of kind "${kind}".`);
    }
    const { stages } = pipeline;
    if (stageName === null) {
      return stages.at(isFinished ? -1 : 0) ?? stages[0];
    }
    const key = normalizeName(stageName);
    return (
      stages.find(stage => normalizeName(stage.name) === key) ?? planStage(pipeline, stageName)
    );
  }

  return request => {
    const stage = resolveStage(request);
    stage.lastCardPosition += 1;
    return { stageId: stage.id, stageName: stage.name, position: stage.lastCardPosition };
  };
}
