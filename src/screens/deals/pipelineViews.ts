import {
  getDealListQuery,
  type Deal,
  type DealFilter,
  type PipelineSummary,
} from '../../api/deals';
import type { PagedQueryDefinition } from '../../api/queries';
import type { ListFilter } from '../../api/request';
import type { PipelinesParams, PipelineView } from '../../types/routes/deals';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export const PIPELINE_VIEWS: PipelineView[] = ['deals', 'leads', 'won', 'lost'];

/** The filter of the deals that `view` shows. A closing month without a pipeline covers them all. */
export function getViewFilter(
  view: PipelineView,
  { pipelineId, ownerId, closedMonth }: PipelinesParams,
  shownPipelineId: string,
): DealFilter {
  if (view === 'won' || view === 'lost') {
    const filter = { status: view, ownerId, closedMonth };
    return { ...filter, pipelineId: closedMonth ? pipelineId : shownPipelineId };
  }
  return { status: 'open', ownerId, pipelineId: shownPipelineId };
}

/** The leads for a filter on open deals, else the won or lost deals. */
export function getListFilter(filter: DealFilter, search: string): ListFilter<'/deals'> {
  return { ...filter, search, isLead: filter.status === 'open' ? 'true' : undefined };
}

export function getViewListQuery(filter: DealFilter, search = ''): PagedQueryDefinition<Deal> {
  return getDealListQuery(getListFilter(filter, search));
}

export function describeSummary(
  view: PipelineView,
  { dealCount, leadCount, total, value }: PipelineSummary,
  baseCurrency: string,
): string {
  const totalText = formatWholeMoney(total, baseCurrency);
  const weightedText = `${formatWholeMoney(value, baseCurrency)} weighted`;
  const partsByView = {
    deals: [formatCount(dealCount, 'open deal'), totalText, weightedText],
    leads: [`${formatCount(leadCount, 'lead')} to qualify`],
    won: [`${formatCount(dealCount, 'deal')} won`, totalText],
    lost: [`${formatCount(dealCount + leadCount, 'deal')} lost`],
  };
  return joinParts(partsByView[view]);
}
