import type { NewProject } from '../../../server/src/features/projects/schemas.ts';
import type { PersonKey } from './people.ts';

export interface ProjectPlan {
  fields: NewProject;
  accountName?: string;
  /** Offsets from today. */
  dayRange: [start: number, end: number];
  /** In chronological order. The assignees are the project's team. */
  tasks: [title: string, assignee: PersonKey, plannedHours: number][];
}

export const PROJECT_PLANS: ProjectPlan[] = [
  {
    fields: {
      name: 'Webshop relaunch',
      billRate: '110',
      requirements:
        'Move the shop to a new storefront before the spring collection.\n\n' +
        '• Checkout in three steps or fewer, with the current payment provider\n' +
        '• Product pages load in under two seconds on a phone\n' +
        '• Every existing product address redirects to its new page',
    },
    accountName: 'Pellava Home',
    dayRange: [-120, 75],
    tasks: [
      ['Customer interviews', 'sofia', 40],
      ['Design system', 'noor', 110],
      ['Product pages', 'elias', 160],
      ['Search and filters', 'tuomas', 120],
      ['Checkout flow', 'elias', 150],
      ['Order e-mails', 'sofia', 40],
      ['Catalogue migration', 'tuomas', 90],
      ['Accessibility audit', 'ravi', 50],
      ['Launch plan', 'sofia', 30],
    ],
  },
  {
    fields: {
      name: 'Loyalty pilot',
      billRate: '105',
      requirements: 'Try a digital stamp card in five stores and measure repeat purchases.',
    },
    accountName: 'Halden Foods',
    dayRange: [-50, 60],
    tasks: [
      ['Pilot goals and metrics', 'sofia', 24],
      ['Wireframes', 'noor', 60],
      ['Stamp card prototype', 'elias', 90],
      ['Till integration', 'tuomas', 80],
      ['In-store testing', 'ravi', 40],
      ['Pilot report', 'sofia', 20],
    ],
  },
  {
    fields: {
      name: 'Booking portal',
      billingType: 'fixed',
      fixedPrice: '72000',
      requirements: 'Direct booking for all seven hotels, in Norwegian, English and German.',
    },
    accountName: 'Fjell Hotels',
    dayRange: [-95, 110],
    tasks: [
      ['Booking journey map', 'sofia', 40],
      ['Room search design', 'noor', 90],
      ['Availability API', 'tuomas', 170],
      ['Guest accounts', 'elias', 110],
      ['Payments and refunds', 'tuomas', 120],
      ['Translations', 'sofia', 30],
      ['Load testing', 'ravi', 60],
    ],
  },
  {
    fields: {
      name: 'Fleet dashboard',
      billRate: '120',
      requirements: 'One view of position, fuel use and maintenance for 34 vessels.',
    },
    accountName: 'Orbit Marine',
    dayRange: [-170, 30],
    tasks: [
      ['Data source review', 'tuomas', 50],
      ['Dashboard concepts', 'noor', 70],
      ['Telemetry pipeline', 'tuomas', 180],
      ['Vessel map', 'elias', 120],
      ['Fuel reports', 'elias', 90],
      ['Maintenance alerts', 'tuomas', 70],
      ['Acceptance testing', 'ravi', 50],
    ],
  },
  {
    fields: {
      name: 'Field service app',
      billRate: '115',
      requirements: 'Replace paper job sheets. The app must work offline in lift shafts.',
    },
    accountName: 'Kivi Lifts',
    dayRange: [-20, 150],
    tasks: [
      ['Site visits with technicians', 'sofia', 36],
      ['Job sheet design', 'noor', 90],
      ['Offline sync', 'elias', 180],
      ['Spare parts lookup', 'tuomas', 110],
      ['Customer signatures', 'elias', 50],
      ['Field trial', 'ravi', 70],
    ],
  },
  {
    fields: {
      name: 'Brand refresh',
      billingType: 'fixed',
      fixedPrice: '24000',
      requirements: 'A new identity that works on timber wrapping as well as on screens.',
    },
    accountName: 'Tervala Timber',
    dayRange: [-75, 18],
    tasks: [
      ['Brand workshop', 'sofia', 24],
      ['Logo and typography', 'noor', 80],
      ['Packaging', 'noor', 50],
      ['Website theme', 'elias', 40],
      ['Brand guidelines', 'noor', 30],
    ],
  },
  {
    fields: {
      name: 'Annual report',
      billRate: '100',
      requirements: 'Web and print editions, published two weeks before the general meeting.',
    },
    accountName: 'Lumo Energy',
    dayRange: [-12, 68],
    tasks: [
      ['Content outline', 'sofia', 16],
      ['Layout and charts', 'noor', 70],
      ['Web edition', 'tuomas', 60],
      ['Proofreading', 'ravi', 16],
    ],
  },
  {
    fields: {
      name: 'Website care',
      billingType: 'retainer',
      requirements: 'Updates, monitoring and small changes, answered within one working day.',
    },
    accountName: 'Aura Clinics',
    dayRange: [-350, 180],
    tasks: [
      ['Hosting takeover', 'tuomas', 60],
      ['Appointment form changes', 'elias', 70],
      ['Security updates', 'tuomas', 80],
      ['Quarterly accessibility check', 'ravi', 60],
    ],
  },
  {
    fields: { name: 'Dealer catalogue', billRate: '100', status: 'done' },
    accountName: 'Sarka Tools',
    dayRange: [-365, -215],
    tasks: [
      ['Dealer survey', 'sofia', 90],
      ['Catalogue design', 'noor', 240],
      ['Product data import', 'tuomas', 300],
      ['Dealer pricing', 'elias', 320],
      ['Release testing', 'ravi', 130],
    ],
  },
  {
    fields: { name: 'Research portal', billRate: '125', status: 'done' },
    accountName: 'Westbrook Labs',
    dayRange: [-260, -100],
    tasks: [
      ['Requirements workshops', 'sofia', 100],
      ['Portal design', 'noor', 220],
      ['Study library', 'elias', 340],
      ['Single sign-on', 'tuomas', 240],
      ['Security review', 'ravi', 140],
    ],
  },
  {
    fields: { name: 'Recipe campaign', billingType: 'fixed', fixedPrice: '28000', status: 'done' },
    accountName: 'Halden Foods',
    dayRange: [-230, -150],
    tasks: [
      ['Campaign concept', 'sofia', 40],
      ['Illustrations', 'noor', 100],
      ['Campaign site', 'elias', 110],
    ],
  },
  {
    fields: {
      name: 'Studio operations',
      billingType: 'internal',
      requirements: 'Our own website, recruiting and training.',
    },
    dayRange: [-370, 240],
    tasks: [
      ['Recruiting', 'aino', 120],
      ['Case studies', 'noor', 90],
      ['Sales material', 'jonas', 90],
      ['Shared component library', 'elias', 160],
      ['Team training days', 'sofia', 100],
    ],
  },
];
