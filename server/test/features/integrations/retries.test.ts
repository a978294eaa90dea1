import { expect, test } from 'vitest';
import {
  getRetryDelaySeconds,
  parseRetryAfter,
} from '../../../src/features/integrations/retries.ts';

test.each([
  ['90', 90],
  ['Mon, 11 Jan 2027 10:05:00 GMT', 300],
  ['Mon, 11 Jan 2027 09:00:00 GMT', 0],
  ['999999999999', 86_400],
  ['soon', 0],
])('Retry-After "%s" is %i seconds', (header, expectedSeconds) => {
  expect(parseRetryAfter(header, new Date('2027-01-11T10:00:00Z'))).toBe(expectedSeconds);
});

test('a Retry-After below the scheduled delay does not shorten it', () => {
  expect(getRetryDelaySeconds(2, 10)).toBe(300);
});

test('the tenth failure is not retried', () => {
  expect(getRetryDelaySeconds(10, 60)).toBeUndefined();
});
