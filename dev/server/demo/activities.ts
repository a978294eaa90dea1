import type { ActivityType } from '../../../server/src/domain/activities.ts';
import type { Deal } from '../../../server/src/features/deals/schemas.ts';
import type { DemoContext } from './context.ts';

// deal, type, subject, day offset, UTC time
const OPEN_ACTIVITIES: [string, ActivityType, string, number, string][] = [
  ['Accessibility audit', 'call', 'Agree on the scope', -3, '11:00'],
  ['Support retainer', 'todo', 'Send the service levels', -2, '07:00'],
  ['Booking portal', 'call', 'Ask about the budget', -1, '12:30'],
  ['Webshop phase 2', 'meeting', 'Contract review', 0, '08:00'],
  ['Partner extranet', 'demo', 'Show the dealer login', 0, '11:30'],
  ['Design system', 'todo', 'Check the estimate with Noor', 0, '14:00'],
  ['Loyalty programme', 'call', 'Follow up on the quote', 0, '09:00'],
  ['Field service app', 'demo', 'Offline work orders', 0, '12:00'],
  ['Annual report', 'meeting', 'Timetable with the board', 1, '07:30'],
  ['Design system', 'meeting', 'Walk through the proposal', 1, '10:00'],
  ['Fleet dashboard', 'call', 'Answer the security questions', 2, '08:30'],
  ['Webshop phase 2', 'todo', 'Send the final terms', 2, '07:00'],
  ['Brand refresh', 'meeting', 'Workshop in Oulu', 3, '09:00'],
  ['Partner extranet', 'call', 'Feedback from the dealers', 4, '11:00'],
  ['Loyalty programme', 'demo', 'Member app prototype', 7, '11:00'],
  ['Accessibility audit', 'meeting', 'Present a sample report', 8, '08:00'],
];

// type, subject, note, day offset
const HISTORY: [ActivityType, string, string, number][] = [
  ['call', 'First call', 'Interested. The decision is made with the management team.', -14],
  ['meeting', 'Needs and timetable', 'They want to launch before the summer.', -7],
];

async function listOpenDeals({ clients }: DemoContext): Promise<Deal[]> {
  return (await clients.aino.get<{ items: Deal[] }>('/deals?status=open&isLead=false')).items;
}

export async function seedActivities(context: DemoContext): Promise<void> {
  const { clients, getDate, getId } = context;
  const deals = await listOpenDeals(context);

  for (const [index, deal] of deals.entries()) {
    const owner = Object.values(clients).find(client => client.memberId === deal.ownerId);
    for (const [type, title, note, dayOffset] of HISTORY) {
      const dueAt = `${getDate(dayOffset + (index % 5))}T1${index % 3}:00:00Z`;
      await owner?.post('/activities', { dealId: deal.id, type, title, note, dueAt, done: true });
    }
    for (const [dealTitle, type, title, dayOffset, time] of OPEN_ACTIVITIES) {
      if (dealTitle === deal.title) {
        const dueAt = `${getDate(dayOffset)}T${time}:00Z`;
        await owner?.post('/activities', { dealId: deal.id, type, title, dueAt });
      }
    }
  }

  // Planned for someone else, so each one also arrives in that person's inbox.
  const assignments = [
    ['jonas', 'aino', 'Halden Foods', 'Lunch with Ingrid Moen'],
    ['mira', 'aino', 'Orbit Marine', 'Meet the new managing director'],
    ['aino', 'jonas', 'Pellava Home', 'Yearly review'],
    ['mira', 'elias', 'Kivi Lifts', 'Technical questions'],
  ] as const;
  for (const [index, [author, owner, accountName, title]] of assignments.entries()) {
    await clients[author].post('/activities', {
      type: 'meeting',
      title,
      accountId: getId(`account:${accountName}`),
      ownerId: clients[owner].memberId,
      dueAt: `${getDate(index + 1)}T10:00:00Z`,
    });
  }
}
