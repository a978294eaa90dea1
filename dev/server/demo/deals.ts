import type { Pipeline } from '../../../server/src/features/pipelines/schemas.ts';
import type { DemoContext } from './context.ts';

// title, account, owner, value, stage index
const OPEN_DEALS = [
  ['Brand refresh', 'Tervala Timber', 'jonas', 18_000, 0],
  ['Booking portal', 'Fjell Hotels', 'mira', 31_000, 0],
  ['Accessibility audit', 'Lumo Energy', 'aino', 9000, 0],
  ['Field service app', 'Kivi Lifts', 'mira', 42_000, 1],
  ['Support retainer', 'Pellava Home', 'jonas', 9600, 1],
  ['Partner extranet', 'Sarka Tools', 'aino', 14_400, 1],
  ['Lab results viewer', 'Westbrook Labs', 'mira', 22_000, 1],
  ['Loyalty programme', 'Halden Foods', 'jonas', 28_800, 2],
  ['Fleet dashboard', 'Orbit Marine', 'mira', 36_500, 2],
  ['Design system', 'Aura Clinics', 'aino', 10_000, 2],
  ['Webshop phase 2', 'Pellava Home', 'aino', 24_000, 3],
  ['Annual report', 'Lumo Energy', 'jonas', 13_000, 3],
] as const;

const LEADS = [
  ['Recipe app', 'Halden Foods', 'jonas', 16_000, 0],
  ['Guest check-in kiosk', 'Fjell Hotels', 'mira', 27_000, 0],
  ['Patient newsletter', 'Aura Clinics', 'jonas', 4500, 0],
  ['Spare parts shop', 'Kivi Lifts', 'mira', 35_000, 0],
  ['Crew training videos', 'Orbit Marine', 'aino', 8000, 0],
  ['Trade fair stand', 'Sarka Tools', 'mira', 6500, 0],
] as const;

const CLOSED_DEAL_COUNT = 42;
const CLOSED_DEAL_TITLES = [
  'Campaign site',
  'Usability study',
  'Intranet',
  'Product catalogue',
  'Analytics set-up',
  'Mobile prototype',
  'Careers site',
  'Content workshop',
  'Customer survey',
  'Packaging design',
  'Search upgrade',
];
const LOST_REASONS = ['Price too high', 'Chose a competitor', 'No budget this year', 'No response'];

type DealPlan = readonly [string, string, 'aino' | 'jonas' | 'mira', number, number];

function setClockToDay({ setClock, getDate }: DemoContext, dayOffset: number): void {
  setClock(`${getDate(dayOffset)}T09:30:00Z`);
}

/** Creates the deal in the first stage and advances it weekly, ending on `lastDayOffset`. */
async function seedDeal(
  context: DemoContext,
  { stages }: Pipeline,
  [title, accountName, owner, value, stageIndex]: DealPlan,
  { lastDayOffset, fields }: { lastDayOffset: number; fields?: object },
): Promise<string> {
  const client = context.clients[owner];
  setClockToDay(context, lastDayOffset - 7 * stageIndex);
  const deal = await client.post('/deals', {
    title,
    accountId: context.getId(`account:${accountName}`),
    stageId: stages[0]?.id,
    value: String(value),
    ...(accountName === 'Westbrook Labs' && { currency: 'USD', rateToBase: '0.92' }),
    ...fields,
  });
  for (let index = 1; index <= stageIndex; index += 1) {
    setClockToDay(context, lastDayOffset - 7 * (stageIndex - index));
    await client.post(`/deals/${deal.id}/move`, { stageId: stages[index]?.id });
  }
  return deal.id;
}

/** A year of history, denser towards today. Every fourth deal is lost. */
async function seedClosedDeals(context: DemoContext, pipeline: Pipeline): Promise<void> {
  for (let index = 0; index < CLOSED_DEAL_COUNT; index += 1) {
    const [, accountName, owner] = OPEN_DEALS[index % OPEN_DEALS.length] ?? OPEN_DEALS[0];
    const title = CLOSED_DEAL_TITLES[index % CLOSED_DEAL_TITLES.length] ?? '';
    const value = 6000 + ((index * 7 + 5) % 16) * 1200;
    const closedDayOffset = -1 - Math.round(index ** 1.58);
    const plan: DealPlan = [title, accountName, owner, value, 2];
    const id = await seedDeal(context, pipeline, plan, { lastDayOffset: closedDayOffset - 6 });

    setClockToDay(context, closedDayOffset);
    const client = context.clients[owner];
    if (index % 4 === 2) {
      const lostReason = LOST_REASONS[Math.floor(index / 4) % LOST_REASONS.length];
      await client.post(`/deals/${id}/lose`, { lostReason });
    } else {
      await client.post(`/deals/${id}/win`);
    }
  }
}

export async function seedDeals(context: DemoContext): Promise<void> {
  const { items } = await context.clients.aino.get<{ items: Pipeline[] }>('/pipelines?kind=sales');
  const [pipeline] = items;
  if (!pipeline) {
    throw new Error('GET /pipelines returned no pipeline of kind "sales".');
  }

  await seedClosedDeals(context, pipeline);
  for (const [index, plan] of [...OPEN_DEALS, ...LEADS].entries()) {
    const isLead = index >= OPEN_DEALS.length;
    const fields = { isLead, expectedClose: isLead ? null : context.getDate(70 - 6 * index) };
    const id = await seedDeal(context, pipeline, plan, {
      lastDayOffset: -16 - (index % 7),
      fields,
    });
    context.setId(`deal:${plan[0]}`, id);
  }
}
