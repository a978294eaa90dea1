import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '../../src/domain/limits.ts';
import { uploadFile } from '../factories/files.ts';
import { addMember, createWorkspace } from '../support/clients.ts';
import { storageDirectory } from '../support/testServer.ts';

test('a download has the uploaded bytes', async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(manager, { content: 'Łódź' });

  const response = await manager.get(`/files/${file.id}`);

  expect(response.body.toString()).toBe('Łódź');
});

test('a file keeps a non-ASCII name', async () => {
  const file = await uploadFile(await createWorkspace(), { name: 'kuitti-äö-請求.txt' });

  expect(file.name).toBe('kuitti-äö-請求.txt');
});

test('uploaded HTML is never served as a page', async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(manager, { name: 'page.html', contentType: 'text/html' });

  const response = await manager.get(`/files/${file.id}`);

  expect(response.type).toBe('application/octet-stream');
});

test('an unattached file is hidden from other members', async () => {
  const manager = await createWorkspace();
  const file = await uploadFile(manager);
  const member = await addMember(manager, 'member');

  const response = await member.get(`/files/${file.id}`);

  expect(response.status).toBe(404);
});

test('a file over the limit is refused and leaves nothing in storage', async () => {
  const manager = await createWorkspace();
  const namesBefore = await readdir(storageDirectory);

  const response = await manager
    .post('/files')
    .attach('file', Buffer.alloc(MAX_FILE_BYTES + 1), 'large.bin');

  expect(response.status).toBe(413);
  expect(await readdir(storageDirectory)).toEqual(namesBefore);
});
