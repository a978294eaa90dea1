import { addDays, lightFormat, parseISO, startOfISOWeek } from 'date-fns';
import type { DemoContext } from './context.ts';
import type { PersonKey } from './people.ts';

/** Days are offsets from this week's Monday. */
type AllocationPlan = [PersonKey, projectName: string, start: number, end: number, hours: string];

// Elias is over capacity next week.
const ALLOCATION_PLANS: AllocationPlan[] = [
  ['elias', 'Booking portal', -14, 39, '2'],
  ['elias', 'Loyalty pilot', -14, 18, '2'],
  ['elias', 'Fleet dashboard', 7, 11, '4'],
  ['noor', 'Annual report', 2, 46, '2'],
  ['tuomas', 'Booking portal', -21, 60, '1.5'],
  ['tuomas', 'Webshop relaunch', -7, 39, '2'],
  ['tuomas', 'Loyalty pilot', -7, 32, '1'],
  ['sofia', 'Webshop relaunch', -7, 32, '3'],
  ['sofia', 'Annual report', 14, 22, '2'],
  ['ravi', 'Fleet dashboard', 1, 18, '3'],
  ['jonas', 'Loyalty pilot', 0, 9, '2'],
  ['aino', 'Studio operations', 0, 25, '3'],
];

export async function seedSchedule({ clients, getDate, getId }: DemoContext): Promise<void> {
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
      ...createPeriod(start, end),
    });
  }
  await clients.mira.post('/time-off', { ...createPeriod(14, 18), note: 'Skiing in Levi' });
  await clients.helmi.post('/time-off', { ...createPeriod(3, 4), type: 'other', note: 'Moving' });
  await clients.noor.post('/time-off', createPeriod(49, 60));
  for (const [offset, note] of [
    [46, 'Studio day off'],
    [74, 'Public holiday'],
  ] as const) {
    await clients.aino.post('/time-off', { ...createPeriod(offset, offset), memberId: null, note });
  }
}
