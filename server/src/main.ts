import { once } from 'node:events';
import { createApp } from './app.ts';
import { systemClock } from './clock.ts';
import { parseConfiguration } from './configuration.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createDependencies } from './dependencies.ts';
import { startServer } from './server.ts';

const configuration = parseConfiguration(process.env);
await migrateDatabase(configuration.DATABASE_URL);

const dependencies = createDependencies(configuration, systemClock);
const stopServer = await startServer(dependencies, createApp(dependencies));

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
dependencies.logger.info('Server is shutting down.');
await stopServer();
