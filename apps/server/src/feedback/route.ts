import { feedbackRequestSchema } from '@pochikana/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Database } from '../database';
import { insertFeedback } from './repository';

// Admits the longest text at 12 bytes a code point, the size of an escaped surrogate pair.
const BODY_LIMIT_BYTES = 16 * 1024;

export function registerFeedbackRoute(
  app: FastifyInstance,
  database: Database,
  rateLimit: number,
): void {
  app.withTypeProvider<ZodTypeProvider>().post(
    '/feedback',
    {
      bodyLimit: BODY_LIMIT_BYTES,
      config: { rateLimit: { max: rateLimit } },
      schema: { body: feedbackRequestSchema },
    },
    async (request, reply) => {
      await insertFeedback(database, request.body);
      return reply.code(204).send();
    },
  );
}
