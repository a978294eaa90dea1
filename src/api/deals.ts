import type { Schemas } from '../types/api';
import { createInsertEffect, createUpdateEffect, type Change } from './changes';
import {
  definePagedQuery,
  defineQuery,
  defineRecordQuery,
  type PagedQueryDefinition,
  type QueryDefinition,
  type RecordQueryDefinition,
} from './queries';
import { createRequest, type ApiRequest, type ListFilter, type RequestBody } from './request';

export type Deal = Schemas['Deal'];
export type DealEvent = Schemas['DealEvent'];
export type PipelineSummary = Schemas['PipelineSummary'];
export type DealChanges = RequestBody<'patch', '/deals/{id}'>;
export type DealFilter = ListFilter<'/pipeline-summary'>;

/** The names and ids that the server derives, shown until it confirms a change. */
type DisplayFields = Pick<Deal, 'accountName' | 'ownerName' | 'stageName' | 'pipelineId'>;

/** The fields of a new deal that the user chooses. */
export type DealDraft = Pick<Deal, 'id' | keyof DealChanges> & DisplayFields;

const DEAL_TABLES = ['deals', 'accounts', 'stages', 'members', 'activities'] as const;

const NEW_DEAL_FIELDS = {
  status: 'open',
  lostReason: null,
  closedDate: null,
  projectId: null,
  updatedAt: null,
  updatedById: null,
  updatedByName: null,
  nextActivityType: null,
  nextActivityDueAt: null,
} as const;

export function getDealListQuery(filter: ListFilter<'/deals'>): PagedQueryDefinition<Deal> {
  return definePagedQuery(createRequest('get', '/deals', { query: filter }), DEAL_TABLES);
}

/** The cards of one stage on the board. */
export function getStageDealsQuery(stageId: string, ownerId?: string): PagedQueryDefinition<Deal> {
  return getDealListQuery({ stageId, ownerId, status: 'open', isLead: 'false' });
}

export function getDealQuery(id: string): RecordQueryDefinition<Deal> {
  return defineRecordQuery(createRequest('get', '/deals/{id}', { path: { id } }), DEAL_TABLES);
}

export function getDealHistoryQuery(id: string): QueryDefinition<{ items: DealEvent[] }> {
  const request = createRequest('get', '/deals/{id}/history', { path: { id } });
  return defineQuery(request, ['deals', 'members']);
}

export function getPipelineSummaryQuery(filter: DealFilter): QueryDefinition<PipelineSummary> {
  const request = createRequest('get', '/pipeline-summary', { query: filter });
  return defineQuery(request, ['deals', 'stages', 'pipelines']);
}

export function createDeal(draft: DealDraft): Change {
  const { id, accountId, stageId, ownerId, title, note, isLead, expectedClose } = draft;
  const { value, currency, rateToBase } = draft;
  const body = { id, accountId, stageId, ownerId, title, note, isLead, expectedClose };
  return {
    label: `New ${isLead ? 'lead' : 'deal'} ${title}`,
    request: createRequest('post', '/deals', { body: { ...body, value, currency, rateToBase } }),
    // The server appends the deal to its stage; a timestamp sorts after every stored position.
    effects: [createInsertEffect('deals', { ...draft, ...NEW_DEAL_FIELDS, order: Date.now() })],
  };
}

export function updateDeal(
  deal: Deal,
  changes: DealChanges,
  displayFields: Partial<DisplayFields> = {},
): Change {
  return {
    label: `Edit of deal ${deal.title}`,
    request: createRequest('patch', '/deals/{id}', { path: { id: deal.id }, body: changes }),
    effects: [createUpdateEffect('deals', deal, { ...changes, ...displayFields })],
  };
}

export function moveDeal(
  deal: Deal,
  destination: Pick<Deal, 'stageId' | 'stageName' | 'order'> & { beforeId: string | null },
): Change {
  const { beforeId, ...fields } = destination;
  const body = { stageId: fields.stageId, beforeId };
  return {
    label: `Move of deal ${deal.title} to ${fields.stageName}`,
    request: createRequest('post', '/deals/{id}/move', { path: { id: deal.id }, body }),
    effects: [createUpdateEffect('deals', deal, fields)],
  };
}

export function winDeal(deal: Deal, today: string): Change {
  const fields = { status: 'won', isLead: false, closedDate: today } as const;
  return {
    label: `Marking ${deal.title} as won`,
    request: createRequest('post', '/deals/{id}/win', { path: { id: deal.id } }),
    effects: [createUpdateEffect('deals', deal, fields)],
  };
}

export function loseDeal(deal: Deal, lostReason: string, today: string): Change {
  const body = { lostReason };
  return {
    label: `Marking ${deal.title} as lost`,
    request: createRequest('post', '/deals/{id}/lose', { path: { id: deal.id }, body }),
    effects: [createUpdateEffect('deals', deal, { status: 'lost', lostReason, closedDate: today })],
  };
}

export function reopenDeal(deal: Deal): Change {
  const fields = { status: 'open', lostReason: null, closedDate: null } as const;
  return {
    label: `Reopening of deal ${deal.title}`,
    request: createRequest('post', '/deals/{id}/reopen', { path: { id: deal.id } }),
    effects: [createUpdateEffect('deals', deal, fields)],
  };
}

export function convertDealToProject(
  id: string,
  body: RequestBody<'post', '/deals/{id}/project'>,
): ApiRequest<Schemas['Project']> {
  return createRequest('post', '/deals/{id}/project', { path: { id }, body });
}

export function deleteDeal(id: string): ApiRequest {
  return createRequest('delete', '/deals/{id}', { path: { id } });
}
