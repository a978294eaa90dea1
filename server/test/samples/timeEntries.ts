import { createTimeEntry, startTimer } from '../factories/timeEntries.ts';

export const samples = {
  timeEntry: async ({ manager, getId }) =>
    createTimeEntry(manager, { projectId: await getId('project') }),
  runningTimeEntry: async ({ manager, getId }) =>
    startTimer(manager, { projectId: await getId('project') }),
};

export const aliases = { 'stopTimer.id': 'runningTimeEntry' };
