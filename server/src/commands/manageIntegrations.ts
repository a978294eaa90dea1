import { systemClock } from '../clock.ts';
import { parseConfiguration } from '../configuration.ts';
import { createDependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import { runIntegrationCommand } from '../features/integrations/command.ts';

const dependencies = createDependencies(parseConfiguration(process.env), systemClock);
try {
  const output = await runIntegrationCommand(dependencies, process.argv.slice(2));
  console.log(JSON.stringify(output, null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  if (error instanceof ApiError) {
    error.fieldErrors.forEach(({ field, message }) => console.error(`  ${field}: ${message}`));
  }
  process.exitCode = 1;
} finally {
  await dependencies.pool.end();
}
