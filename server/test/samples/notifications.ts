import { notifyMember } from '../factories/notifications.ts';

export const samples = {
  notification: ({ manager }) => notifyMember(manager),
};
