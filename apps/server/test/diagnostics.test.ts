import { describe, expect, it } from 'vitest';

import { setUpEnvironment, setUpInstance, setUpServer, waitUntil } from './support/harness';
import {
  errorEvent,
  postDiagnostics,
  readResponse,
  sessionEvent,
  unlockEvent,
} from './support/requests';

describe('POST /diagnostics', () => {
  it('responds with 204 once every field of the batch is stored', async () => {
    const server = await setUpServer();

    const response = await postDiagnostics(server, [unlockEvent, errorEvent, sessionEvent]);

    expect(response.status).toBe(204);
    expect(await server.database.queryRows('TABLE diagnostic_events ORDER BY type')).toMatchObject([
      {
        type: 'dakutenUnlocked',
        app_version: '1.2.0',
        os_name: 'ios',
        occurred_at: new Date(unlockEvent.occurredAt),
        script: 'katakana',
      },
      {
        type: 'error',
        error_name: errorEvent.name,
        error_message: errorEvent.message,
        error_stack: errorEvent.stack,
      },
      { type: 'sessionEnded', mode: 'chat', script: 'hiragana', answered: 40, correct: 34 },
    ]);
  });

  it('stores the extreme values that the contract accepts', async () => {
    const server = await setUpServer();

    await postDiagnostics(server, [
      { ...sessionEvent, answered: 2 ** 31 - 1 },
      { ...unlockEvent, occurredAt: '0001-01-01T00:00:00.000Z' },
      { ...unlockEvent, occurredAt: '9999-12-31T23:00:00.000Z' },
    ]);

    expect(await server.database.countRows('diagnostic_events')).toBe(3);
  });

  it('refuses a whole batch for one invalid event, and names its field', async () => {
    const server = await setUpServer();

    const response = await postDiagnostics(server, [unlockEvent, { ...errorEvent, stack: '\0' }]);

    expect(await readResponse(response)).toEqual({
      status: 400,
      body: { message: 'events/1/stack must not contain NUL or a lone surrogate' },
    });
    expect(await server.database.countRows('diagnostic_events')).toBe(0);
  });
});

describe('retention', () => {
  it('deletes the events received more than 90 days ago, whatever their occurredAt', async () => {
    const { database, environment } = await setUpEnvironment();
    await database.queryRows(
      `INSERT INTO diagnostic_events (type, os_name, app_version, occurred_at, received_at) VALUES
         ('error', 'ios', 'retained', '2001-01-01', now() - interval '89 days 23 hours'),
         ('error', 'ios', 'expired', '2999-01-01', now() - interval '90 days 1 hour')`,
    );

    await setUpInstance(environment);

    await waitUntil(async () =>
      expect(await database.queryRows('SELECT app_version FROM diagnostic_events')).toEqual([
        { app_version: 'retained' },
      ]),
    );
  });
});
