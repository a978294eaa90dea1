import { createBoardLink, createTaskComment } from '../factories/boards.ts';
import { listBoardColumns } from '../factories/projects.ts';
import { getBody } from '../support/clients.ts';

export const samples = {
  otherColumn: async ({ manager, getId }) =>
    (await listBoardColumns(manager, await getId('project')))[1],
  taskComment: async ({ manager, getId }) => createTaskComment(manager, await getId('task')),
  taskFile: async ({ manager, getId }) =>
    getBody(manager.post(`/tasks/${await getId('task')}/files`, { fileId: await getId('file') })),
  boardLink: async ({ manager, getSample }) => createBoardLink(manager, await getSample('project')),
};

export const aliases = { boardColumn: 'column', moveToColumn: 'otherColumn', card: 'task' };

async function getTokenOverride({ manager, getId }) {
  await getBody(manager.patch(`/tasks/${await getId('task')}`, { shared: true }));
  const { url } = await getBody(manager.post(`/board-links/${await getId('boardLink')}/url`));
  return { params: { token: url.split('/').at(-1) } };
}

export const overrides = {
  addCustomerCard: getTokenOverride,
  addCustomerComment: getTokenOverride,
  moveCustomerCard: getTokenOverride,
};
