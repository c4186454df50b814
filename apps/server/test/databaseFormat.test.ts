import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { runMigrations } from '../src/migrations';
import { setUpDatabase, setUpInstance, setUpMailbox, waitUntil } from './support/harness';
import { createEnvironment } from './support/testServer';

const SCHEMA_QUERY = `
  SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  ORDER BY definition`;

async function setUpMigratedFixture() {
  const database = await setUpDatabase({ isMigrated: false });
  const dump = await readFile(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8');
  await database.queryRows(dump);
  await runMigrations(database.url);
  return database;
}

describe('a version 1 database, after the migrations', () => {
  it('has the schema of a new database', async () => {
    const database = await setUpMigratedFixture();
    const newDatabase = await setUpDatabase();

    expect(await database.queryRows(SCHEMA_QUERY)).toEqual(
      await newDatabase.queryRows(SCHEMA_QUERY),
    );
  });

  it('keeps all feedback', async () => {
    const database = await setUpMigratedFixture();

    expect(await database.queryRows('TABLE feedback ORDER BY received_at')).toEqual([
      {
        client_id: '0b6f1c52-7a3e-4d19-8c44-2f9e5a7d1b30',
        text: "ありがとう 😀\nIt's fun.",
        app_version: '1.0.0',
        received_at: new Date('2025-01-09T09:15:00Z'),
        mail_attempt_count: 1,
        next_mail_attempt_at: new Date('2025-01-09T09:20:01Z'),
        mailed_at: new Date('2025-01-09T09:15:02Z'),
      },
      {
        client_id: 'c4d8e2a6-1f5b-4e73-9a20-6b3c7d9f0e18',
        text: 'Please add ゃ, ゅ and ょ.',
        app_version: '1.0.0',
        received_at: new Date('2025-01-09T10:30:00Z'),
        mail_attempt_count: 3,
        next_mail_attempt_at: new Date('2025-01-09T10:30:36Z'),
        mailed_at: null,
      },
    ]);
  });

  it('keeps all diagnostic events', async () => {
    const database = await setUpMigratedFixture();
    const commonColumns = {
      app_version: '1.0.0',
      occurred_at: new Date('2025-01-09T09:00:00Z'),
      received_at: new Date('2025-01-09T11:00:00Z'),
    };

    expect(await database.queryRows('TABLE diagnostic_events ORDER BY type')).toMatchObject([
      { ...commonColumns, type: 'dakutenUnlocked', os_name: 'ios', script: 'katakana' },
      {
        ...commonColumns,
        type: 'error',
        os_name: 'android',
        error_name: 'Error',
        error_message: 'Unknown characterId "x"',
        error_stack: 'at getCharacter (index.bundle:1:42)',
      },
      {
        ...commonColumns,
        type: 'sessionEnded',
        os_name: 'ios',
        script: 'hiragana',
        mode: 'quiz',
        answered: 40,
        correct: 34,
      },
    ]);
  });

  it('has only its unmailed feedback delivered', async () => {
    const database = await setUpMigratedFixture();
    const mailbox = await setUpMailbox();

    const instance = await setUpInstance(createEnvironment(database, mailbox));
    await waitUntil(() => expect(mailbox.messages).not.toHaveLength(0));
    await instance.stop();

    expect(mailbox.messages).toMatchObject([{ text: expect.stringContaining('Please add ゃ') }]);
  });
});
