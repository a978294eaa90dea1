import sql from 'sql-template-tag';
import { createFieldError } from '../../../errors.ts';
import { indexRows, normalizeName } from '../names.ts';
import type { ImportPlan } from './plan.ts';

export interface MemberReference {
  id: string;
  name: string;
  billRate?: string | null;
  hourlyCost?: string | null;
}

/** A row without a person belongs to the member who imports. */
export type MemberResolver = (name: string | null, email?: string | null) => MemberReference;

interface StoredMember extends MemberReference {
  /** The member's e-mail address and aliases. */
  otherNames: string[];
}

function listMembers({ transaction }: ImportPlan): Promise<StoredMember[]> {
  return transaction.queryRows(sql`
    SELECT id, name, bill_rate, hourly_cost, ARRAY(
      SELECT email FROM users WHERE member_id = members.id
      UNION ALL
      SELECT name FROM member_aliases WHERE member_id = members.id) AS other_names
    FROM members
    WHERE NOT is_api_key
    ORDER BY active DESC, created_at, id`);
}

export async function loadMemberResolver(plan: ImportPlan): Promise<MemberResolver> {
  const { memberId, now } = plan.transaction;
  const members = await listMembers(plan);
  const membersById = indexRows(members, member => member.id);
  const membersByName = new Map([
    ...indexRows(members, member => normalizeName(member.name)),
    ...members.flatMap(member => member.otherNames.map(name => [name, member] as const)),
  ]);

  function getMember(id: string): MemberReference {
    const member = membersById.get(id);
    if (!member) {
      throw createFieldError('not_found', 'people', `No member has the id ${id}.`);
    }
    return member;
  }

  const chosenMembers = new Map(
    Object.entries(plan.options.people ?? {}).map(([name, id]) => [
      normalizeName(name),
      id === null ? null : getMember(id),
    ]),
  );
  const resolvedMembers = new Map<string, MemberReference>();

  function planPerson(name: string, email: string): MemberReference {
    const key = normalizeName(name);
    const member = chosenMembers.has(key)
      ? chosenMembers.get(key)
      : (membersByName.get(email) ?? membersByName.get(key));
    plan.people.push({ name, memberId: member?.id ?? null, memberName: member?.name ?? null });
    return (
      member ??
      plan.addRow('members', {
        name,
        role: 'member',
        active: false,
        createdAt: now,
        deactivatedAt: now,
      })
    );
  }

  return (name, email) => {
    const personName = name ?? email;
    if (!personName) {
      return getMember(memberId);
    }
    const key = normalizeName(personName);
    const member = resolvedMembers.get(key) ?? planPerson(personName, email ?? key);
    resolvedMembers.set(key, member);
    return member;
  };
}
