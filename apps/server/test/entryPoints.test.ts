import { describe, expect, it } from 'vitest';

import {
  setUpDatabase,
  setUpEnvironment,
  setUpInstance,
  setUpServer,
  setUpServerProcess,
  waitUntil,
} from './support/harness';
import { postFeedback } from './support/requests';
import { spawnEntryPoint } from './support/serverProcess';

function runEntryPoint(entryPoint, environment) {
  return spawnEntryPoint(entryPoint, environment).exitResult;
}

function replaceUrlParts(url, parts) {
  return Object.assign(new URL(url), parts).href;
}

describe('src/main.ts', () => {
  it('exits with one line that names every missing setting', async () => {
    expect(await runEntryPoint('src/main.ts', {})).toEqual({
      exitCode: 1,
      stderr:
        'Invalid settings: DATABASE_URL is required; MAIL_FROM is required; ' +
        'MAIL_TO is required; SMTP_URL is required\n',
    });
  });
});

describe('startServer', () => {
  it('refuses a database with pending migrations', async () => {
    const database = await setUpDatabase({ isMigrated: false });

    await expect(setUpServer({ DATABASE_URL: database.url })).rejects.toThrow(
      'DATABASE_URL has pending migrations',
    );
  });

  it('accepts a database that a newer version has migrated', async () => {
    const { database, environment } = await setUpEnvironment();
    await database.queryRows(
      "INSERT INTO pgmigrations (name, run_on) VALUES ('9999_newer', now())",
    );

    const response = await postFeedback(await setUpInstance(environment));

    expect(response.status).toBe(204);
  });

  it('names PORT when it is in use', async () => {
    const server = await setUpServer();
    const { port } = new URL(server.url);

    await expect(setUpInstance({ ...server.environment, PORT: port })).rejects.toThrow(
      `Cannot listen on HOST 127.0.0.1 and PORT ${port}`,
    );
  });
});

describe('src/migrate.ts', () => {
  it('migrates with only DATABASE_URL set, also when two runs overlap', async () => {
    const database = await setUpDatabase({ isMigrated: false });
    const runMigrate = () => runEntryPoint('src/migrate.ts', { DATABASE_URL: database.url });

    const results = await Promise.all([runMigrate(), runMigrate()]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(await database.countRows('feedback')).toBe(0);
  });
});

describe('dev/main.ts', () => {
  it('creates and migrates its database', async () => {
    const database = await setUpDatabase({ isMigrated: false });
    await database.drop();

    await setUpServerProcess('dev/main.ts', { DATABASE_URL: database.url, PORT: '0' });

    expect(await database.countRows('feedback')).toBe(0);
  });

  it('prints mail', async () => {
    const database = await setUpDatabase();
    const server = await setUpServerProcess('dev/main.ts', {
      DATABASE_URL: database.url,
      PORT: '0',
    });
    let output = '';
    server.stdout.on('data', chunk => (output += chunk));

    await postFeedback(server, { text: 'Printed text' });

    await waitUntil(() => expect(output).toContain('Printed text'));
  });

  it('exits with one line when PostgreSQL is unreachable', async () => {
    const { database, mailbox } = await setUpEnvironment();
    await mailbox.stop();
    const closedHost = new URL(mailbox.url).host;
    const DATABASE_URL = replaceUrlParts(database.url, { host: closedHost });

    expect(await runEntryPoint('dev/main.ts', { DATABASE_URL })).toEqual({
      exitCode: 1,
      stderr: 'PostgreSQL is unreachable at DATABASE_URL: ECONNREFUSED\n',
    });
  });

  it('exits with one line when PostgreSQL refuses the login', async () => {
    const database = await setUpDatabase();
    const DATABASE_URL = replaceUrlParts(database.url, { username: 'pochikana_test_unknown' });

    expect(await runEntryPoint('dev/main.ts', { DATABASE_URL })).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^PostgreSQL refused the login in DATABASE_URL: .+\n$/),
    });
  });
});
