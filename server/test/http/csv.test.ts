import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createCsvStream } from '../../src/http/csv.ts';

const COLUMNS = [
  { header: 'Name', getValue: row => row.name },
  { header: 'Amount', isNumeric: true, getValue: row => row.amount },
];

async function writeCsv(rows) {
  return (await buffer(createCsvStream(COLUMNS, rows))).toString();
}

test('without rows the file has a byte-order mark and the header', async () => {
  expect(await writeCsv([])).toBe('\uFEFFName,Amount\r\n');
});

test.each(['=1+1', '+1', '-1', '@A1'])('the text %s is escaped as text', async name => {
  expect(await writeCsv([{ name }])).toContain(`\r\n'${name},`);
});

test('a negative amount stays a number', async () => {
  expect(await writeCsv([{ amount: '-5.00' }])).toContain('\r\n,-5.00\r\n');
});

test('text with a line feed is quoted', async () => {
  expect(await writeCsv([{ name: 'Łódź\n株式会社' }])).toContain('"Łódź\n株式会社"');
});

test('an error in the row source fails the stream', async () => {
  function* generateRows() {
    yield { name: 'First' };
    throw new Error('Query failed.');
  }

  await expect(writeCsv(generateRows())).rejects.toThrow('Query failed.');
});
