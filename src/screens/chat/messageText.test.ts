import { splitBody } from './messageText';

test('a link ends before the punctuation of its sentence', () => {
  expect(splitBody({ body: 'See https://firm.example/a?b=1.', mentions: [] })).toEqual([
    { text: 'See ' },
    { text: 'https://firm.example/a?b=1', isLink: true },
    { text: '.' },
  ]);
});

test('an address with a scheme other than http or https stays text', () => {
  expect(splitBody({ body: 'file:///notes.txt', mentions: [] })).toEqual([
    { text: 'file:///notes.txt' },
  ]);
});
