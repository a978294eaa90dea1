import { expect, test } from 'vitest';
import { createTimeOff, WORK_WEEK } from '../factories/schedule.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

async function createSickLeave() {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  const timeOff = await createTimeOff(member, { type: 'sick', note: 'Migraine' });
  return { manager, member, timeOff, colleague: await addMember(manager, 'sales') };
}

test.each([
  '/time-off',
  '/sync',
  `/schedule/members?from=${WORK_WEEK.start}`,
  `/timesheets?week=${WORK_WEEK.start}`,
])('%s shows a colleague the absence without its type or note', async path => {
  const { colleague, timeOff } = await createSickLeave();

  const { text } = await colleague.get(path);

  expect(text).toContain(timeOff.id);
  expect(text).not.toMatch(/sick|Migraine/);
});

test("a search does not match a colleague's note", async () => {
  const { colleague } = await createSickLeave();

  const { items } = await getBody(colleague.get('/time-off?search=Migraine'));

  expect(items).toEqual([]);
});

test("a manager reads the type of a member's absence", async () => {
  const { manager, timeOff } = await createSickLeave();

  const response = await manager.get(`/time-off/${timeOff.id}`);

  expect(response.body.type).toBe('sick');
});

test.each(['patch', 'delete'])("a colleague cannot %s a member's time off", async method => {
  const { colleague, timeOff } = await createSickLeave();

  const response = await colleague[method](`/time-off/${timeOff.id}`);

  expect(response.status).toBe(403);
});

test('a member cannot add a holiday', async () => {
  const member = await addMember(await createWorkspace(), 'member');

  const response = await member.post('/time-off', { ...WORK_WEEK, memberId: null });

  expect(response.status).toBe(403);
});

test("a member's time off includes the holidays", async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  await createTimeOff(manager);
  await createTimeOff(manager, { memberId: null, note: 'Winter break' });

  const { items } = await getBody(member.get(`/time-off?memberId=${member.member.id}`));

  expect(items).toMatchObject([{ memberId: null, note: 'Winter break' }]);
});

test('a start after the stored end is refused', async () => {
  const manager = await createWorkspace();
  const timeOff = await createTimeOff(manager);

  const response = await manager.patch(`/time-off/${timeOff.id}`, { start: '2027-03-01' });

  expect(getErrorFields(response)).toEqual(['end']);
});
