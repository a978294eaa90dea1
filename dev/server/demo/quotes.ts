import type { QuoteState } from '../../../server/src/domain/quotes.ts';
import type { DemoContext } from './context.ts';
import { buildLines, seedQuoteTemplates, type LinePlan } from './quoteTemplates.ts';

interface QuotePlan {
  dealTitle: string;
  owner: 'aino' | 'jonas' | 'mira';
  state: QuoteState;
  /** The day on which the quote is written and submitted. */
  dayOffset: number;
  template?: string;
  lines?: LinePlan[];
}

const QUOTES: QuotePlan[] = [
  {
    dealTitle: 'Partner extranet',
    owner: 'aino',
    state: 'expired',
    dayOffset: -24,
    template: 'Workshop',
  },
  { dealTitle: 'Fleet dashboard', owner: 'mira', state: 'withdrawn', dayOffset: -18 },
  { dealTitle: 'Booking portal', owner: 'mira', state: 'declined', dayOffset: -12 },
  {
    dealTitle: 'Webshop phase 2',
    owner: 'aino',
    state: 'accepted',
    dayOffset: -10,
    lines: [
      ['Checkout and payments', 140, 'hour', 100],
      ['Product search', 100, 'hour', 100],
    ],
  },
  {
    dealTitle: 'Annual report',
    owner: 'jonas',
    state: 'sent',
    dayOffset: -6,
    lines: [
      ['Concept and layout', 80, 'hour', 110],
      ['Online edition', 42, 'hour', 100],
    ],
  },
  {
    dealTitle: 'Support retainer',
    owner: 'jonas',
    state: 'approved',
    dayOffset: -4,
    template: 'Monthly retainer',
  },
  { dealTitle: 'Field service app', owner: 'mira', state: 'rejected', dayOffset: -3 },
  { dealTitle: 'Lab results viewer', owner: 'mira', state: 'draft', dayOffset: -2 },
  {
    dealTitle: 'Fleet dashboard',
    owner: 'mira',
    state: 'pending',
    dayOffset: -2,
    lines: [
      ['Service design', 50, 'hour', 110],
      ['Development', 280, 'hour', 100],
      ['Hosting', 12, 'month', 250],
    ],
  },
  {
    dealTitle: 'Loyalty programme',
    owner: 'jonas',
    state: 'pending',
    dayOffset: -1,
    lines: [
      ['Service design', 60, 'hour', 110],
      ['App development', 190, 'hour', 100],
      ['Card reader', 40, 'piece', 80],
    ],
  },
];

const CUSTOMER_ANSWERS: Partial<Record<QuoteState, { name: string; comment: string }>> = {
  accepted: { name: 'Leena Koski', comment: 'Let’s start next month.' },
  declined: { name: 'Henrik Dahl', comment: 'Could we do this in two phases?' },
};

async function seedQuote(context: DemoContext, plan: QuotePlan): Promise<void> {
  const { clients, getId, getDate, setClock } = context;
  const { dealTitle, state, dayOffset, template = 'Fixed-scope project' } = plan;
  const client = clients[plan.owner];

  setClock(`${getDate(dayOffset)}T12:20:00Z`);
  const { id } = await client.post('/quotes', {
    dealId: getId(`deal:${dealTitle}`),
    templateId: getId(`quoteTemplate:${template}`),
    lines: plan.lines && buildLines(plan.lines),
  });
  const quotePath = `/quotes/${id}`;
  context.setId(`quote:${dealTitle}`, id);
  if (state === 'draft') {
    return;
  }

  await client.post(`${quotePath}/submit`);
  if (state === 'pending') {
    return;
  }

  setClock(`${getDate(dayOffset + 1)}T08:05:00Z`);
  if (state === 'rejected') {
    const comment = 'Offline use is missing. Add about 120 hours for it.';
    await clients.aino.post(`${quotePath}/reject`, { revision: 1, comment });
    return;
  }
  await clients.aino.post(`${quotePath}/approve`, { revision: 1 });
  if (state === 'approved') {
    return;
  }

  await client.post(`${quotePath}/send`, { recipientEmails: [] });
  setClock(`${getDate(dayOffset + 3)}T13:40:00Z`);
  const answer = CUSTOMER_ANSWERS[state];
  if (answer) {
    await client.post(`${quotePath}/record-response`, { response: state, ...answer });
  } else if (state === 'withdrawn') {
    await client.post(`${quotePath}/withdraw`);
  }
}

export async function seedQuotes(context: DemoContext): Promise<void> {
  await seedQuoteTemplates(context);
  for (const plan of QUOTES) {
    await seedQuote(context, plan);
  }
}
