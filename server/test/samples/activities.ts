import { getBody } from '../support/clients.ts';

export const samples = {
  activity: ({ manager }) => getBody(manager.post('/activities', { type: 'call', title: 'Demo' })),
  goal: async ({ manager, getId }) =>
    getBody(
      manager.post('/goals', {
        memberId: await getId('member'),
        period: '2027-01',
        metric: 'wonValue',
        targetValue: '1000',
      }),
    ),
};
