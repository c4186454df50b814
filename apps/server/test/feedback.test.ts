import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpServer } from './support/harness';
import { postFeedback, readResponse } from './support/requests';

describe('POST /feedback', () => {
  it('responds with 204 once the row is committed', async () => {
    const server = await setUpServer();
    const clientId = randomUUID();

    const response = await postFeedback(server, { text: 'Hello', appVersion: '2.0', clientId });

    expect(response.status).toBe(204);
    expect(await server.database.queryRows('TABLE feedback')).toMatchObject([
      { text: 'Hello', app_version: '2.0', client_id: clientId },
    ]);
  });

  it.each([
    ['1,000 emoji', '😀'.repeat(1000)],
    ['SQL syntax', "'); DELETE FROM feedback; -- $1 \\"],
    ['white space and control characters', ' a\r\n\tb\u001B '],
  ])('stores text with %s unchanged', async (_title, text) => {
    const server = await setUpServer();

    await postFeedback(server, { text });

    expect(await server.database.queryRows('SELECT text FROM feedback')).toEqual([{ text }]);
  });

  it.each([
    ['the same', clientId => clientId],
    ['the upper-case', clientId => clientId.toUpperCase()],
  ])(
    'acknowledges a retry with %s clientId and keeps the first row',
    async (_title, convertCase) => {
      const server = await setUpServer();
      const clientId = randomUUID();
      await postFeedback(server, { clientId, text: 'First' });

      const response = await postFeedback(server, {
        clientId: convertCase(clientId),
        text: 'Retry',
      });

      expect(response.status).toBe(204);
      expect(await server.database.queryRows('SELECT text FROM feedback')).toEqual([
        { text: 'First' },
      ]);
    },
  );

  it.each([
    ['only white space', ' \n\u3000', 'text must not be empty'],
    ['1,001 emoji', '😀'.repeat(1001), 'text must have at most 1000 code points'],
    ['NUL', 'a\0b', 'text must not contain NUL or a lone surrogate'],
    ['a lone surrogate', 'a\uD83D', 'text must not contain NUL or a lone surrogate'],
  ])('refuses text with %s', async (_title, text, message) => {
    const server = await setUpServer();

    const response = await postFeedback(server, { text });

    expect(await readResponse(response)).toEqual({ status: 400, body: { message } });
    expect(await server.database.countRows('feedback')).toBe(0);
  });
});
