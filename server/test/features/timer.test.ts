import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createProject } from '../factories/projects.ts';
import { startTimer, stopTimer } from '../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

function getInstant(time) {
  return `2027-01-11T${time}:00.000Z`;
}

async function createRunningTimer(start = getInstant('09:00')) {
  const manager = await createWorkspace();
  const { id: projectId } = await createProject(manager);
  const entry = await startTimer(manager, { projectId, start });
  return { manager, projectId, entry };
}

test('a started timer is the running entry', async () => {
  const { manager, entry } = await createRunningTimer();

  const response = await manager.get('/timer');

  expect(response.body).toEqual({ runningEntry: entry, lastEntry: null });
});

test('a stopped timer becomes the last entry', async () => {
  const { manager, entry } = await createRunningTimer();

  await stopTimer(manager, entry, getInstant('09:02'));

  const response = await manager.get('/timer');
  expect(response.body).toMatchObject({ runningEntry: null, lastEntry: { minutes: 2 } });
});

test('starting a second timer stops the first at that instant', async () => {
  const { manager, projectId, entry } = await createRunningTimer();

  const second = await startTimer(manager, { projectId, start: getInstant('09:40') });

  const response = await manager.get('/timer');
  expect(response.body.runningEntry.id).toBe(second.id);
  expect(response.body.lastEntry).toMatchObject({ id: entry.id, minutes: 40 });
});

test("another member's start leaves the timer running", async () => {
  const { manager, projectId, entry } = await createRunningTimer();

  await startTimer(await addMember(manager, 'member'), { projectId, start: getInstant('09:30') });

  const response = await manager.get('/timer');
  expect(response.body.runningEntry.id).toBe(entry.id);
});

test('concurrent starts leave one running timer', async () => {
  const { manager, projectId } = await createRunningTimer();

  await Promise.all(
    ['09:30', '09:10', '09:20'].map(time =>
      startTimer(manager, { projectId, start: getInstant(time) }),
    ),
  );

  const response = await manager.get('/time-entries?running=true');
  expect(response.body.items.map(entry => entry.start)).toEqual([getInstant('09:30')]);
});

test('a device clock that is 10 minutes fast still records 2 minutes', async () => {
  const { manager, entry } = await createRunningTimer(getInstant('10:10'));

  const stoppedEntry = await stopTimer(manager, entry, getInstant('10:12'));

  expect(stoppedEntry.minutes).toBe(2);
});

test("a late start is closed at the start of the member's next timer", async () => {
  const { manager, projectId } = await createRunningTimer(getInstant('10:30'));

  const lateEntry = await startTimer(manager, { projectId, start: getInstant('09:00') });

  expect(lateEntry.end).toBe(getInstant('10:30'));
});

test("a late start and stop keep their 25 minutes and the other device's timer", async () => {
  const { manager, projectId, entry } = await createRunningTimer(getInstant('10:30'));

  const lateEntry = await startTimer(manager, { projectId, start: getInstant('09:00') });
  await stopTimer(manager, lateEntry, getInstant('09:25'));

  const response = await manager.get('/timer');
  expect(response.body).toMatchObject({
    runningEntry: { id: entry.id },
    lastEntry: { id: lateEntry.id, minutes: 25 },
  });
});

test.each([
  ['09:25', '09:50'],
  ['09:50', '09:25'],
])('of stops at %s and %s the earliest wins', async (firstTime, secondTime) => {
  const { manager, entry } = await createRunningTimer();
  await stopTimer(manager, entry, getInstant(firstTime));

  const stoppedEntry = await stopTimer(manager, entry, getInstant(secondTime));

  expect(stoppedEntry.minutes).toBe(25);
});

test('a manually edited end survives an earlier stop', async () => {
  const { manager, entry } = await createRunningTimer();
  await getBody(manager.patch(`/time-entries/${entry.id}`, { end: getInstant('09:45') }));

  const stoppedEntry = await stopTimer(manager, entry, getInstant('09:25'));

  expect(stoppedEntry.minutes).toBe(45);
});

test('a start repeated with its client id creates one entry', async () => {
  const manager = await createWorkspace();
  const request = { id: randomUUID(), projectId: (await createProject(manager)).id };
  await startTimer(manager, request);

  await startTimer(manager, request);

  const response = await manager.get('/time-entries');
  expect(response.body.items).toMatchObject([{ id: request.id, end: null }]);
});

test.each([
  { time: '21:00', confirmLongEntry: false, expected: { minutes: 720 } },
  { time: '21:01', confirmLongEntry: false, expected: { code: 'confirmation_required' } },
  { time: '21:01', confirmLongEntry: true, expected: { minutes: 721 } },
])(
  'a stop at $time with confirmLongEntry $confirmLongEntry answers $expected',
  async ({ time, confirmLongEntry, expected }) => {
    const { manager, entry } = await createRunningTimer();

    const response = await manager.post('/timer/stop', {
      id: entry.id,
      end: getInstant(time),
      confirmLongEntry,
    });

    expect(response.body).toMatchObject(expected);
  },
);

test('a start that would stop a timer after more than 12 hours needs confirmation', async () => {
  const { manager, projectId } = await createRunningTimer();

  const response = await manager.post('/timer/start', { projectId, start: getInstant('21:01') });

  expect(response.body.code).toBe('confirmation_required');
});

test('a stop before the start is refused by field', async () => {
  const { manager, entry } = await createRunningTimer();

  const response = await manager.post('/timer/stop', { id: entry.id, end: getInstant('08:59') });

  expect(getErrorFields(response)).toEqual(['end']);
});

test("a member cannot stop another member's timer", async () => {
  const { manager, entry } = await createRunningTimer();
  const member = await addMember(manager, 'member');

  const response = await member.post('/timer/stop', { id: entry.id, end: getInstant('09:30') });

  expect(response.status).toBe(403);
});
