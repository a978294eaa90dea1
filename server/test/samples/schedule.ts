import { createAllocation, createTimeOff } from '../factories/schedule.ts';

export const samples = {
  allocation: async ({ manager, getId }) =>
    createAllocation(manager, { projectId: await getId('project') }),
  timeOff: ({ manager }) => createTimeOff(manager),
};
