import { sumAmounts } from '../../../server/src/domain/money.ts';
import type { PipelineSummary } from '../../api/deals';

export interface PipelineGroup {
  id: string;
  name: string;
  value: string;
  stages: PipelineSummary['stages'];
}

/** The pipelines that have open deals, in the order of the board's selector. */
export function listPipelinesWithDeals({ stages }: PipelineSummary): PipelineGroup[] {
  const namesById = new Map(
    stages
      .filter(stage => stage.dealCount > 0)
      .map(stage => [stage.pipelineId, stage.pipelineName]),
  );
  return Array.from(namesById, ([id, name]) => {
    const ownStages = stages.filter(stage => stage.pipelineId === id);
    const value = sumAmounts(ownStages.map(stage => stage.value)).toFixed();
    return { id, name, value, stages: ownStages };
  });
}
