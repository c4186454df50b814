import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * Closing ends only the connections that are idle at that moment. One with a request in flight
 * would be kept alive afterwards, and hold up the shutdown until its timeout.
 */
export function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Closes `app` and exits on a termination signal or an uncaught error. */
export function closeOnSignal(app: FastifyInstance): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    if (err) {
      app.log.fatal({ err }, 'Shutting down after an uncaught error');
    } else {
      app.log.info({ signal }, 'Shutting down');
    }
    await app.close();
  });
}
