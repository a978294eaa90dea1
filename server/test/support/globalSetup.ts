import { migrateDatabase } from '../../src/database/migrate.ts';
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';

// Migrates one template; each test file works on its own copy.
export default async function createTemplateDatabase({ provide }) {
  const templateName = await createDatabase();
  try {
    await migrateDatabase(getDatabaseUrl(templateName));
  } catch (error) {
    await dropDatabase(templateName);
    throw error;
  }
  provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateName);
}
