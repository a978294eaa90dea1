import { addMember } from '../support/clients.ts';

async function createMember({ manager }) {
  return (await addMember(manager, 'member')).member;
}

export const samples = { member: createMember, otherMember: createMember };

export const aliases = { assignee: 'member', owner: 'member', reassignTo: 'otherMember' };

export const overrides = { updateMember: () => ({ body: { active: false } }) };
