import { createActivity } from '../factories/activities.ts';

export const samples = {
  activity: ({ manager }) => createActivity(manager),
};
