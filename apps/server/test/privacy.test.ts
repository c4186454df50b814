import { describe, expect, it } from 'vitest';

import { setUpServer, waitUntil } from './support/harness';
import { postDiagnostics, postFeedback, unlockEvent } from './support/requests';

const CLIENT_ADDRESS = '192.0.2.77';
const PRIVATE_TEXT = 'private-text';

/** Returns the whole log once it contains `expectedEntry`. */
async function waitForLog(server, expectedEntry) {
  await waitUntil(() => expect(server.logLines.join('')).toContain(expectedEntry));
  return server.logLines.join('');
}

describe('the log', () => {
  it('omits the client address', async () => {
    const server = await setUpServer({ TRUST_PROXY: '127.0.0.1' });

    await postFeedback(server, {}, { 'x-forwarded-for': CLIENT_ADDRESS });

    expect(await waitForLog(server, 'request completed')).not.toContain(CLIENT_ADDRESS);
  });

  it.each([
    ['accepted', PRIVATE_TEXT],
    ['invalid', `${PRIVATE_TEXT}\0`],
  ])('omits %s feedback text', async (_title, text) => {
    const server = await setUpServer();

    await postFeedback(server, { text });

    expect(await waitForLog(server, 'request completed')).not.toContain(PRIVATE_TEXT);
  });

  it('omits the URL of an unknown route', async () => {
    const server = await setUpServer();

    await fetch(`${server.url}/feedback?text=${PRIVATE_TEXT}`);

    expect(await waitForLog(server, 'request completed')).not.toContain(PRIVATE_TEXT);
  });

  it('omits the row that a constraint error carries', async () => {
    const server = await setUpServer();
    await server.database.queryRows('ALTER TABLE feedback ADD CHECK (false)');

    await postFeedback(server, { text: PRIVATE_TEXT });

    expect(await waitForLog(server, 'Request failed')).not.toContain(PRIVATE_TEXT);
  });

  it('omits an SMTP refusal that quotes the text', async () => {
    const server = await setUpServer();
    server.mailbox.beforeAccept = message => Promise.reject(new Error(`Spam: ${message.text}`));

    await postFeedback(server, { text: PRIVATE_TEXT });

    expect(await waitForLog(server, 'refused with SMTP code 450')).not.toContain(PRIVATE_TEXT);
  });
});

describe('the database', () => {
  it('omits the client address', async () => {
    const server = await setUpServer({ TRUST_PROXY: '127.0.0.1' });

    await postFeedback(server, {}, { 'x-forwarded-for': CLIENT_ADDRESS });

    const [row] = await server.database.queryRows('TABLE feedback');
    expect(Object.values(row).join()).not.toContain(CLIENT_ADDRESS);
  });

  it("rounds a diagnostic event's arrival time down to the hour", async () => {
    const server = await setUpServer();

    await postDiagnostics(server, [unlockEvent]);

    const [row] = await server.database.queryRows('TABLE diagnostic_events');
    expect(row.received_at.toISOString()).toMatch(/:00:00\.000Z$/);
  });
});
