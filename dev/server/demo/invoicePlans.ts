/** An invoice of the demo workspace. Dates are offsets from today. */
export interface InvoicePlan {
  projectName: string;
  issueOffset: number;
  /** Without it and `instalmentAmount`, the invoice bills the project's time up to `untilOffset`. */
  line?: { description: string; unitPrice: string; unit?: 'month' };
  instalmentAmount?: string;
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
  instalmentAmount: string,
  outcome: InvoicePlan['outcome'] = 'paid',
): InvoicePlan {
  return { projectName, issueOffset, instalmentAmount, outcome };
}

/** The invoices outside the monthly runs. */
export const ONE_OFF_PLANS: InvoicePlan[] = [
  planInstalment('Recipe campaign', -228, '14000'),
  planInstalment('Recipe campaign', -148, '14000'),
  planInstalment('Booking portal', -93, '21600'),
  planInstalment('Brand refresh', -73, '12000', 'void'),
  planInstalment('Brand refresh', -72, '9600'),
  planInstalment('Brand refresh', -26, '7200', 'sent'),
  planInstalment('Booking portal', -15, '14400', 'paidThisMonth'),
  { projectName: 'Fleet dashboard', issueOffset: -20, outcome: 'sent' },
  { projectName: 'Webshop relaunch', issueOffset: -18, outcome: 'paidThisMonth' },
  { projectName: 'Loyalty pilot', issueOffset: -17, outcome: 'paidThisMonth' },
  { ...RETAINER_PLAN, issueOffset: -11, outcome: 'paidThisMonth' },
  { projectName: 'Field service app', issueOffset: -9, outcome: 'partlyPaid' },
  { projectName: 'Fleet dashboard', issueOffset: -4, untilOffset: -10, outcome: 'sent' },
  { projectName: 'Webshop relaunch', issueOffset: 0, untilOffset: -10, outcome: 'mailed' },
  { projectName: 'Loyalty pilot', issueOffset: 0, untilOffset: -7, outcome: 'draft' },
  planInstalment('Brand refresh', -1, '7200', 'draft'),
];
