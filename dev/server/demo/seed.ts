import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { subDays } from 'date-fns';
import { createApp } from '../../../server/src/app.ts';
import { getDateInTimeZone } from '../../../server/src/clock.ts';
import { runWriteTransaction } from '../../../server/src/database/transaction.ts';
import type { Dependencies } from '../../../server/src/dependencies.ts';
import { findCredentials } from '../../../server/src/features/auth/queries.ts';
import type { Session } from '../../../server/src/features/auth/schemas.ts';
import { createSession, registerMember } from '../../../server/src/features/auth/service.ts';
import { createDemoClient, createDemoContext, sendRequest, type DemoContext } from './context.ts';
import { PEOPLE, TEST_PASSWORD, type Person } from './people.ts';
import { SEED_STEPS } from './steps.ts';

const TIME_ZONE = 'Europe/Helsinki';
const HISTORY_DAY_COUNT = 380;

async function createStaffSession(dependencies: Dependencies, person: Person): Promise<Session> {
  const manager = await findCredentials(dependencies.pool, PEOPLE.aino.email);
  if (!manager) {
    throw new Error(`No user has the email ${PEOPLE.aino.email}; expected the demo manager.`);
  }
  const isManager = person === PEOPLE.aino;
  const memberId = isManager ? manager.memberId : randomUUID();
  const actor = { ...manager, role: person.role, memberId, sessionId: randomUUID() };
  return runWriteTransaction(dependencies, actor, async transaction => {
    if (!isManager) {
      await registerMember(transaction, { ...person, passwordHash: manager.passwordHash });
    }
    // Dated now, so that the session stays valid wherever the seed steps set the clock.
    return createSession({ ...transaction, now: new Date().toISOString() });
  });
}

async function createClients(
  dependencies: Dependencies,
  serverUrl: string,
): Promise<DemoContext['clients']> {
  await sendRequest(`${serverUrl}/auth/workspaces`, 'POST', '', {
    workspaceName: 'Northlight Studio',
    baseCurrency: 'EUR',
    timeZone: TIME_ZONE,
    name: PEOPLE.aino.name,
    email: PEOPLE.aino.email,
    password: TEST_PASSWORD,
  });
  const entries = [];
  for (const [key, person] of Object.entries(PEOPLE)) {
    const session = await createStaffSession(dependencies, person);
    entries.push([key, createDemoClient(serverUrl, session)]);
  }
  return Object.fromEntries(entries);
}

/** Creates the demo workspace with a year of history, unless it exists. */
export async function seedDemoWorkspace(systemDependencies: Dependencies): Promise<void> {
  if (await findCredentials(systemDependencies.pool, PEOPLE.aino.email)) {
    return;
  }
  console.log('Creating the demo workspace…');

  const foundingTime = subDays(new Date(), HISTORY_DAY_COUNT);
  let currentTime = foundingTime;
  const dependencies = { ...systemDependencies, clock: { now: () => currentTime } };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const serverUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const context = createDemoContext(
    await createClients(dependencies, serverUrl),
    getDateInTimeZone(new Date(), TIME_ZONE),
    instant => (currentTime = new Date(instant)),
  );
  for (const runStep of SEED_STEPS) {
    currentTime = new Date();
    await runStep(context);
  }
  httpServer.close();
  await dependencies.pool.query('ANALYZE');
}
