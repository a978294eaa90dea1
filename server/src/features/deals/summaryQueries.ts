import sql from 'sql-template-tag';
import { combineConditions } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import { getDealConditions } from './filters.ts';
import type { DealFilter, PipelineSummary } from './schemas.ts';

type StageSummary = PipelineSummary['stages'][number];

/** One row per sales stage, with unrounded amounts in the base currency. */
function listExactStageSummaries(
  transaction: Transaction,
  filter: DealFilter,
): Promise<StageSummary[]> {
  return transaction.queryRows(sql`
    SELECT stages.id, stages.pipeline_id, pipelines.name AS pipeline_name, stages.name,
      stages.probability, totals.deal_count, totals.lead_count, totals.total,
      totals.total * stages.probability * 0.01 AS value
    FROM pipelines
    JOIN stages ON stages.pipeline_id = pipelines.id
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE NOT is_lead) AS deal_count,
        count(*) FILTER (WHERE is_lead) AS lead_count,
        coalesce(sum(value * rate_to_base) FILTER (WHERE NOT is_lead), 0) AS total
      FROM deals
      WHERE ${combineConditions([sql`deals.stage_id = stages.id`, ...getDealConditions(filter)])}
    ) AS totals
    WHERE ${combineConditions([
      sql`pipelines.kind = 'sales'`,
      filter.pipelineId && sql`pipelines.id = ${filter.pipelineId}`,
    ])}
    ORDER BY pipelines.created_at, pipelines.id, stages.position`);
}

/** Open deals of every sales pipeline unless filtered. Each amount is rounded once. */
export async function getPipelineSummary(
  transaction: Transaction,
  filter: DealFilter = {},
): Promise<PipelineSummary> {
  const { baseCurrency } = transaction;
  const stages = await listExactStageSummaries(transaction, { status: 'open', ...filter });
  return {
    dealCount: stages.reduce((count, stage) => count + stage.dealCount, 0),
    leadCount: stages.reduce((count, stage) => count + stage.leadCount, 0),
    total: roundAmount(sumAmounts(stages.map(stage => stage.total)), baseCurrency),
    value: roundAmount(sumAmounts(stages.map(stage => stage.value)), baseCurrency),
    stages: stages.map(stage => ({
      ...stage,
      total: roundAmount(stage.total, baseCurrency),
      value: roundAmount(stage.value, baseCurrency),
    })),
  };
}
