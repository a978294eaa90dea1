import { expect, test } from 'vitest';
import { createProject, createTask } from '../factories/projects.ts';
import { createAllocation, WORK_WEEK } from '../factories/schedule.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

const WINDOW = `from=${WORK_WEEK.start}&weekCount=1`;

async function listBookings(client, view) {
  const { items } = await getBody(client.get(`/schedule/${view}?${WINDOW}`));
  return items.flatMap(row => row.bookings);
}

test('moving an allocation keeps its hours', async () => {
  const manager = await createWorkspace();
  const { id } = await createAllocation(manager, { hoursPerDay: '4.5' });
  const period = { start: '2027-02-08', end: '2027-02-12' };

  const response = await manager.patch(`/allocations/${id}`, period);

  expect(response.body).toMatchObject({ ...period, hoursPerDay: '4.5' });
});

test.each([
  ['end', '2027-01-31'],
  ['hoursPerDay', '0'],
  ['hoursPerDay', '24.5'],
])('%s of %s is refused by name', async (field, value) => {
  const manager = await createWorkspace();
  const { id } = await createAllocation(manager);

  const response = await manager.patch(`/allocations/${id}`, { [field]: value });

  expect(getErrorFields(response)).toEqual([field]);
});

test('a deactivated member cannot be allocated', async () => {
  const manager = await createWorkspace();
  const { member } = await addMember(manager, 'member');
  await manager.patch(`/members/${member.id}`, { active: false });
  const { id } = await createAllocation(manager);

  const response = await manager.patch(`/allocations/${id}`, { memberId: member.id });

  expect(getErrorFields(response)).toEqual(['memberId']);
});

test('the schedule holds only the bookings that overlap its window', async () => {
  const manager = await createWorkspace();
  const overlapping = await createAllocation(manager, { start: '2027-01-04', end: '2027-02-01' });
  await createAllocation(manager, { start: '2027-02-08', end: '2027-02-12' });

  expect(await listBookings(manager, 'members')).toMatchObject([{ id: overlapping.id }]);
});

test('a task with only a due date is booked on that day', async () => {
  const manager = await createWorkspace();
  await createTask(manager, { end: '2027-02-03' });

  expect(await listBookings(manager, 'projects')).toMatchObject([
    { kind: 'task', start: '2027-02-03', end: '2027-02-03', memberId: null },
  ]);
});

test('a done task is not booked', async () => {
  const manager = await createWorkspace();
  await createTask(manager, { ...WORK_WEEK, done: true });

  expect(await listBookings(manager, 'projects')).toEqual([]);
});

test("the schedule's next page continues with the next member", async () => {
  const manager = await createWorkspace({ name: 'Aino' });
  await addMember(manager, 'member', 'Elias');
  const path = `/schedule/members?${WINDOW}&limit=1`;
  const { nextCursor } = await getBody(manager.get(path));

  const page = await getBody(manager.get(`${path}&cursor=${nextCursor}`));

  expect(page).toMatchObject({ items: [{ name: 'Elias' }], nextCursor: null });
});

test('the summary counts a member whose allocation and task exceed capacity', async () => {
  const manager = await createWorkspace();
  await addMember(manager, 'member');
  await createAllocation(manager, { hoursPerDay: '6' });
  await createTask(manager, { ...WORK_WEEK, assigneeId: manager.member.id, plannedHours: '15' });

  const summary = await getBody(manager.get(`/schedule/summary?${WINDOW}`));

  expect(summary).toEqual({ overAllocatedMemberCount: 1 });
});

test('deleting a project deletes its allocations', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);
  const { id } = await createAllocation(manager, { projectId: project.id });

  await manager.delete(`/projects/${project.id}`);

  expect((await manager.get(`/allocations/${id}`)).status).toBe(404);
});

test('members without bookings follow those with bookings', async () => {
  const manager = await createWorkspace();
  const { member } = await addMember(manager, 'member');
  await createAllocation(manager, { memberId: member.id });

  const { items } = await getBody(manager.get(`/schedule/members?${WINDOW}`));

  expect(items.map(row => row.id)).toEqual([member.id, manager.member.id]);
});
