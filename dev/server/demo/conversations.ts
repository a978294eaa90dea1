import type { PersonKey } from './people.ts';

export type DemoMessage = [minutesAgo: number, author: PersonKey, body: string, fileName?: string];

export interface Conversation {
  channelName: string;
  /** Present for a topic channel. */
  description?: string;
  /** How many of the latest messages nobody has read. */
  unreadCount: number;
  /** Oldest first. */
  messages: DemoMessage[];
}

const HOUR = 60;
const DAY = 24 * HOUR;

export const CONVERSATIONS: Conversation[] = [
  {
    channelName: 'Company news',
    unreadCount: 0,
    messages: [
      [
        6 * DAY,
        'aino',
        'Fjell Hotels has confirmed all seven hotels for the booking portal. Well done, @Jonas Berg!',
      ],
      [6 * DAY - 9, 'jonas', 'Noor’s prototype did most of the selling.'],
      [
        DAY + 25,
        'helmi',
        'Invoices go out on Thursday. Please have your hours and receipts in by Wednesday evening.',
      ],
      [
        95,
        'sofia',
        'Pellava Home approved the new checkout today, without a single change request.',
      ],
      [94, 'sofia', '', 'checkout-flow.png'],
      [82, 'aino', 'Lovely work, @Noor Haddad and @Elias Varga. Cake is on me this Friday.'],
      [78, 'noor', 'We’ll show it at the studio demo first, so you have to earn it.'],
    ],
  },
  {
    channelName: 'Webshop relaunch',
    unreadCount: 3,
    messages: [
      [
        DAY + 3 * HOUR,
        'noor',
        'Checkout is down to three steps. This is what I’ll show Pellava.',
        'checkout-flow.png',
      ],
      [DAY + 2 * HOUR, 'elias', 'Looks good. The parcel locker map is the only new part to build.'],
      [DAY + 2 * HOUR - 2, 'elias', 'I’d say two days, including tests.'],
      [DAY + HOUR, 'aino', 'That fits the budget. Go ahead.'],
      [34, 'tuomas', 'First batch of redirects for the old product addresses.', 'redirects.csv'],
      [21, 'ravi', 'I’ll run these against staging after the accessibility pass.'],
      [
        12,
        'sofia',
        '@Aino Laine could you join Thursday’s review? They want to talk about phase 2.',
      ],
    ],
  },
  {
    channelName: 'Loyalty pilot',
    unreadCount: 1,
    messages: [
      [2 * DAY, 'tuomas', 'The till integration now works in three of the five stores.'],
      [2 * DAY - 14, 'sofia', 'What’s holding up the other two?'],
      [2 * DAY - 20, 'tuomas', 'Older scanners. Halden is replacing them this week.'],
      [3 * HOUR, 'ravi', '@Elias Varga the tenth stamp doesn’t show until the card is reopened.'],
    ],
  },
  {
    channelName: 'Booking portal',
    unreadCount: 0,
    messages: [
      [3 * DAY, 'jonas', 'Fjell asks whether German can be ready for the first release.'],
      [3 * DAY - 35, 'sofia', 'Yes, if we get their translations by the end of the month.'],
    ],
  },
  {
    channelName: 'Sales',
    description: 'Leads, pitches and what we hear from customers',
    unreadCount: 0,
    messages: [
      [DAY + 5 * HOUR, 'mira', 'Two new leads from the trade fair. Both are in the pipeline.'],
      [DAY + 4 * HOUR, 'jonas', 'I can take the first calls with you on Wednesday.'],
      [DAY + 4 * HOUR - 8, 'aino', 'Good. We have room for one more project from next month.'],
    ],
  },
  {
    channelName: 'Coffee break',
    description: 'Everything that isn’t work',
    unreadCount: 0,
    messages: [
      [4 * DAY, 'ravi', 'Anyone for climbing after work?'],
      [4 * DAY - 6, 'noor', 'Count me in.'],
    ],
  },
];
