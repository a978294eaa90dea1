import { getTimeEntryListQuery } from './timeEntries';

test('an entry that another system invoiced does not match the filter uninvoiced', () => {
  const entry = { end: '2027-01-11T10:00:00.000Z', invoiceId: null, isInvoicedExternally: true };

  const { matchesRow } = getTimeEntryListQuery({ uninvoiced: 'true' });

  expect(matchesRow(entry)).toBe(false);
});
