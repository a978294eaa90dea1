import { createHash } from 'node:crypto';
import { mock } from 'node:test';
import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { addMember, createWorkspace } from './support/api';
import { LISTS } from './support/simulation/lists';
import { createModel } from './support/simulation/model';
import { createNetwork } from './support/simulation/network';
import { createOperations } from './support/simulation/operations';
import { createRandom } from './support/simulation/random';
import { openSyncClient } from './support/simulation/syncClient';

// The seed decides the operations, the faults and the order of all requests and responses.
const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_111);
const OPERATION_COUNT = 1000;
const FAULT_RATE = 0.05;
const MAX_STEPS_PER_OPERATION = 8;
const STEP_MS = 50;

/** Delivers one packet and advances the clients' clock. */
async function runStep(network) {
  await waitForPendingPromises();
  await network.deliverPacket();
  mock.timers.tick(STEP_MS);
  await waitForPendingPromises();
}

async function exchangeAllChanges(clients, network) {
  let isDone = false;
  void Promise.all(clients.map(client => client.exchangeChanges())).then(() => (isDone = true));
  while (!isDone || network.hasPackets()) {
    await runStep(network);
  }
}

async function runSimulation(users, context) {
  const { random, network } = context;
  const lists = Object.values(LISTS).map(list => list.query);
  const clients = [];
  for (const user of users) {
    clients.push(await openSyncClient(user, { lists, network, random }));
  }
  const operationSets = clients.map(client => createOperations(client, context));

  network.setFaultRate(FAULT_RATE);
  for (let index = 1; index <= OPERATION_COUNT; index += 1) {
    await random.pickItem(operationSets).runRandomOperation(String(index));
    for (let count = random.drawInteger(MAX_STEPS_PER_OPERATION); count >= 0; count -= 1) {
      await runStep(network);
    }
  }

  network.setFaultRate(0);
  clients.forEach(client => client.setOnline(true));
  for (const operations of operationSets) {
    await operations.stopTimer();
  }
  // The first round sends the queues; the second receives what the other clients sent.
  await exchangeAllChanges(clients, network);
  await exchangeAllChanges(clients, network);
  return clients;
}

async function createContext(manager) {
  const random = createRandom(SEED);
  const model = createModel(Object.keys(LISTS));
  const network = createNetwork({ random, onServerResponse: model.recordServerResponse });
  const project = await manager.post('/projects', { name: 'Intranet', billingType: 'internal' });
  const [{ stages }] = (await manager.get('/pipelines?kind=sales')).items;
  const columns = (await manager.get(`/projects/${project.id}/board-columns`)).items;
  return { random, model, network, project, stages, columns };
}

function sortById(rows) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

/** An unset field is absent in the model, and null or empty in the database. */
function selectFields(rows, fields) {
  return sortById(rows).map(row => ['id', ...fields].map(field => row[field] || null));
}

function getClientIds(changes) {
  return changes.map(change => change.clientId).sort();
}

async function listStoredRows(manager, { request }) {
  const parameters = new URLSearchParams(request.query);
  return (await manager.get(`${request.url}?${parameters}`)).items;
}

test(`three clients converge after 1,000 operations with faults (seed ${SEED})`, async () => {
  test.setTimeout(300_000);
  const manager = await createWorkspace();
  const users = [manager, await addMember(manager, 'manager'), await addMember(manager, 'manager')];
  const context = await createContext(manager);
  const { model, network } = context;

  mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const clients = await runSimulation(users, context).finally(() => mock.timers.reset());

  // Two runs with one seed print the same line.
  const digest = createHash('md5').update(JSON.stringify(model.answers)).digest('hex');
  console.log(`${model.answers.length} answers with digest ${digest}; faults`, network.faultCounts);
  expect(Math.min(...Object.values(network.faultCounts))).toBeGreaterThan(0);
  expect(new Set(model.answers.map(answer => answer.code))).toEqual(
    new Set([null, 'invalid_input', 'invalid_status', 'not_found']),
  );
  expect(model.answers.filter(answer => answer.code !== answer.expectedCode)).toEqual([]);
  const queuedChanges = clients.flatMap(client => client.getQueuedChanges());
  expect(queuedChanges.filter(change => !change.refusal)).toEqual([]);
  expect(getClientIds(queuedChanges)).toEqual(getClientIds(model.getUnacceptedChanges()));
  for (const [table, { query, fields }] of Object.entries(LISTS)) {
    const storedRows = sortById(await listStoredRows(manager, query));
    expect(selectFields(storedRows, fields), table).toEqual(
      selectFields(model.getRows(table), fields),
    );
    for (const client of clients) {
      expect(sortById(client.getVisibleRows(query)), table).toMatchObject(storedRows);
    }
  }
  const expenses = await listStoredRows(manager, LISTS.bills.query);
  expect(expenses.filter(expense => !expense.receiptFileId)).toEqual([]);
});
