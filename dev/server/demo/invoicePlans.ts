/** An invoice of the demo workspace. Dates are offsets from today. */
export interface InvoicePlan {
  projectName: string;
  issueOffset: number;
  /** Without it, the invoice bills the project's time up to `untilOffset`. */
  line?: { description: string; unitPrice: string; unit?: 'month' };
  /** Defaults to the day before the issue date. */
  untilOffset?: number;
  outcome: 'draft' | 'sent' | 'mailed' | 'partlyPaid' | 'paid' | 'paidThisMonth' | 'void';
}

export const HOURLY_PROJECT_NAMES = [
  'Dealer catalogue',
  'Research portal',
  'Fleet dashboard',
  'Webshop relaunch',
  'Loyalty pilot',
];

export const RETAINER_PLAN = {
  projectName: 'Website care',
  line: { description: 'Website care retainer', unitPrice: '2400', unit: 'month' },
} as const;

function planInstalment(
  projectName: string,
  issueOffset: number,
  milestone: string,
  unitPrice: string,
  outcome: InvoicePlan['outcome'] = 'paid',
): InvoicePlan {
  const line = { description: `${projectName} · ${milestone}`, unitPrice };
  return { projectName, issueOffset, line, outcome };
}

/** The invoices outside the monthly runs. */
export const ONE_OFF_PLANS: InvoicePlan[] = [
  planInstalment('Recipe campaign', -228, 'Deposit, 50%', '14000'),
  planInstalment('Recipe campaign', -148, 'Delivery, 50%', '14000'),
  planInstalment('Booking portal', -93, 'Deposit, 30%', '21600'),
  planInstalment('Brand refresh', -73, 'Deposit, 40%', '12000', 'void'),
  planInstalment('Brand refresh', -72, 'Deposit, 40%', '9600'),
  planInstalment('Brand refresh', -26, 'Identity approved, 30%', '7200', 'sent'),
  planInstalment('Booking portal', -15, 'Design approved, 20%', '14400', 'paidThisMonth'),
  { projectName: 'Fleet dashboard', issueOffset: -20, outcome: 'sent' },
  { projectName: 'Webshop relaunch', issueOffset: -18, outcome: 'paidThisMonth' },
  { projectName: 'Loyalty pilot', issueOffset: -17, outcome: 'paidThisMonth' },
  { ...RETAINER_PLAN, issueOffset: -11, outcome: 'paidThisMonth' },
  { projectName: 'Field service app', issueOffset: -9, outcome: 'partlyPaid' },
  { projectName: 'Fleet dashboard', issueOffset: -4, untilOffset: -10, outcome: 'sent' },
  { projectName: 'Webshop relaunch', issueOffset: 0, untilOffset: -10, outcome: 'mailed' },
  { projectName: 'Loyalty pilot', issueOffset: 0, untilOffset: -7, outcome: 'draft' },
  planInstalment('Brand refresh', -1, 'Delivery, 30%', '7200', 'draft'),
];
