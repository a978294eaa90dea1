import { getBody } from '../support/clients.ts';

export function createGoal(manager, fields = {}) {
  return getBody(
    manager.post('/goals', {
      memberId: manager.member.id,
      period: '2027-01',
      metric: 'wonValue',
      targetValue: '10000',
      ...fields,
    }),
  );
}
