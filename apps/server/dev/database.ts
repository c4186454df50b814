import pg from 'pg';

import { databaseConfigSchema, parseConfig } from '../src/config';
import { withConnection } from '../src/database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/pochikana';

export function getDevelopmentDatabaseUrl(): string {
  const environment = { DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL };
  return parseConfig(databaseConfigSchema, environment).DATABASE_URL;
}

/** The URL of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the maintenance database, from which other databases are created and dropped. */
export async function runMaintenanceQuery(
  sql: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  return withConnection(getDatabaseUrl('postgres'), client => client.query(sql, values));
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
