import { expect, test } from 'vitest';
import { MAX_LOGO_BYTES } from '../../src/domain/workspace.ts';
import { createAccount } from '../factories/accounts.ts';
import { uploadFile } from '../factories/files.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

test('changing one company detail keeps the others', async () => {
  const manager = await createWorkspace();
  await getBody(
    manager.patch('/workspace', { legalName: 'Test Studio Oy', defaultVatPct: '25.5' }),
  );

  await manager.patch('/workspace', { city: 'Turku' });

  const { body } = await manager.get('/workspace');
  expect(body).toMatchObject({ legalName: 'Test Studio Oy', defaultVatPct: '25.5', city: 'Turku' });
});

test('changing company details leaves other workspaces alone', async () => {
  const manager = await createWorkspace();
  const otherManager = await createWorkspace();

  await manager.patch('/workspace', { city: 'Turku' });

  expect((await otherManager.get('/workspace')).body.city).toBeNull();
});

test('the invoice counter can be raised', async () => {
  const manager = await createWorkspace();

  const response = await manager.patch('/workspace', { nextInvoiceNumber: 500 });

  expect(response.body.nextInvoiceNumber).toBe(500);
});

test('lowering the invoice counter is refused by field name', async () => {
  const manager = await createWorkspace();
  await getBody(manager.patch('/workspace', { nextInvoiceNumber: 500 }));

  const response = await manager.patch('/workspace', { nextInvoiceNumber: 499 });

  expect(getErrorFields(response)).toEqual(['nextInvoiceNumber']);
});

test('accounts follow a change of the base currency', async () => {
  const manager = await createWorkspace();
  const account = await createAccount(manager);

  await manager.patch('/workspace', { baseCurrency: 'SEK' });

  expect((await manager.get(`/accounts/${account.id}`)).body.currency).toBe('SEK');
});

test('the base currency is locked once an amount is stored', async () => {
  const manager = await createWorkspace();
  await getBody(manager.patch(`/members/${manager.member.id}`, { billRate: '80' }));

  const response = await manager.patch('/workspace', { baseCurrency: 'SEK' });

  expect(response.body).toMatchObject({ status: 409, code: 'base_currency_locked' });
});

test('every member can download the logo', async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');
  const logo = await uploadFile(manager, { name: 'logo.png', contentType: 'image/png' });

  await manager.patch('/workspace', { logoFileId: logo.id });

  expect((await member.get(`/files/${logo.id}`)).status).toBe(200);
});

test.each([
  ['is an SVG', { name: 'logo.svg', contentType: 'image/svg+xml' }],
  ['is too large', { name: 'logo.png', content: Buffer.alloc(MAX_LOGO_BYTES + 1) }],
])('a logo that %s is refused by field name', async (_condition, file) => {
  const manager = await createWorkspace();
  const logo = await uploadFile(manager, file);

  const response = await manager.patch('/workspace', { logoFileId: logo.id });

  expect(getErrorFields(response)).toEqual(['logoFileId']);
});

test("another member's upload cannot become the logo", async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(await addMember(manager, 'member'), { name: 'private.png' });

  const response = await manager.patch('/workspace', { logoFileId: file.id });

  expect(response.status).toBe(404);
});
