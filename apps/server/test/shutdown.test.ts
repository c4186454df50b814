import { describe, expect, it } from 'vitest';

import { setUpEnvironment, setUpServer, setUpServerProcess, waitUntil } from './support/harness';
import { createFeedback, postFeedback, startPost } from './support/requests';

async function waitUntilClosing(server) {
  const isHealthy = () =>
    fetch(`${server.url}/health`).then(
      response => response.ok,
      () => false,
    );
  await waitUntil(async () => expect(await isHealthy()).toBe(false));
}

/** Sends a request's headers before the shutdown starts, and its body afterwards. */
async function postFeedbackAcrossShutdown(server) {
  const body = Buffer.from(JSON.stringify(createFeedback()));
  const { request, response } = startPost(server, '/feedback', body.length);
  await waitUntil(() => expect(server.logLines.join('')).toContain('incoming request'));

  const shutdown = server.stop();
  await waitUntilClosing(server);
  request.end(body);
  await shutdown;
  return response;
}

describe('shutdown', () => {
  it('exits with code 0 on SIGTERM', async () => {
    const { environment } = await setUpEnvironment();
    const server = await setUpServerProcess('src/main.ts', environment);
    await postFeedback(server);

    expect(await server.stop()).toEqual({ exitCode: 0, stderr: '' });
  });

  it('completes a request in flight', async () => {
    const response = await postFeedbackAcrossShutdown(await setUpServer());

    expect(response.statusCode).toBe(204);
  });

  it('closes the keep-alive connection of a request in flight', async () => {
    const response = await postFeedbackAcrossShutdown(await setUpServer());

    expect(response.headers.connection).toBe('close');
  });

  it('completes and records a mail in flight', async () => {
    const server = await setUpServer();
    const shutdown = new Promise(resolve => {
      server.mailbox.beforeAccept = async () => {
        resolve(server.stop());
        await waitUntilClosing(server);
      };
    });

    await postFeedback(server);
    await shutdown;

    expect(await server.database.queryRows('SELECT mailed_at FROM feedback')).toEqual([
      { mailed_at: expect.any(Date) },
    ]);
  });
});
