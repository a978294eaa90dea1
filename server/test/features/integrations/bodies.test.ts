import { expect, test } from 'vitest';
import { buildBody, neutralizeMarkup } from '../../../src/features/integrations/bodies.ts';

const EVENT = {
  eventType: 'deal.won',
  createdAt: '2027-01-11T10:00:00.000Z',
  data: { title: 'Webshop', accountName: 'Halden Foods', value: '4000.00', currency: 'EUR' },
};
const MESSAGE = 'Deal won: Webshop · Halden Foods · 4000.00 EUR';

test('a Discord body allows no mentions', () => {
  expect(buildBody('discord', EVENT)).toEqual({
    content: MESSAGE,
    allowed_mentions: { parse: [] },
  });
});

test('a Teams body is an Adaptive Card in a message envelope', () => {
  expect(buildBody('adaptiveCard', EVENT)).toMatchObject({
    type: 'message',
    attachments: [
      {
        contentType: 'application/vnd.microsoft.card.adaptive',
        content: { type: 'AdaptiveCard', body: [{ type: 'TextBlock', text: MESSAGE }] },
      },
    ],
  });
});

test("a text body neutralizes markup in the record's name", () => {
  const event = { ...EVENT, eventType: 'account.created', data: { name: '<!channel>' } };

  expect(buildBody('text', event)).toEqual({ text: 'New account: (!channel)' });
});

test.each([
  ['<users/all>', '(users/all)'],
  ['@all', '@\u200Ball'],
  ['[offer](page)', '(offer)(page)'],
  ['https://firm.example', 'https:\u200B//firm.\u200Bexample'],
])('%s can neither mention nor link', (text, expectedText) => {
  expect(neutralizeMarkup(text)).toBe(expectedText);
});
