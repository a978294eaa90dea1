import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createContact } from '../../factories/accounts.ts';
import { createInvitation } from '../../factories/auth.ts';
import { createDeal } from '../../factories/deals.ts';
import { uploadFile } from '../../factories/files.ts';
import { createPayment, createSentInvoice } from '../../factories/invoices.ts';
import { createTask } from '../../factories/projects.ts';
import { createTimeEntry } from '../../factories/timeEntries.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../../support/clients.ts';
import { dependencies, runJobs, storageDirectory } from '../../support/testServer.ts';

async function listTablesWithRows(workspaceId) {
  const { pool } = dependencies;
  const { rows: tables } = await pool.query(
    `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'workspace_id'`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`SELECT FROM ${name} WHERE workspace_id = $1`, [
      workspaceId,
    ]);
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

test('deleting a sign-in leaves a deactivated member without an address', async () => {
  const manager = await createWorkspace();
  const colleague = await addMember(manager, 'member');

  await colleague.post('/profile/delete', { currentPassword: colleague.password });

  const { body } = await manager.get(`/members/${colleague.member.id}`);
  expect(body).toMatchObject({ active: false, email: null });
});

test('the last manager cannot delete their sign-in', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/profile/delete', { currentPassword: manager.password });

  expect(response.body.code).toBe('last_manager');
});

test.each(['/profile/delete', '/workspace/delete'])(
  '%s refuses an incorrect password',
  async path => {
    const manager = await createWorkspace();

    const response = await manager.post(path, { currentPassword: 'incorrect' });

    expect(getErrorFields(response)).toEqual(['currentPassword']);
  },
);

test('deleting a workspace removes all its rows and stored files', async () => {
  const manager = await createWorkspace();
  const logo = await uploadFile(manager, { name: 'logo.png' });
  await getBody(manager.patch('/workspace', { logoFileId: logo.id }));
  await createContact(manager);
  const task = await createTask(manager, { assigneeId: manager.member.id });
  await createTimeEntry(manager, { projectId: task.projectId, taskId: task.id });
  await createDeal(manager);
  await createPayment(manager, await createSentInvoice(manager));
  await createInvitation(manager);

  await manager.post('/workspace/delete', { currentPassword: manager.password });
  await runJobs();

  expect(await listTablesWithRows(manager.workspace.id)).toEqual([]);
  expect(await readdir(storageDirectory)).toEqual([]);
});

test('deleting a workspace leaves other workspaces alone', async () => {
  const manager = await createWorkspace();
  const otherManager = await createWorkspace();

  await manager.post('/workspace/delete', { currentPassword: manager.password });

  expect((await otherManager.get('/sync')).body.changedRows.members).toHaveLength(1);
});
