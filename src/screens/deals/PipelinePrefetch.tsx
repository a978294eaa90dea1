import type { ReactElement } from 'react';
import { getPipelineSummaryQuery, getStageDealsQuery } from '../../api/deals';
import { getPipelineListQuery, type Pipeline } from '../../api/pipelines';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getViewFilter } from './pipelineViews';

function StagePrefetch({ stageId }: { stageId: string }): null {
  usePagedQuery(getStageDealsQuery(stageId));
  return null;
}

function BoardPrefetch({ pipeline }: { pipeline: Pipeline }): ReactElement[] {
  useApiQuery(getPipelineSummaryQuery(getViewFilter('deals', {}, pipeline.id)));
  return pipeline.stages.map(({ id }) => <StagePrefetch key={id} stageId={id} />);
}

/** Caches the default board for offline use. Its queries depend on stage ids, so they are not static. */
export function PipelinePrefetch(): ReactElement | undefined {
  const pipeline = usePagedQuery(getPipelineListQuery('sales')).data?.[0];
  return pipeline && <BoardPrefetch pipeline={pipeline} />;
}
