import { LABELS_BY_EVENT_TYPE } from './eventTypes.ts';
import type { BodyFormat, Delivery } from './schemas.ts';

type Event = Pick<Delivery, 'eventType' | 'data' | 'createdAt'>;

const ZERO_WIDTH_SPACE = '\u200B';
// The characters after which a chat app recognizes a mention, a channel, a URL or a bare domain.
const LINK_START_PATTERN = /[@#~]|:(?=\S)|\.(?=\p{L})/gu;
const NAME_FIELDS = [
  'number',
  'title',
  'name',
  'supplier',
  'memberName',
  'projectName',
  'accountName',
];

/** The chat apps share no escape syntax, so link and mention markup is made unparsable instead. */
export function neutralizeMarkup(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[<[]/g, '(')
    .replace(/[>\]]/g, ')')
    .replace(LINK_START_PATTERN, `$&${ZERO_WIDTH_SPACE}`);
}

/** At most three names of MAX_NAME_LENGTH characters, which is within Discord's 2,000. */
function buildMessage({ eventType, data }: Event): string {
  const names = NAME_FIELDS.map(field => data[field]).filter(name => typeof name === 'string');
  const amount = data.total ?? data.value ?? data.amount;
  const parts = [
    ...names.map(neutralizeMarkup),
    amount && `${amount} ${data.currency}`,
    data.minutes && `${data.minutes} min`,
  ];
  const label = LABELS_BY_EVENT_TYPE[eventType] ?? 'Test from Millrace';
  return `${label}: ${parts.filter(Boolean).join(' · ')}`;
}

function buildAdaptiveCardMessage(text: string): object {
  const content = {
    $schema: 'http://adaptivecards.io/schemas/adaptive-card.json',
    type: 'AdaptiveCard',
    version: '1.2',
    body: [{ type: 'TextBlock', text, wrap: true }],
  };
  return {
    type: 'message',
    attachments: [{ contentType: 'application/vnd.microsoft.card.adaptive', content }],
  };
}

export function buildBody(format: BodyFormat, event: Event): object {
  switch (format) {
    case 'event':
      return { type: event.eventType, timestamp: event.createdAt, data: event.data };
    case 'text':
      return { text: buildMessage(event) };
    case 'discord':
      return { content: buildMessage(event), allowed_mentions: { parse: [] } };
    case 'adaptiveCard':
      return buildAdaptiveCardMessage(buildMessage(event));
  }
}
