import { buildTimeline } from './timeline';

function createMessage(id, authorId, localTime) {
  return { id, authorId, sentAt: new Date(localTime).toISOString() };
}

const OLDER_MESSAGE = createMessage('older', 'noor', '2027-01-11T23:50');

test.each([
  ['the same author within five minutes', false, 'noor', '2027-01-11T23:55'],
  ['the same author after five minutes', true, 'noor', '2027-01-11T23:56'],
  ['another author', true, 'elias', '2027-01-11T23:51'],
])('a message by %s has startsGroup %s', (_description, expected, authorId, localTime) => {
  const [entry] = buildTimeline([createMessage('newer', authorId, localTime), OLDER_MESSAGE], null);

  expect(entry.startsGroup).toBe(expected);
});

test('the first message after local midnight starts a day', () => {
  const message = createMessage('newer', 'noor', '2027-01-12T00:01');

  const [entry] = buildTimeline([message, OLDER_MESSAGE], null);

  expect(entry.startsDay).toBe(true);
});

test('the first unread message starts a group', () => {
  const message = createMessage('newer', 'noor', '2027-01-11T23:51');

  const [entry] = buildTimeline([message, OLDER_MESSAGE], message.id);

  expect(entry).toMatchObject({ startsUnread: true, startsGroup: true });
});
