import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { withConnection } from '../src/database';
import {
  setUpEnvironment,
  setUpInstance,
  setUpMailbox,
  setUpServer,
  waitUntil,
} from './support/harness';
import { postFeedback } from './support/requests';

async function waitUntilAllMailed(database) {
  await waitUntil(async () =>
    expect(
      await database.queryRows('SELECT client_id FROM feedback WHERE mailed_at IS NULL'),
    ).toEqual([]),
  );
}

function getMailTexts(mailbox) {
  return mailbox.messages.map(message => message.text.trimEnd());
}

function insertUnmailedRow(database, text, dueInterval) {
  return database.queryRows(
    `INSERT INTO feedback (client_id, text, app_version, next_mail_attempt_at)
     VALUES ($1, $2, '1.2.0', now() + $3)`,
    [randomUUID(), text, dueInterval],
  );
}

describe('the mail', () => {
  it('goes from MAIL_FROM to MAIL_TO, with the text and the app version', async () => {
    const server = await setUpServer({ MAIL_FROM: 'a@from.test', MAIL_TO: 'b@to.test' });
    const clientId = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a5f';

    await postFeedback(server, { clientId, text: 'ありがとう 😀', appVersion: '2.0' });
    await waitUntilAllMailed(server.database);

    expect(server.mailbox.messages).toMatchObject([
      {
        from: { text: 'a@from.test' },
        to: { text: 'b@to.test' },
        subject: 'Pochikana feedback 3f2b8c1e (version 2.0)',
        messageId: `<feedback.${clientId}@from.test>`,
        text: expect.stringContaining('ありがとう 😀'),
      },
    ]);
  });

  it('keeps text that resembles headers, SMTP and HTML in a plain-text body', async () => {
    const server = await setUpServer();
    const text = 'Cc: marker@pochikana.test\n\n.\nQUIT\n<b>marker</b>';

    await postFeedback(server, { text });
    await waitUntilAllMailed(server.database);

    const [message] = server.mailbox.messages;
    expect(getMailTexts(server.mailbox)).toEqual([text]);
    expect(message.headers.get('content-type').value).toBe('text/plain');
    expect(JSON.stringify(message.headerLines)).not.toContain('marker');
  });
});

describe('deduplication', () => {
  it('gives one row and one mail for 20 concurrent posts to two instances', async () => {
    const server = await setUpServer();
    const instances = [server, await setUpInstance(server.environment)];
    const clientId = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => postFeedback(instances[index % 2], { clientId })),
    );
    await waitUntilAllMailed(server.database);
    await Promise.all(instances.map(instance => instance.stop()));

    expect(responses.map(response => response.status)).toEqual(Array(20).fill(204));
    expect(await server.database.countRows('feedback')).toBe(1);
    expect(server.mailbox.messages).toHaveLength(1);
  });

  it('mails each row of a backlog once when two instances share it', async () => {
    const { database, mailbox, environment } = await setUpEnvironment();
    const texts = Array.from('abcdefghij');
    for (const text of texts) {
      await insertUnmailedRow(database, text, '-1 minute');
    }

    const instances = await Promise.all([setUpInstance(environment), setUpInstance(environment)]);
    await waitUntilAllMailed(database);
    await Promise.all(instances.map(instance => instance.stop()));

    expect(getMailTexts(mailbox).sort()).toEqual(texts);
  });

  it('sends no second mail when the app retries after a lost response', async () => {
    const server = await setUpServer();
    const clientId = randomUUID();
    await postFeedback(server, { clientId });
    await waitUntilAllMailed(server.database);

    await postFeedback(server, { clientId });
    await waitUntilAllMailed(server.database);

    expect(server.mailbox.messages).toHaveLength(1);
  });
});

describe('claiming', () => {
  it('leaves a row that is not yet due', async () => {
    const server = await setUpServer();
    await insertUnmailedRow(server.database, 'Not due', '1 hour');

    await postFeedback(server, { text: 'First' });
    await waitUntil(() => expect(getMailTexts(server.mailbox)).toContain('First'));
    await postFeedback(server, { text: 'Second' });

    await waitUntil(() => expect(getMailTexts(server.mailbox)).toEqual(['First', 'Second']));
  });

  it('leaves a row that another instance is still sending', async () => {
    const server = await setUpServer();
    const pendingAcceptors = [];
    server.mailbox.beforeAccept = () => new Promise(accept => pendingAcceptors.push(accept));
    onTestFinished(() => pendingAcceptors.forEach(accept => accept()));
    await postFeedback(server, { text: 'In flight' });
    await waitUntil(() => expect(pendingAcceptors).toHaveLength(1));

    const secondMailbox = await setUpMailbox();
    await postFeedback(server, { text: 'Unclaimed' });
    await setUpInstance({ ...server.environment, SMTP_URL: secondMailbox.url });

    await waitUntil(() => expect(getMailTexts(secondMailbox)).toEqual(['Unclaimed']));
  });

  it('skips a row that another instance has locked', async () => {
    const { database, mailbox, environment } = await setUpEnvironment();
    await insertUnmailedRow(database, 'Locked', '-2 minutes');
    await insertUnmailedRow(database, 'Unlocked', '-1 minute');

    await withConnection(database.url, async client => {
      await client.query("BEGIN; SELECT FROM feedback WHERE text = 'Locked' FOR UPDATE");
      await setUpInstance(environment);

      await waitUntil(() => expect(getMailTexts(mailbox)).toEqual(['Unlocked']));
    });
  });
});

describe('SMTP failures', () => {
  it('accepts feedback during an outage', async () => {
    const server = await setUpServer();
    await server.mailbox.stop();

    const response = await postFeedback(server);

    expect(response.status).toBe(204);
  });

  it('delivers after an outage and a server restart', async () => {
    const server = await setUpServer();
    await server.mailbox.stop();
    await postFeedback(server, { text: 'Delayed' });
    await waitUntil(() => expect(server.logLines.join('')).toContain('Mail delivery failed'));
    await server.stop();

    const mailbox = await setUpMailbox();
    await setUpInstance({ ...server.environment, SMTP_URL: mailbox.url });

    await waitUntil(() => expect(getMailTexts(mailbox)).toEqual(['Delayed']));
  });

  it('delivers later messages while one is refused', async () => {
    const server = await setUpServer();
    server.mailbox.beforeAccept = message => {
      if (message.text.includes('Refused')) {
        throw new Error('Content refused');
      }
    };

    await postFeedback(server, { text: 'Refused' });
    await postFeedback(server, { text: 'Accepted' });

    await waitUntil(() => expect(getMailTexts(server.mailbox)).toEqual(['Accepted']));
  });

  it('retries a refused message with the same Message-ID', async () => {
    const server = await setUpServer();
    const beforeAccept = vi.fn().mockRejectedValueOnce(new Error('Try again later'));
    server.mailbox.beforeAccept = beforeAccept;

    await postFeedback(server);
    await waitUntilAllMailed(server.database);

    const [[refusedMessage], [acceptedMessage]] = beforeAccept.mock.calls;
    expect(acceptedMessage.messageId).toBe(refusedMessage.messageId);
  });

  it('postpones a refused message by the backoff for its attempt count', async () => {
    const { database, mailbox, environment } = await setUpEnvironment();
    mailbox.beforeAccept = () => Promise.reject(new Error('Try again later'));
    await insertUnmailedRow(database, 'Refused', '-1 minute');
    await database.queryRows('UPDATE feedback SET mail_attempt_count = 500');

    await setUpInstance(environment);

    const postponedRowsQuery = `SELECT mail_attempt_count FROM feedback
      WHERE next_mail_attempt_at >= received_at + interval '15 minutes'`;
    await waitUntil(async () =>
      expect(await database.queryRows(postponedRowsQuery)).toEqual([{ mail_attempt_count: 501 }]),
    );
  });
});
