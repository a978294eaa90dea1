import {
  createProject,
  createTask,
  getDefaultPipeline,
  listBoardColumns,
} from '../factories/projects.ts';

export const samples = {
  pipeline: ({ manager }) => getDefaultPipeline(manager, 'project'),
  stage: async ({ getSample }) => (await getSample('pipeline')).stages[0],
  otherStage: async ({ getSample }) => (await getSample('pipeline')).stages[1],
  project: async ({ manager, getId }) =>
    createProject(manager, { accountId: await getId('account'), billRate: '80' }),
  otherProject: ({ manager }) => createProject(manager),
  column: async ({ manager, getId }) =>
    (await listBoardColumns(manager, await getId('project')))[0],
  task: async ({ manager, getId }) => createTask(manager, { projectId: await getId('project') }),
  otherTask: async ({ manager, getId }) =>
    createTask(manager, { projectId: await getId('project') }),
};

export const aliases = {
  moveToStage: 'otherStage',
  'moveProject.beforeId': 'otherProject',
  'moveTask.beforeId': 'otherTask',
};

export const overrides = {
  createProject: async ({ getId }) => ({ body: { accountId: await getId('account') } }),
};

// A queued move must still apply after its neighbour was deleted.
export const lenientFields = ['moveProject.beforeId', 'moveTask.beforeId'];
