import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createApp } from '../../server/src/app.ts';
import { systemClock } from '../../server/src/clock.ts';
import { parseConfiguration } from '../../server/src/configuration.ts';
import { migrateDatabase } from '../../server/src/database/migrate.ts';
import { createDependencies } from '../../server/src/dependencies.ts';
import { startServer } from '../../server/src/server.ts';
import { createControlRouter } from './controlPage.ts';
import { createDatabaseIfAbsent, databaseUrl, dropDatabase } from './database.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/people.ts';
import { seedDemoWorkspace } from './demo/seed.ts';
import { createFaultMiddleware, type FaultSwitch } from './faults.ts';
import { startMailbox } from './mailbox.ts';

const { values: options } = parseArgs({
  options: { reset: { type: 'boolean' }, 'skip-demo': { type: 'boolean' } },
});

if (options.reset) {
  await dropDatabase(databaseUrl);
}
await createDatabaseIfAbsent(databaseUrl);
await migrateDatabase(databaseUrl);

const faultSwitch: FaultSwitch = { fault: 'none' };
const mailbox = await startMailbox(() => faultSwitch.fault !== 'smtpDown');
const configuration = parseConfiguration({
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
  MAIL_FROM: 'mail@millrace.example',
  FILE_STORAGE_DIRECTORY: fileURLToPath(new URL('../.data/files', import.meta.url)),
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: databaseUrl,
  SMTP_URL: mailbox.smtpUrl,
});
const dependencies = createDependencies(configuration, systemClock);

if (!options['skip-demo']) {
  await seedDemoWorkspace(dependencies);
}

const app = express();
// The browser preview is served from another port of this host.
app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 3600 }));
app.use('/dev', createControlRouter(faultSwitch, mailbox));
app.use(createFaultMiddleware(faultSwitch));
app.use(createApp(dependencies));
const stopServer = await startServer(dependencies, app);

console.log(`API:          ${configuration.PUBLIC_URL}`);
console.log(`Control page: ${configuration.PUBLIC_URL}/dev (faults and received mail)`);
if (!options['skip-demo']) {
  console.log(`Test logins, all with the password "${TEST_PASSWORD}":`);
  TEST_LOGINS.forEach(({ role, email }) => console.log(`  ${role.padEnd(8)} ${email}`));
}

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await stopServer();
mailbox.close();
