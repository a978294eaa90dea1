import type { PersonKey } from './people.ts';

export interface CostPlan {
  supplier: string;
  description: string;
  amount: string;
  vatPct?: string;
  currency?: string;
  /** Project names, or null for overhead, with their percentages. */
  shares?: [projectName: string | null, percent: number][];
}

/** Billed every month on `day`. */
export const MONTHLY_BILLS: (CostPlan & { day: number })[] = [
  { day: 1, supplier: 'Kirkas Cleaning', description: 'Office cleaning', amount: '489.45' },
  { day: 2, supplier: 'Cloudyard hosting', description: 'Servers and backups', amount: '1129.50' },
  { day: 3, supplier: 'Tilikulma Accounting', description: 'Bookkeeping', amount: '1079.30' },
  { day: 5, supplier: 'Linjaverkko', description: 'Phones and fibre', amount: '436.74' },
  { day: 8, supplier: 'Draftline', description: 'Design tool seats', amount: '640', vatPct: '0' },
  {
    day: 17,
    supplier: 'Terve Occupational Health',
    description: 'Health care',
    amount: '720',
    vatPct: '0',
  },
];

export const SINGLE_BILLS: (CostPlan & { dayOffset: number; isUnpaid?: boolean })[] = [
  { dayOffset: -310, supplier: 'Konekauppa', description: 'Three laptops', amount: '7341.75' },
  {
    dayOffset: -235,
    supplier: 'Vakaa Insurance',
    description: 'Liability cover',
    amount: '2860',
    vatPct: '0',
  },
  { dayOffset: -150, supplier: 'Saaristo Events', description: 'Team day', amount: '3451.25' },
  {
    dayOffset: -75,
    supplier: 'Studio Valo',
    description: 'Product photography',
    amount: '3012',
    shares: [['Webshop relaunch', 100]],
  },
  {
    dayOffset: -40,
    supplier: 'Kieli Translations',
    description: 'Norwegian and German texts',
    amount: '2259',
    shares: [
      ['Booking portal', 70],
      ['Webshop relaunch', 30],
    ],
  },
  {
    dayOffset: -24,
    supplier: 'Painotalo Arkki',
    description: 'Stamp cards and posters',
    amount: '853.40',
    isUnpaid: true,
    shares: [['Loyalty pilot', 100]],
  },
  {
    dayOffset: -9,
    supplier: 'Testbench Labs',
    description: 'Device testing',
    amount: '1506',
    shares: [
      ['Booking portal', 40],
      ['Webshop relaunch', 40],
      [null, 20],
    ],
  },
  {
    dayOffset: -5,
    supplier: 'Pixelbank',
    description: 'Stock photo licences',
    amount: '600',
    currency: 'USD',
    vatPct: '0',
    shares: [['Webshop relaunch', 100]],
  },
  {
    dayOffset: -2,
    supplier: 'Rautio Motion',
    description: 'Logo animation',
    amount: '3263',
    shares: [['Brand refresh', 100]],
  },
];

export const EXPENSES: (CostPlan & {
  dayOffset: number;
  person: PersonKey;
  receiptName?: string;
})[] = [
  {
    dayOffset: -280,
    person: 'jonas',
    supplier: 'Hotel Satama',
    description: 'Trade fair, two nights',
    amount: '318',
    vatPct: '14',
  },
  {
    dayOffset: -190,
    person: 'noor',
    supplier: 'Paperipuoti',
    description: 'Workshop supplies',
    amount: '64.80',
  },
  {
    dayOffset: -104,
    person: 'sofia',
    supplier: 'Northern Rail',
    description: 'Customer interviews in Tampere',
    amount: '96.40',
    vatPct: '14',
    shares: [['Webshop relaunch', 100]],
  },
  {
    dayOffset: -61,
    person: 'elias',
    supplier: 'Konekauppa',
    description: 'Test phone',
    amount: '329',
    shares: [
      ['Webshop relaunch', 50],
      ['Booking portal', 50],
    ],
  },
  {
    dayOffset: -33,
    person: 'elias',
    supplier: 'City Taxi',
    description: 'Store visit',
    amount: '38.60',
    vatPct: '14',
    shares: [['Loyalty pilot', 100]],
  },
  {
    dayOffset: -6,
    person: 'jonas',
    supplier: 'Ravintola Myllynkivi',
    description: 'Lunch with Halden Foods',
    amount: '142.50',
    vatPct: '14',
  },
  {
    dayOffset: -4,
    person: 'ravi',
    supplier: 'Northern Rail',
    description: 'In-store testing',
    amount: '74.20',
    vatPct: '14',
    shares: [['Loyalty pilot', 100]],
  },
  {
    dayOffset: -1,
    person: 'elias',
    supplier: 'City Taxi',
    description: 'Checkout review at Pellava Home',
    receiptName: 'taxi-receipt.png',
    amount: '45',
    vatPct: '14',
    shares: [['Webshop relaunch', 100]],
  },
];
