import { runMaintenanceQuery } from '../dev/database';
import { exitWithError } from '../src/exitWithError';

/** Fails the run with one line, instead of failing every test, when PostgreSQL is unusable. */
export default async function checkPostgres() {
  await runMaintenanceQuery('SELECT 1').catch(exitWithError);
}
