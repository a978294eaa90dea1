import { expect, test } from 'vitest';
import { findMentions, splitMentions } from '../../src/domain/mentions.ts';

const ANN = { id: 'member-1', name: 'Ann' };
const ANN_LEE = { id: 'member-2', name: 'Ann Lee' };

test('text is split around a mention', () => {
  expect(splitMentions('Hi @ann, welcome', [ANN])).toEqual([
    { text: 'Hi ' },
    { text: '@ann', mention: ANN },
    { text: ', welcome' },
  ]);
});

test('the longer of two matching names is the mention', () => {
  expect(findMentions('@Ann Lee please check', [ANN, ANN_LEE])).toEqual([ANN_LEE]);
});

test.each(['@Annika', '@Annä', 'sales@ann.example', 'Ann'])('"%s" does not mention Ann', text => {
  expect(findMentions(text, [ANN])).toEqual([]);
});

test('a member who is mentioned twice is found once', () => {
  expect(findMentions('@Ann and @Ann', [ANN])).toEqual([ANN]);
});
