import type { FastifyInstance } from 'fastify';

import { type AppOptions, buildApp } from './app';
import { createDatabasePool } from './database';
import { assertMigrated } from './migrations';

/** Checks the database and listens. A failure names the setting to correct. */
export async function startServer(options: Omit<AppOptions, 'database'>): Promise<FastifyInstance> {
  const { DATABASE_URL, HOST, PORT } = options.config;
  await assertMigrated(DATABASE_URL);

  const app = await buildApp({ ...options, database: createDatabasePool(DATABASE_URL) });
  await app.listen({ host: HOST, port: PORT }).catch(async (error: unknown) => {
    await app.close();
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${(error as Error).message}`);
  });
  return app;
}
