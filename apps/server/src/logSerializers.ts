import type { FastifyError, FastifyRequest } from 'fastify';

/**
 * Lists the fields that may be logged. The defaults include the client's address, the query string
 * and every property of an error, and a PostgreSQL error's `detail` can hold a whole row.
 */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
