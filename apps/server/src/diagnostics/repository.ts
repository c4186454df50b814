import type { DiagnosticEvent } from '@pochikana/contract';

import type { Database } from '../database';

/** One statement, so a batch is stored whole or not at all. */
export async function insertEvents(database: Database, events: DiagnosticEvent[]): Promise<void> {
  await database.query(
    `INSERT INTO diagnostic_events (
       type, app_version, os_name, occurred_at,
       script, mode, answered, correct,
       error_name, error_message, error_stack
     )
     SELECT * FROM jsonb_to_recordset($1) AS event (
       type text, "appVersion" text, "osName" text, "occurredAt" timestamptz,
       script text, mode text, answered integer, correct integer,
       name text, message text, stack text
     )`,
    [JSON.stringify(events)],
  );
}

/** Ages count from `received_at`, because a phone's clock can be wrong. */
export async function deleteEventsOlderThan(database: Database, ageDays: number): Promise<void> {
  await database.query(
    'DELETE FROM diagnostic_events WHERE received_at < now() - make_interval(days => $1)',
    [ageDays],
  );
}
