import type { DemoContext } from './context.ts';

// description, quantity, unit, unit price
export type LinePlan = readonly [string, number, 'piece' | 'hour' | 'day' | 'month', number];

export function buildLines(plans: readonly LinePlan[]): object[] {
  return plans.map(([description, qty, unit, unitPrice]) => ({
    description,
    qty: String(qty),
    unit,
    unitPrice: String(unitPrice),
  }));
}

function buildCoverLetter(body: string): string {
  return `Hello,\n\n${body}\n\nKind regards,\n{sender}`;
}

const TEMPLATES = [
  {
    name: 'Fixed-scope project',
    coverLetter: buildCoverLetter(
      'Thank you for the workshop. Below is what it takes to deliver {deal} for {customer}, at a fixed price.',
    ),
    defaultLines: buildLines([
      ['Service design', 60, 'hour', 110],
      ['Development', 160, 'hour', 100],
      ['Project management', 24, 'hour', 115],
    ]),
  },
  {
    name: 'Monthly retainer',
    validityDays: 45,
    coverLetter: buildCoverLetter(
      'With this retainer {customer} has our team at hand every month, with a reply within one working day.',
    ),
    defaultLines: buildLines([['Support and maintenance', 12, 'month', 800]]),
  },
  {
    name: 'Workshop',
    validityDays: 14,
    coverLetter: buildCoverLetter(
      'We propose two days with your team to get {deal} off to a good start.',
    ),
    defaultLines: buildLines([
      ['Facilitated workshop', 2, 'day', 1600],
      ['Findings and roadmap', 1, 'piece', 1200],
    ]),
  },
];

export async function seedQuoteTemplates({ clients, setId }: DemoContext): Promise<void> {
  for (const template of TEMPLATES) {
    const { id } = await clients.aino.post('/quote-templates', template);
    setId(`quoteTemplate:${template.name}`, id);
  }
}
