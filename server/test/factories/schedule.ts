import { getBody } from '../support/clients.ts';
import { createProject } from './projects.ts';

/** Monday to Friday. */
export const WORK_WEEK = { start: '2027-02-01', end: '2027-02-05' };

export async function createAllocation(manager, fields = {}) {
  const projectId = fields.projectId ?? (await createProject(manager)).id;
  const defaults = { memberId: manager.member.id, hoursPerDay: '6', ...WORK_WEEK };
  return getBody(manager.post('/allocations', { ...defaults, ...fields, projectId }));
}

export function createTimeOff(client, fields = {}) {
  return getBody(client.post('/time-off', { ...WORK_WEEK, ...fields }));
}
