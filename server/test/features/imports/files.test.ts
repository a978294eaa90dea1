import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../../src/domain/limits.ts';
import { importFile, listItems, sendImport } from '../../factories/imports.ts';
import { createWorkspace, getErrorFields } from '../../support/clients.ts';

const CLEAN_TEXT = 'Name,Postal code\nSöderström Oy,00530\n';
const LINES_WITH_ERROR = ['Name,E-mail', 'Aalto,', '', 'Birch,not an address'];

test.each([
  ['semicolons', Buffer.from(CLEAN_TEXT.replaceAll(',', ';'))],
  ['tabs', Buffer.from(CLEAN_TEXT.replaceAll(',', '\t'))],
  ['a byte-order mark', iconv.encode(CLEAN_TEXT, 'utf8', { addBOM: true })],
  ['UTF-16', iconv.encode(CLEAN_TEXT, 'utf16')],
  ['Windows-1252', iconv.encode(CLEAN_TEXT, 'windows-1252')],
  ['CRLF', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r\n'))],
  ['a title and empty rows', Buffer.from(`Customers, May\n,\n${CLEAN_TEXT}\n,\n`)],
  ['a code fence', Buffer.from(['```csv', CLEAN_TEXT.trim(), '```'].join('\n'))],
  ['an upper-case header', Buffer.from(CLEAN_TEXT.replace('Name', 'NAME'))],
])('a file with %s gives the same account as a clean one', async (_description, bytes) => {
  const manager = await createWorkspace();

  await importFile(manager, 'accounts', bytes);

  expect(await listItems(manager, '/accounts')).toMatchObject([
    { name: 'Söderström Oy', postalCode: '00530' },
  ]);
});

test('a UTF-8 character after a long ASCII start is decoded', async () => {
  const manager = await createWorkspace();
  const lines = ['Name,Remark', ...Array(3000).fill(`Aalto,${'x'.repeat(200)}`), 'Öljy Oy,'];

  await importFile(manager, 'accounts', lines);

  expect(await listItems(manager, '/accounts')).toContainEqual(
    expect.objectContaining({ name: 'Öljy Oy' }),
  );
});

test('the encoding option overrides detection', async () => {
  const manager = await createWorkspace();
  const bytes = iconv.encode('Name\nŁódź', 'windows-1250');

  await importFile(manager, 'accounts', bytes, { encoding: 'windows-1250' });

  expect(await listItems(manager, '/accounts')).toMatchObject([{ name: 'Łódź' }]);
});

test('a dry run counts the records and stores nothing', async () => {
  const manager = await createWorkspace();

  const result = await importFile(manager, 'accounts', ['Name', 'Aalto'], { dryRun: true });

  expect(result.createdCount).toBe(1);
  expect(await listItems(manager, '/accounts')).toEqual([]);
});

test('one invalid row refuses the whole file and is named by its row number', async () => {
  const manager = await createWorkspace();

  const result = await importFile(manager, 'accounts', LINES_WITH_ERROR);

  expect(result).toMatchObject({
    createdCount: 0,
    errors: [{ rowNumber: 4, field: 'billingEmail' }],
  });
  expect(await listItems(manager, '/accounts')).toEqual([]);
});

test('skipInvalidRows imports the valid rows', async () => {
  const manager = await createWorkspace();

  const result = await importFile(manager, 'accounts', LINES_WITH_ERROR, { skipInvalidRows: true });

  expect(result).toMatchObject({ createdCount: 1, skippedCount: 1 });
  expect(await listItems(manager, '/accounts')).toMatchObject([{ name: 'Aalto' }]);
});

test('a required field without a column is a question', async () => {
  const result = await importFile(await createWorkspace(), 'accounts', [
    'Firma,Ort',
    'Aalto,Espoo',
  ]);

  expect(result.preview.questions).toMatchObject([{ code: 'unmapped_field', field: 'name' }]);
});

test('the mapping option assigns unknown columns', async () => {
  const manager = await createWorkspace();
  const mapping = { name: 'Firma', city: 'Ort' };

  await importFile(manager, 'accounts', ['Firma;Ort', 'Aalto;Espoo'], { mapping });

  expect(await listItems(manager, '/accounts')).toMatchObject([{ name: 'Aalto', city: 'Espoo' }]);
});

test('a row with more cells than the header is refused', async () => {
  const result = await importFile(await createWorkspace(), 'products', ['Name,Price', 'Bolt,1,50']);

  expect(result.errors).toMatchObject([{ rowNumber: 2, code: 'extra_cells' }]);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['an unclosed quote', Buffer.from('Name\n"Aalto\nBirch')],
])('%s is refused as the field file', async (_description, bytes) => {
  const response = await sendImport(await createWorkspace(), 'accounts', bytes);

  expect(getErrorFields(response)).toEqual(['file']);
});

test.each([
  ['bytes', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ['rows', () => ['Name', ...Array(MAX_IMPORT_ROW_COUNT + 1).fill('a')]],
])('a file with too many %s is refused with 413', async (_unit, createContent) => {
  const response = await sendImport(await createWorkspace(), 'accounts', createContent());

  expect(response.status).toBe(413);
});
