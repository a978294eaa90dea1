import { addMinutes, isWeekend, parseISO, subMinutes } from 'date-fns';
import type { Page } from '../../../server/src/database/paging.ts';
import type { Task } from '../../../server/src/features/tasks/schemas.ts';
import type { DemoClient, DemoContext } from './context.ts';
import type { PersonKey } from './people.ts';

const HISTORY_DAY_COUNT = 370;
const MANAGER_HISTORY_DAY_COUNT = 35;
const WORKDAY_START_UTC = '07:00:00Z';
const MAX_WORKDAY_MINUTES = 510;
const BREAK_MINUTES = 15;
const SESSION_MINUTES = [210, 150, 270, 180, 330, 135, 240, 195, 300, 165, 225];
const NOTES = ['', 'Changes after review', '', '', 'Working session with the team', '', 'Feedback'];

type Session = [projectName: string, note: string, minutes: number];

const MANAGER_SESSIONS: Session[] = [
  ['Webshop relaunch', 'Steering group', 90],
  ['Studio operations', 'Team planning', 45],
  ['Loyalty pilot', 'Store visit', 165],
  ['Booking portal', 'Scope review', 120],
  ['Studio operations', 'One-to-ones', 105],
  ['Fleet dashboard', 'Customer demo', 75],
  ['Studio operations', 'Budget and hiring plan', 150],
];

const TODAY_SESSIONS: [PersonKey, Session[]][] = [
  [
    'aino',
    [
      ['Webshop relaunch', 'Payment flow review', 90],
      ['Studio operations', 'Team planning', 30],
      ['Loyalty pilot', 'Call with the store managers', 45],
    ],
  ],
  [
    'elias',
    [
      ['Webshop relaunch', 'Checkout prototype', 135],
      ['Studio operations', 'Team planning', 30],
    ],
  ],
];

interface EntryPlan {
  projectId: string;
  taskId?: string;
  note: string;
  minutes: number;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items is empty; expected at least one item.');
  }
  return item;
}

function listWorkdays({ getDate }: DemoContext, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_item, index) => getDate(index - dayCount)).filter(
    date => !isWeekend(parseISO(date)),
  );
}

function planSession({ getId }: DemoContext, [projectName, note, minutes]: Session): EntryPlan {
  return { projectId: getId(`project:${projectName}`), note, minutes };
}

function sumMinutes(plans: EntryPlan[]): number {
  return plans.reduce((sum, plan) => sum + plan.minutes, 0);
}

async function createConsecutiveEntries(
  client: DemoClient,
  firstStart: Date,
  plans: EntryPlan[],
): Promise<void> {
  let start = firstStart;
  for (const { minutes, ...fields } of plans) {
    const end = addMinutes(start, minutes);
    await client.post('/time-entries', { ...fields, start, end });
    start = addMinutes(end, BREAK_MINUTES);
  }
}

/** The part of the task's planned minutes that is due by `date`, at an even pace. */
function calculateDueMinutes({ start, end, plannedHours }: Task, date: string): number {
  if (!start || !end || date < start || date > end) {
    return 0;
  }
  const progress = (Date.parse(date) - Date.parse(start)) / (Date.parse(end) - Date.parse(start));
  return progress * Number(plannedHours) * 60;
}

async function seedTaskTime(context: DemoContext, client: DemoClient): Promise<void> {
  const { items: tasks } = await client.get<Page<Task>>(
    `/tasks?assigneeId=${client.memberId}&limit=200`,
  );
  let entryCount = 0;
  for (const date of listWorkdays(context, HISTORY_DAY_COUNT)) {
    const plans: EntryPlan[] = [];
    for (const task of tasks) {
      const minutes = getCyclicItem(SESSION_MINUTES, entryCount);
      const isDue = calculateDueMinutes(task, date) > task.trackedMinutes;
      if (isDue && sumMinutes(plans) + minutes <= MAX_WORKDAY_MINUTES) {
        const note = getCyclicItem(NOTES, entryCount);
        plans.push({ projectId: task.projectId, taskId: task.id, note, minutes });
        task.trackedMinutes += minutes;
        entryCount += 1;
      }
    }
    await createConsecutiveEntries(client, new Date(`${date}T${WORKDAY_START_UTC}`), plans);
  }
}

async function seedManagerTime(context: DemoContext): Promise<void> {
  for (const [dayIndex, date] of listWorkdays(context, MANAGER_HISTORY_DAY_COUNT).entries()) {
    const plans = [0, 1].map(sessionIndex =>
      planSession(context, getCyclicItem(MANAGER_SESSIONS, dayIndex * 2 + sessionIndex)),
    );
    await createConsecutiveEntries(context.clients.aino, new Date(`${date}T12:00:00Z`), plans);
  }
}

/** These entries end just before the present, so the current week has time at any hour. */
async function seedTodayTime(context: DemoContext): Promise<void> {
  for (const [personKey, sessions] of TODAY_SESSIONS) {
    const plans = sessions.map(session => planSession(context, session));
    const start = subMinutes(new Date(), sumMinutes(plans) + plans.length * BREAK_MINUTES);
    start.setSeconds(0, 0);
    await createConsecutiveEntries(context.clients[personKey], start, plans);
  }
}

export async function seedTimeEntries(context: DemoContext): Promise<void> {
  await Promise.all(Object.values(context.clients).map(client => seedTaskTime(context, client)));
  await seedManagerTime(context);
  await seedTodayTime(context);
}
