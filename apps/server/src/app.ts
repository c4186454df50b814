import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { Config } from './config';
import type { Database } from './database';
import { registerRetentionWorker } from './diagnostics/retentionWorker';
import { registerDiagnosticsRoute } from './diagnostics/route';
import { formatValidationError, handleError, handleNotFound } from './errorHandlers';
import { registerMailWorker } from './feedback/mailWorker';
import { registerFeedbackRoute } from './feedback/route';
import { registerHealthRoute } from './health/route';
import { logSerializers } from './logSerializers';
import type { MailTransport } from './mailTransport';
import { disableKeepAliveOnClose } from './shutdown';

const RATE_LIMIT_WINDOW_MS = 10 * 60_000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface AppOptions {
  /** Ends when the app closes. */
  database: Database;
  mailTransport: MailTransport;
  config: Config;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}

export async function buildApp({
  database,
  mailTransport,
  config,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    logger: { serializers: logSerializers, stream: logStream },
    requestTimeout: REQUEST_TIMEOUT_MS,
    schemaErrorFormatter: formatValidationError,
    trustProxy: config.TRUST_PROXY,
  });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  disableKeepAliveOnClose(app);
  await app.register(rateLimit, { global: false, timeWindow: RATE_LIMIT_WINDOW_MS });

  // The pool replaces a lost connection, but without a listener its event ends the process.
  database.on('error', error => app.log.warn({ err: error }, 'Lost an idle database connection'));
  // onClose hooks run in reverse order, so the workers finish before the pool ends.
  app.addHook('onClose', () => database.end());

  registerHealthRoute(app, database);
  registerFeedbackRoute(app, database, config.FEEDBACK_RATE_LIMIT);
  registerMailWorker(app, { database, mailTransport, config });
  registerDiagnosticsRoute(app, database, config.DIAGNOSTICS_RATE_LIMIT);
  registerRetentionWorker(app, database);
  return app;
}
