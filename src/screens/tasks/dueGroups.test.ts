import { getDueGroupTitle } from './dueGroups';

test.each([
  ['2027-01-10', 'Overdue'],
  ['2027-01-11', 'Today'],
  ['2027-01-18', 'Next 7 days'],
  ['2027-01-19', 'Later'],
  [null, 'No due date'],
])('on 11 January a task due %s is under "%s"', (end, expectedTitle) => {
  expect(getDueGroupTitle(end, '2027-01-11')).toBe(expectedTitle);
});
