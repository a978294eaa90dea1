import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createFieldError, requireRow } from '../../errors.ts';
import type { Pipeline, PipelineListQuery, Stage } from './schemas.ts';

const SELECT_PIPELINES = sql`
  SELECT id, kind, name, created_at AS sort_key, (
    SELECT json_agg(json_build_object('id', id, 'pipelineId', pipeline_id, 'name', name,
      'order', position, 'probability', probability) ORDER BY position)
    FROM stages
    WHERE pipeline_id = pipelines.id) AS stages
  FROM pipelines`;

const SELECT_STAGES = sql`
  SELECT stages.id, stages.pipeline_id, stages.name, stages.position AS order, stages.probability
  FROM stages`;

export async function listPipelines(
  transaction: Transaction,
  { search, kind, cursor, limit }: PipelineListQuery,
): Promise<Page<Pipeline>> {
  const rows = await transaction.queryRows<Sortable<Pipeline>>(sql`
    ${SELECT_PIPELINES}
    WHERE ${combineConditions([
      kind && sql`kind = ${kind}`,
      search && sql`name ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(created_at, id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY created_at, id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listPipelinesByIds(transaction: Transaction, ids: string[]): Promise<Pipeline[]> {
  return transaction.queryRows(sql`${SELECT_PIPELINES} WHERE id = ANY(${ids})`);
}

export async function getPipeline(transaction: Transaction, pipelineId: string): Promise<Pipeline> {
  const [pipeline] = await listPipelinesByIds(transaction, [pipelineId]);
  return requireRow(pipeline, 'Pipeline', pipelineId);
}

export function listStagesByIds(transaction: Transaction, ids: string[]): Promise<Stage[]> {
  return transaction.queryRows(sql`${SELECT_STAGES} WHERE id = ANY(${ids})`);
}

export async function getStage(transaction: Transaction, stageId: string): Promise<Stage> {
  const [stage] = await listStagesByIds(transaction, [stageId]);
  return requireRow(stage, 'Stage', stageId);
}

/** The stage with `stageId`, else the first one of `pipelineId` or of the oldest pipeline of `kind`. */
export async function resolveStage(
  transaction: Transaction,
  kind: Pipeline['kind'],
  { stageId, pipelineId }: { stageId?: string; pipelineId?: string },
): Promise<Stage> {
  const stage = await transaction.queryOptionalRow<Stage>(sql`
    ${SELECT_STAGES}
    JOIN pipelines ON pipelines.id = stages.pipeline_id
    WHERE ${combineConditions([
      sql`pipelines.kind = ${kind}`,
      stageId && sql`stages.id = ${stageId}`,
      pipelineId && sql`pipelines.id = ${pipelineId}`,
    ])}
    ORDER BY pipelines.created_at, pipelines.id, stages.position
    LIMIT 1`);
  if (!stage) {
    const field = stageId ? 'stageId' : 'pipelineId';
    throw createFieldError('not_found', field, `No pipeline of kind "${kind}" matches this id.`);
  }
  return stage;
}

export async function insertPipeline(
  transaction: Transaction,
  { id, kind, name }: Omit<Pipeline, 'stages'>,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO pipelines (id, kind, name, created_at)
    VALUES (${id}, ${kind}, ${name}, ${transaction.now})`);
}

export async function updatePipelineName(
  transaction: Transaction,
  pipelineId: string,
  name: string,
): Promise<void> {
  await transaction.execute(sql`UPDATE pipelines SET name = ${name} WHERE id = ${pipelineId}`);
}

/** Makes `stages` the pipeline's only stages. Foreign keys refuse to drop one that holds cards. */
export async function replaceStages(
  transaction: Transaction,
  pipelineId: string,
  stages: Pick<Stage, 'id' | 'name' | 'probability'>[],
): Promise<void> {
  const ids = stages.map(stage => stage.id);
  await transaction.execute(
    sql`DELETE FROM stages WHERE pipeline_id = ${pipelineId} AND id <> ALL(${ids})`,
  );
  const savedCount = await transaction.execute(sql`
    INSERT INTO stages (id, pipeline_id, name, probability, position)
    SELECT id, ${pipelineId}, name, probability, ordinality - 1
    FROM unnest(${ids}::uuid[], ${stages.map(stage => stage.name)}::text[],
      ${stages.map(stage => stage.probability)}::integer[])
      WITH ORDINALITY AS input (id, name, probability, ordinality)
    ON CONFLICT (workspace_id, id) DO UPDATE
    SET name = excluded.name, probability = excluded.probability, position = excluded.position
    WHERE stages.pipeline_id = excluded.pipeline_id`);
  if (savedCount < stages.length) {
    throw createFieldError('already_exists', 'stages', 'A stage id belongs to another pipeline.');
  }
}

export async function deletePipeline(transaction: Transaction, pipelineId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM pipelines WHERE id = ${pipelineId}`);
}
