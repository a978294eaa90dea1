import { randomUUID } from 'node:crypto';
import { moveAllCards, type CardTable } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createFieldError } from '../../errors.ts';
import { DEAL_CARDS } from '../deals/queries.ts';
import { PROJECT_CARDS } from '../projects/queries.ts';
import {
  deletePipeline,
  getPipeline,
  getStage,
  insertPipeline,
  listPipelines,
  replaceStages,
  updatePipelineName,
} from './queries.ts';
import type { NewPipeline, Pipeline, PipelineChanges, Stage, StageInput } from './schemas.ts';

const CARD_TABLE_BY_KIND: Record<Pipeline['kind'], CardTable> = {
  sales: DEAL_CARDS,
  project: PROJECT_CARDS,
};

const DEFAULT_PIPELINES: NewPipeline[] = [
  {
    kind: 'sales',
    name: 'New business',
    stages: [
      { name: 'Contacted', probability: 10 },
      { name: 'Qualified', probability: 20 },
      { name: 'Proposal', probability: 50 },
      { name: 'Negotiation', probability: 80 },
    ],
  },
  {
    kind: 'project',
    name: 'Projects',
    stages: ['Planning', 'In progress', 'In review', 'Delivered'].map(name => ({ name })),
  },
];

/** Sorts `inputs` and completes them. A stored stage keeps its probability unless one is given. */
function completeStages(inputs: StageInput[], storedStages: Stage[]): Omit<Stage, 'pipelineId'>[] {
  return inputs
    .map(({ id, name, order, probability }, index) => ({
      id: id ?? randomUUID(),
      name,
      order: order ?? index,
      probability: probability ?? storedStages.find(stage => stage.id === id)?.probability ?? 0,
    }))
    .sort((first, second) => first.order - second.order);
}

export async function createPipeline(
  transaction: Transaction,
  { id = randomUUID(), kind, name, stages }: NewPipeline,
): Promise<Pipeline> {
  await insertPipeline(transaction, { id, kind, name });
  await replaceStages(transaction, id, completeStages(stages, []));
  return getPipeline(transaction, id);
}

export async function createDefaultPipelines(transaction: Transaction): Promise<void> {
  for (const pipeline of DEFAULT_PIPELINES) {
    await createPipeline(transaction, pipeline);
  }
}

export async function changePipeline(
  transaction: Transaction,
  pipelineId: string,
  { name, stages }: PipelineChanges,
): Promise<Pipeline> {
  const pipeline = await getPipeline(transaction, pipelineId);
  // Written even when unchanged, so that /sync reports the pipeline with its new stages.
  await updatePipelineName(transaction, pipelineId, name ?? pipeline.name);
  if (stages) {
    await replaceStages(transaction, pipelineId, completeStages(stages, pipeline.stages));
  }
  return getPipeline(transaction, pipelineId);
}

export async function removePipeline(transaction: Transaction, pipelineId: string): Promise<void> {
  const { kind } = await getPipeline(transaction, pipelineId);
  const { items } = await listPipelines(transaction, { kind, limit: 2 });
  if (items.length < 2) {
    throw new ApiError('record_in_use', `Pipeline ${pipelineId} is the last of kind "${kind}".`);
  }
  await deletePipeline(transaction, pipelineId);
}

export async function removeStage(
  transaction: Transaction,
  stageId: string,
  moveToStageId: string | undefined,
): Promise<void> {
  const { pipelineId } = await getStage(transaction, stageId);
  const pipeline = await getPipeline(transaction, pipelineId);
  const stages = pipeline.stages.filter(stage => stage.id !== stageId);
  if (stages.length === 0) {
    throw new ApiError('record_in_use', `Stage ${stageId} is the last of its pipeline.`);
  }
  if (moveToStageId && !stages.some(stage => stage.id === moveToStageId)) {
    throw createFieldError('not_found', 'moveToStageId', 'The pipeline has no other such stage.');
  }

  if (moveToStageId) {
    await moveAllCards(transaction, CARD_TABLE_BY_KIND[pipeline.kind], stageId, moveToStageId);
  }
  await changePipeline(transaction, pipelineId, { stages });
}
