import type { FastifyInstance } from 'fastify';

import type { Database } from '../database';
import { sendError } from '../errorHandlers';

export function registerHealthRoute(app: FastifyInstance, database: Database): void {
  // Successful probes are frequent, and not worth a log line.
  app.get('/health', { logLevel: 'warn' }, async (request, reply) => {
    try {
      await database.query('SELECT 1');
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Health check failed');
      return sendError(reply, 503, 'The database is unavailable');
    }
  });
}
