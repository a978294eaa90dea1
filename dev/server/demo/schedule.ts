import { addDays, lightFormat, parseISO, startOfISOWeek } from 'date-fns';
import type { Page } from '../../../server/src/database/paging.ts';
import type { Task } from '../../../server/src/features/tasks/schemas.ts';
import type { DemoContext } from './context.ts';
import type { PersonKey } from './people.ts';

/** Days are offsets from today. */
type AllocationPlan = [PersonKey, projectName: string, start: number, end: number, hours: string];

// These cover the open tasks of projectPlans.ts. Elias is over capacity in a week.
const ALLOCATION_PLANS: AllocationPlan[] = [
  ['elias', 'Brand refresh', -28, 4, '2'],
  ['elias', 'Loyalty pilot', -19, 13, '3'],
  ['elias', 'Booking portal', -18, 33, '3'],
  ['elias', 'Fleet dashboard', 7, 11, '4'],
  ['elias', 'Field service app', 21, 77, '5'],
  ['noor', 'Brand refresh', -13, 18, '2'],
  ['noor', 'Annual report', 4, 36, '3'],
  ['noor', 'Field service app', 4, 53, '3'],
  ['tuomas', 'Booking portal', -44, 59, '3'],
  ['tuomas', 'Fleet dashboard', -45, 5, '1'],
  ['tuomas', 'Webshop relaunch', -3, 36, '2'],
  ['tuomas', 'Loyalty pilot', -3, 29, '2'],
  ['tuomas', 'Annual report', 20, 52, '1'],
  ['sofia', 'Webshop relaunch', -22, 17, '3'],
  ['sofia', 'Field service app', -20, 29, '2'],
  ['sofia', 'Annual report', -12, 20, '1'],
  ['ravi', 'Fleet dashboard', -20, 30, '3'],
  ['ravi', 'Loyalty pilot', 13, 44, '2'],
  ['ravi', 'Webshop relaunch', 17, 56, '3'],
];
const ONGOING_PROJECT_NAMES = ['Studio operations', 'Website care'];

/** Open tasks of ongoing projects have no dates, so they are not scheduled. */
async function clearOngoingTaskDates({ clients, getId }: DemoContext): Promise<void> {
  for (const projectName of ONGOING_PROJECT_NAMES) {
    const projectId = getId(`project:${projectName}`);
    const tasks = await clients.aino.get<Page<Task>>(`/tasks?projectId=${projectId}&done=false`);
    for (const { id } of tasks.items) {
      await clients.aino.patch(`/tasks/${id}`, { start: null, end: null });
    }
  }
}

export async function seedSchedule(context: DemoContext): Promise<void> {
  const { clients, getDate, getId } = context;
  const monday = startOfISOWeek(parseISO(getDate(0)));
  const formatOffset = (offset: number): string =>
    lightFormat(addDays(monday, offset), 'yyyy-MM-dd');
  const createPeriod = (start: number, end: number): object => ({
    start: formatOffset(start),
    end: formatOffset(end),
  });

  for (const [person, projectName, start, end, hoursPerDay] of ALLOCATION_PLANS) {
    await clients.aino.post('/allocations', {
      memberId: clients[person].memberId,
      projectId: getId(`project:${projectName}`),
      hoursPerDay,
      start: getDate(start),
      end: getDate(end),
    });
  }
  await clearOngoingTaskDates(context);
  await clients.mira.post('/time-off', { ...createPeriod(14, 18), note: 'Skiing in Levi' });
  await clients.helmi.post('/time-off', { ...createPeriod(3, 4), type: 'other', note: 'Moving' });
  await clients.noor.post('/time-off', createPeriod(63, 73));
  for (const [offset, note] of [
    [46, 'Studio day off'],
    [74, 'Public holiday'],
  ] as const) {
    await clients.aino.post('/time-off', { ...createPeriod(offset, offset), memberId: null, note });
  }
}
