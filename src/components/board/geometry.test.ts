import { findSlot, getCardShift, getEdgeScrollSpeed, getInsertPosition } from './geometry';

const ITEMS = [
  { id: 'a', order: 1 },
  { id: 'b', order: 2 },
];

test('a card past the middle of another takes the slot after it', () => {
  expect(findSlot([100, 140], 51)).toEqual({ index: 1, top: 100 });
});

test('a card below all others takes the last slot', () => {
  expect(findSlot([100, 140], 900)).toEqual({ index: 2, top: 240 });
});

test('an insertion between two cards names the second and sorts between them', () => {
  expect(getInsertPosition(ITEMS, 1)).toEqual({ beforeId: 'b', order: 1.5 });
});

test('an insertion at the top sorts before the first card', () => {
  expect(getInsertPosition(ITEMS, 0)).toEqual({ beforeId: 'a', order: 0 });
});

test('dragging a card down shifts up only the cards that it has passed', () => {
  const layout = {
    itemId: 'a',
    cardHeight: 100,
    sourceColumnId: 'first',
    sourceIndex: 0,
    targetColumnId: 'first',
    targetSlot: { index: 1, top: 100 },
  };

  const shifts = [1, 2].map(index => getCardShift(layout, 'first', index));

  expect(shifts).toEqual([-100, 0]);
});

test('a pointer scrolls backwards at the start, forwards at the end and not between', () => {
  const speeds = [10, 300, 590].map(position => getEdgeScrollSpeed(position, 0, 600));

  expect(speeds.map(Math.sign)).toEqual([-1, 0, 1]);
});
