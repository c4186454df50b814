import { diagnosticsRequestSchema } from '@pochikana/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from '../database';
import { insertEvents } from './repository';

// Admits a full batch of the longest error events with every character escaped.
const BODY_LIMIT_BYTES = 1.5 * 1024 * 1024;

export function registerDiagnosticsRoute(
  app: FastifyInstance,
  database: Database,
  rateLimit: number,
): void {
  app.withTypeProvider<ZodTypeProvider>().post(
    '/diagnostics',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      config: { rateLimit: { max: rateLimit } },
      schema: { body: diagnosticsRequestSchema },
    },
    async (request, reply) => {
      await insertEvents(database, request.body.events);
      return reply.code(204).send();
    },
  );
}
