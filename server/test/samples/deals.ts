import { createDeal, createWonDeal, listSalesStages } from '../factories/deals.ts';
import { getDefaultPipeline } from '../factories/projects.ts';

export const samples = {
  salesPipeline: ({ manager }) => getDefaultPipeline(manager, 'sales'),
  salesStage: async ({ manager }) => (await listSalesStages(manager))[0],
  deal: async ({ manager, getId }) => createDeal(manager, { accountId: await getId('account') }),
  otherDeal: ({ manager }) => createDeal(manager),
  wonDeal: ({ manager }) => createWonDeal(manager),
};

export const aliases = {
  'createDeal.pipelineId': 'salesPipeline',
  'createDeal.stageId': 'salesStage',
  'updateDeal.pipelineId': 'salesPipeline',
  'updateDeal.stageId': 'salesStage',
  'listDeals.pipelineId': 'salesPipeline',
  'listDeals.stageId': 'salesStage',
  'getPipelineSummary.pipelineId': 'salesPipeline',
  'moveDeal.stageId': 'salesStage',
  'moveDeal.beforeId': 'otherDeal',
  'reopenDeal.{id}': 'wonDeal',
  'convertDealToProject.{id}': 'wonDeal',
};

// A queued move must still apply after its neighbour was deleted.
export const lenientFields = ['moveDeal.beforeId'];
