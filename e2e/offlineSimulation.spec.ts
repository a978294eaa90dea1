import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createAccount, getAccountListQuery, updateAccount } from '../src/api/accounts';
import {
  createContact,
  deleteContact,
  getContactListQuery,
  updateContact,
} from '../src/api/contacts';
import { addMember, createWorkspace } from './support/api';
import { createRandom, openSyncClient } from './support/syncClient';

// The seed fixes each client's operations; how they interleave with the faults varies by run.
const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_111);
const OPERATION_COUNTS = [334, 333, 333];
const FAULT_RATE = 0.07;
// Each client edits its own field of the shared accounts, so that the final values are known.
const OWN_FIELDS = ['city', 'street', 'buyerReference'];
const LISTS = { accounts: getAccountListQuery({}), contacts: getContactListQuery({}) };

/** Operations that act on `client` and record in `expected` what the database must end up with. */
function createOperations(client, { index, random, sharedAccounts, expected }) {
  const ownAccounts = [...sharedAccounts];
  const ownContacts = [];
  const pickItem = items => items[Math.floor(random() * items.length)];

  function addAccount(text) {
    const account = { id: randomUUID(), name: text };
    ownAccounts.push(account);
    expected.accounts.set(account.id, account);
    return client.enqueueChange(createAccount(account));
  }

  function editOwnField(text) {
    const account = pickItem(sharedAccounts);
    const changes = { [OWN_FIELDS[index]]: text };
    expected.accounts.set(account.id, { ...expected.accounts.get(account.id), ...changes });
    return client.enqueueChange(updateAccount(account, changes));
  }

  function editContestedField(text) {
    return client.enqueueChange(updateAccount(pickItem(sharedAccounts), { postalCode: text }));
  }

  function addContact(text) {
    const contact = { id: randomUUID(), accountId: pickItem(ownAccounts).id, name: text };
    ownContacts.push(contact);
    expected.contacts.set(contact.id, contact);
    return client.enqueueChange(createContact(contact));
  }

  function renameContact(text) {
    const contact = pickItem(ownContacts);
    if (!contact) {
      return addContact(text);
    }
    expected.contacts.set(contact.id, { ...contact, name: text });
    return client.enqueueChange(updateContact(contact, { name: text }));
  }

  function removeContact(text) {
    const contact = ownContacts.shift();
    if (!contact) {
      return addContact(text);
    }
    expected.contacts.delete(contact.id);
    return client.enqueueChange(deleteContact(contact));
  }

  async function addInvalidAccountWithContact(text) {
    const account = { id: randomUUID(), name: text, billingEmail: 'not an address' };
    const contact = { id: randomUUID(), accountId: account.id, name: text };
    expected.refusals[index].push(
      { label: `New account ${text}`, code: 'invalid_input' },
      { label: `New contact ${text}`, code: 'dependency_refused' },
    );
    await client.enqueueChange(createAccount(account));
    await client.enqueueChange(createContact(contact));
  }

  // An operation is listed as often as its weight.
  return [
    [3, addAccount],
    [6, editOwnField],
    [3, editContestedField],
    [5, addContact],
    [4, renameContact],
    [2, removeContact],
    [1, addInvalidAccountWithContact],
    [1, () => client.setOnline(false)],
    [2, () => client.setOnline(true)],
    [2, () => client.exchangeChanges()],
    [1, () => client.restartEngine()],
  ].flatMap(([weight, operation]) => Array(weight).fill(operation));
}

async function runOperations(client, context) {
  const random = createRandom(SEED + context.index);
  const operations = createOperations(client, { ...context, random });
  client.network.faultRate = FAULT_RATE;
  for (let step = 0; step < OPERATION_COUNTS[context.index]; step += 1) {
    await operations[Math.floor(random() * operations.length)](`${context.index}-${step}`);
  }
  client.network.faultRate = 0;
  client.setOnline(true);
}

function sortById(rows) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

// A write that is applied twice shows as an unexpected refusal: a repeated creation answers 409 and
// a repeated deletion 404.
test(`three clients converge after 1,000 operations with faults (seed ${SEED})`, async () => {
  test.setTimeout(120_000);
  const manager = await createWorkspace();
  const users = [manager, await addMember(manager, 'manager'), await addMember(manager, 'manager')];
  const sharedAccounts = await Promise.all(
    ['Halden Foods', 'Kivi Lifts', 'Orbit Marine'].map(name => manager.post('/accounts', { name })),
  );
  const expected = {
    accounts: new Map(sharedAccounts.map(({ id, name }) => [id, { id, name }])),
    contacts: new Map(),
    refusals: users.map(() => []),
  };
  const clients = await Promise.all(
    users.map((user, index) =>
      openSyncClient(user, { lists: Object.values(LISTS), random: createRandom(SEED - index - 1) }),
    ),
  );

  await Promise.all(
    clients.map((client, index) => runOperations(client, { index, sharedAccounts, expected })),
  );
  // The first round sends the queues; the second receives what the other clients sent.
  await Promise.all(clients.map(client => client.exchangeChanges()));
  await Promise.all(clients.map(client => client.exchangeChanges()));

  for (const { network } of clients) {
    expect(Math.min(network.droppedWriteCount, network.lostWriteResponseCount)).toBeGreaterThan(0);
  }
  const refusals = clients.map(client =>
    client.getQueuedChanges().map(({ label, refusal }) => ({ label, code: refusal?.code })),
  );
  expect(refusals).toEqual(expected.refusals);
  for (const [table, list] of Object.entries(LISTS)) {
    const storedRows = sortById((await manager.get(`/${table}?limit=200`)).items);
    expect(storedRows).toMatchObject(sortById(expected[table].values()));
    for (const client of clients) {
      expect(sortById(client.getVisibleRows(list))).toMatchObject(storedRows);
    }
  }
});
