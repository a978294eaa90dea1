import {
  createProcessTemplate,
  finishCurrentStep,
  startProcessRun,
} from '../factories/processes.ts';
import { getBody } from '../support/clients.ts';

export const samples = {
  processTemplate: ({ manager }) => createProcessTemplate(manager),
  processRun: ({ manager }) => startProcessRun(manager),
  advancedProcessRun: async ({ manager, getSample }) =>
    finishCurrentStep(manager, await getSample('processRun')),
  cancelledProcessRun: async ({ manager, getId }) =>
    getBody(manager.post(`/process-runs/${await getId('processRun')}/cancel`)),
};

export const aliases = {
  'listProcessRuns.templateId': 'processTemplate',
  'startProcessRun.templateId': 'processTemplate',
  'undoProcessStep.{id}': 'advancedProcessRun',
  'deleteProcessRun.{id}': 'cancelledProcessRun',
};

export const overrides = {
  finishProcessStep: () => ({ body: { stepIndex: 0 } }),
  undoProcessStep: () => ({ body: { stepIndex: 0 } }),
};
