import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { importFile, listItems } from '../../factories/imports.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

// More than two batches.
const ROW_COUNT = 2100;
const TIME_HEADER = 'Date,Project,Hours';
const TIME_LINE = '2026-01-15,Website,1:00';

function listAccountLines() {
  return ['Name,E-mail', ...Array.from({ length: ROW_COUNT }, (_, index) => `Account ${index},`)];
}

test('an invalid row in the last batch refuses the rows of the earlier batches too', async () => {
  const manager = await createWorkspace();

  const result = await importFile(manager, 'accounts', [...listAccountLines(), 'Birch,invalid']);

  expect(result).toMatchObject({ createdCount: 0, errors: [{ rowNumber: ROW_COUNT + 2 }] });
  expect(await listItems(manager, '/accounts')).toEqual([]);
});

test('a name from an earlier batch is a duplicate', async () => {
  const manager = await createWorkspace();

  const result = await importFile(manager, 'accounts', [...listAccountLines(), 'Account 0,']);

  expect(result).toMatchObject({ createdCount: ROW_COUNT, skippedCount: 1 });
});

test('identical time entries in different batches are all stored, on one new project', async () => {
  const manager = await createWorkspace();

  await importFile(manager, 'timeEntries', [TIME_HEADER, ...Array(ROW_COUNT).fill(TIME_LINE)]);

  const summary = await getBody(manager.get('/time-entries/summary'));
  expect(summary.groups).toMatchObject([{ name: 'Website', minutes: ROW_COUNT * 60 }]);
});

test('each stored time entry matches one row of any batch', async () => {
  const manager = await createWorkspace();
  const lines = [TIME_HEADER, ...Array(ROW_COUNT).fill(TIME_LINE)];
  await importFile(manager, 'timeEntries', lines);

  const result = await importFile(manager, 'timeEntries', [...lines, TIME_LINE]);

  expect(result).toMatchObject({ createdCount: 1, skippedCount: ROW_COUNT });
});

test('a preview counts the related records of all batches and names the first 100', async () => {
  const manager = await createWorkspace();
  const lines = Array.from({ length: ROW_COUNT }, (_, index) => `Aino,Account ${index}`);

  const { preview } = await importFile(manager, 'contacts', ['Name,Company', ...lines], {
    dryRun: true,
  });

  expect(preview.relatedRecords).toMatchObject([{ type: 'accounts', count: ROW_COUNT }]);
  expect(preview.relatedRecords[0].names).toHaveLength(100);
});

test('a surrogate pair on the boundary of two file chunks is decoded', async () => {
  const manager = await createWorkspace();
  // With the byte-order mark, the pair starts at the last code unit of the first 64 KiB.
  const start = 'Name,Remark\nAalto,'.padEnd(32_765, 'x');
  const bytes = iconv.encode(`${start}\n😀 Oy,`, 'utf16-be', { addBOM: true });

  await importFile(manager, 'accounts', bytes);

  expect(await listItems(manager, '/accounts')).toContainEqual(
    expect.objectContaining({ name: '😀 Oy' }),
  );
});
