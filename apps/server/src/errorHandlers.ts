import type { ErrorResponse } from '@pochikana/contract';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';

const MAX_REPORTED_ISSUES = 5;

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply.code(statusCode).send({ message } satisfies ErrorResponse);
}

/** Puts each field's path before its message, as in "events/0/mode must be one of: quiz, chat". */
export function formatValidationError(issues: FastifySchemaValidationError[]): Error {
  const causes = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => [issue.instancePath.slice(1) || 'body', issue.message].join(' '));
  return new Error(causes.join('; '));
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return sendError(reply, 413, `body must have at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (statusCode === 415) {
    return sendError(reply, 415, 'Content-Type must be application/json');
  }
  if (statusCode < 500) {
    return sendError(reply, statusCode, error.message);
  }
  // PostgreSQL's message stays in the log.
  request.log.error({ err: error }, 'Request failed');
  return sendError(reply, 500, 'The server could not store the request, retry later');
}

export function handleNotFound(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  // Fastify's own handler would log the URL.
  return sendError(reply, 404, `Unknown route ${request.method} ${request.url}`);
}
