import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { withConnection } from './database';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

/** Applies the pending migrations and returns their names. `dryRun` only returns the names. */
export async function runMigrations(
  databaseUrl: string,
  { dryRun = false } = {},
): Promise<string[]> {
  const migrations = await withConnection(databaseUrl, dbClient =>
    runner({
      dbClient,
      dryRun,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    }),
  );
  return migrations.map(migration => migration.name);
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const pendingNames = await runMigrations(databaseUrl, { dryRun: true });
  if (pendingNames.length > 0) {
    throw new Error(
      'The database at DATABASE_URL has pending migrations: run "npm run migrate -w apps/server"',
    );
  }
}
