import type { FastifyInstance } from 'fastify';

import { type AppOptions, buildApp } from './app';
import { createDatabasePool } from './database';
import { assertMigrated } from './migrations';

/** Connects to the database and listens. Closing the returned app also closes the pool. */
export async function startServer(options: Omit<AppOptions, 'database'>): Promise<FastifyInstance> {
  const { DATABASE_URL, HOST, PORT } = options.config;
  await assertMigrated(DATABASE_URL);

  const database = createDatabasePool(DATABASE_URL);
  const app = await buildApp({ ...options, database });
  app.addHook('onClose', () => database.end());

  await app.listen({ host: HOST, port: PORT }).catch(async (error: unknown) => {
    await app.close();
    throw new Error(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${(error as Error).message}`);
  });
  return app;
}
