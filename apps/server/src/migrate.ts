import { databaseConfigSchema, parseConfig } from './config';
import { exitWithError } from './exitWithError';
import { runMigrations } from './migrations';

try {
  const config = parseConfig(databaseConfigSchema, process.env);
  const appliedNames = await runMigrations(config.DATABASE_URL);
  console.log(`Applied migrations: ${appliedNames.join(', ') || 'none were pending'}`);
} catch (error) {
  exitWithError(error);
}
