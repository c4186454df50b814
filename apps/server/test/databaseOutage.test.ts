import { describe, expect, it } from 'vitest';

import { runMaintenanceQuery } from '../dev/database';
import { setUpEnvironment, setUpServer, setUpServerProcess, waitUntil } from './support/harness';
import { postFeedback, readResponse } from './support/requests';

async function startOutage(database) {
  await runMaintenanceQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  const terminationQuery =
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1';
  await waitUntil(async () =>
    expect(await runMaintenanceQuery(terminationQuery, [database.name])).toMatchObject({
      rowCount: 0,
    }),
  );
}

async function endOutage(database) {
  await runMaintenanceQuery(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
}

async function getHealth(server) {
  return readResponse(await fetch(`${server.url}/health`));
}

describe('GET /health', () => {
  it('responds with 200 while the database is available', async () => {
    const server = await setUpServer();

    expect(await getHealth(server)).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('responds with 503 during a database outage', async () => {
    const server = await setUpServer();

    await startOutage(server.database);

    expect(await getHealth(server)).toEqual({
      status: 503,
      body: { message: 'The database is unavailable' },
    });
  });
});

describe('a database outage', () => {
  it('fails feedback with a status that the app retries', async () => {
    const server = await setUpServer();
    await startOutage(server.database);

    const response = await postFeedback(server);

    expect(response.status).toBe(500);
  });

  it('does not end the server process, which then accepts and mails feedback', async () => {
    const { database, mailbox, environment } = await setUpEnvironment();
    const server = await setUpServerProcess('src/main.ts', environment);
    await getHealth(server);

    await startOutage(database);
    await endOutage(database);
    await postFeedback(server);

    await waitUntil(() => expect(mailbox.messages).toHaveLength(1));
  });

  it('does not stop the mail worker', async () => {
    const server = await setUpServer();
    await startOutage(server.database);
    await waitUntil(() => expect(server.logLines.join('')).toContain('Mail worker failed'));

    await endOutage(server.database);
    await postFeedback(server);

    await waitUntil(() => expect(server.mailbox.messages).toHaveLength(1));
  });
});
