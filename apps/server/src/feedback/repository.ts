import type { FeedbackRequest } from '@pochikana/contract';

import type { Database } from '../database';

// Far longer than the SMTP timeouts, so a claim expires only when its result was never recorded.
const CLAIM_DURATION_SECONDS = 5 * 60;

export interface ClaimedFeedback extends FeedbackRequest {
  receivedAt: Date;
  /** Includes the attempt that this claim starts. */
  mailAttemptCount: number;
}

/** Keeps the first row of a repeated `clientId`. */
export async function insertFeedback(database: Database, feedback: FeedbackRequest): Promise<void> {
  await database.query(
    `INSERT INTO feedback (client_id, text, app_version) VALUES ($1, $2, $3)
     ON CONFLICT (client_id) DO NOTHING`,
    [feedback.clientId, feedback.text, feedback.appVersion],
  );
}

/**
 * Claims the unmailed row that has been due longest. Postponing its next attempt hides it from
 * other instances, so no transaction stays open while the mail is sent.
 */
export async function claimDueFeedback(database: Database): Promise<ClaimedFeedback | undefined> {
  const { rows } = await database.query<ClaimedFeedback>(
    `UPDATE feedback
     SET mail_attempt_count = mail_attempt_count + 1,
         next_mail_attempt_at = now() + make_interval(secs => $1)
     WHERE client_id = (
       SELECT client_id FROM feedback
       WHERE mailed_at IS NULL AND next_mail_attempt_at <= now()
       ORDER BY next_mail_attempt_at
       LIMIT 1
       FOR UPDATE SKIP LOCKED
     )
     RETURNING client_id AS "clientId", text, app_version AS "appVersion",
               received_at AS "receivedAt", mail_attempt_count AS "mailAttemptCount"`,
    [CLAIM_DURATION_SECONDS],
  );
  return rows[0];
}

export async function markFeedbackMailed(database: Database, clientId: string): Promise<void> {
  await database.query('UPDATE feedback SET mailed_at = now() WHERE client_id = $1', [clientId]);
}

export async function scheduleMailRetry(
  database: Database,
  clientId: string,
  delaySeconds: number,
): Promise<void> {
  await database.query(
    `UPDATE feedback SET next_mail_attempt_at = now() + make_interval(secs => $2)
     WHERE client_id = $1`,
    [clientId, delaySeconds],
  );
}
