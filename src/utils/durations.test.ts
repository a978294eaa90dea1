import { parseDuration } from './durations';

test.each(['1:30', '1,5', '1.5', '90m', '1h 30m', '1.5 h'])('duration "%s" is 90 minutes', text => {
  expect(parseDuration(text)).toBe(90);
});

test.each(['1:75', '-1', 'soon', ''])('duration "%s" is refused', text => {
  expect(parseDuration(text)).toBeNull();
});
