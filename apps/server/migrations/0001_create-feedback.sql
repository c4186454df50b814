-- Up Migration

-- Each row is also its own outbox entry: it awaits delivery while mailed_at is null.
CREATE TABLE feedback (
  client_id uuid PRIMARY KEY,
  text text NOT NULL,
  app_version text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  mail_attempt_count integer NOT NULL DEFAULT 0,
  next_mail_attempt_at timestamptz NOT NULL DEFAULT now(),
  mailed_at timestamptz
);

CREATE INDEX feedback_unmailed_index ON feedback (next_mail_attempt_at) WHERE mailed_at IS NULL;
