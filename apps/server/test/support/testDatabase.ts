import { randomBytes } from 'node:crypto';

import { createDatabaseIfMissing, getDatabaseUrl, runMaintenanceQuery } from '../../dev/database';
import { withConnection } from '../../src/database';
import { runMigrations } from '../../src/migrations';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a `pochikana_test_<random>` database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = `pochikana_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(name);

  async function queryRows(sql: string, values?: unknown[]) {
    const { rows } = await withConnection(url, client =>
      client.query<Record<string, unknown>>(sql, values),
    );
    return rows;
  }

  async function countRows(tableName: string) {
    const [row] = await queryRows(`SELECT count(*) FROM ${tableName}`);
    return Number(row?.count);
  }

  async function drop() {
    await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
  }

  if (isMigrated) {
    await runMigrations(url).catch(async (error: unknown) => {
      await drop();
      throw error;
    });
  }
  return { name, url, queryRows, countRows, drop };
}
