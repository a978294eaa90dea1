/** Each type has a trigger in migration 0221. The label starts the event's chat message. */
export const LABELS_BY_EVENT_TYPE: Record<string, string> = {
  'account.created': 'New account',
  'contact.created': 'New contact',
  'deal.created': 'New deal',
  'deal.won': 'Deal won',
  'deal.lost': 'Deal lost',
  'quote.approved': 'Quote approved',
  'quote.sent': 'Quote sent',
  'quote.accepted': 'Quote accepted',
  'quote.declined': 'Quote declined',
  'order.confirmed': 'Order confirmed',
  'order.delivered': 'Order delivered',
  'project.created': 'New project',
  'project.completed': 'Project done',
  'task.created': 'New task',
  'task.completed': 'Task done',
  'time_entry.created': 'Time logged',
  'bill.created': 'New bill or expense',
  'invoice.sent': 'Invoice sent',
  'invoice.paid': 'Invoice paid',
  'invoice.voided': 'Invoice voided',
};

export const EVENT_TYPES = Object.keys(LABELS_BY_EVENT_TYPE);

/** Sent on request, regardless of the event filter. */
export const TEST_EVENT_TYPE = 'integration.test';
