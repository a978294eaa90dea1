import { expect, test } from 'vitest';
import { createAccount, createContact } from '../factories/accounts.ts';
import { createDeal } from '../factories/deals.ts';
import { createInvoice, createSentInvoice } from '../factories/invoices.ts';
import { createProject, createTask } from '../factories/projects.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

function searchRecords(client, search, limit = 20) {
  return getBody(client.get('/search').query({ search, limit }));
}

async function createWorkspaceWithCustomer() {
  const manager = await createWorkspace();
  const { id: accountId } = await createAccount(manager, { name: 'Halden Foods' });
  await createContact(manager, { accountId, name: 'Ingrid Moen', email: 'im@foods.example' });
  await createDeal(manager, { accountId });
  await createInvoice(manager, { accountId });
  const project = await createProject(manager, { accountId, billRate: '80', budgetCost: '900' });
  await createTask(manager, { projectId: project.id, title: 'Workshop at Halden' });
  return manager;
}

test("an account's name finds its records in every group", async () => {
  const manager = await createWorkspaceWithCustomer();

  const results = await searchRecords(manager, 'HALDEN');

  expect(results).toMatchObject({
    accounts: [{ name: 'Halden Foods' }],
    contacts: [{ name: 'Ingrid Moen' }],
    deals: [{ title: 'Webshop', accountName: 'Halden Foods' }],
    projects: [{ name: 'Loyalty pilot' }],
    tasks: [{ title: 'Workshop at Halden', projectName: 'Loyalty pilot' }],
    invoices: [{ status: 'draft', accountName: 'Halden Foods' }],
  });
});

test('a project member finds no deals or invoices', async () => {
  const member = await addMember(await createWorkspaceWithCustomer(), 'member');

  const results = await searchRecords(member, 'halden');

  expect(results).toMatchObject({ deals: [], invoices: [] });
});

test('a project in the results has no rate or cost', async () => {
  const member = await addMember(await createWorkspaceWithCustomer(), 'member');

  const { projects } = await searchRecords(member, 'loyalty');

  expect(Object.keys(projects[0]).sort()).toEqual(['accountName', 'id', 'name', 'status']);
});

test("another workspace's records are not found", async () => {
  await createWorkspaceWithCustomer();

  const results = await searchRecords(await createWorkspace(), 'halden');

  expect(Object.values(results).flat()).toEqual([]);
});

test('a contact is found by e-mail address', async () => {
  const manager = await createWorkspaceWithCustomer();

  const { contacts } = await searchRecords(manager, 'im@foods');

  expect(contacts).toMatchObject([{ name: 'Ingrid Moen' }]);
});

test('an invoice is found by its number', async () => {
  const manager = await createWorkspace();
  const invoice = await createSentInvoice(manager);

  const { invoices } = await searchRecords(manager, invoice.number);

  expect(invoices).toMatchObject([{ id: invoice.id }]);
});

test('a name that starts with the text ranks above one that contains it', async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: 'Aura Marine' });
  await createAccount(manager, { name: 'Marine Works' });

  const { accounts } = await searchRecords(manager, 'marine', 1);

  expect(accounts).toMatchObject([{ name: 'Marine Works' }]);
});

test('a wildcard character is matched literally', async () => {
  const manager = await createWorkspace();
  await createAccount(manager, { name: '100% Juice' });
  await createAccount(manager, { name: 'Halden Foods' });

  const { accounts } = await searchRecords(manager, '%');

  expect(accounts).toMatchObject([{ name: '100% Juice' }]);
});

test('blank search text is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/search?search=%20');

  expect(getErrorFields(response)).toEqual(['search']);
});
