-- Up Migration

-- There is no id and no time finer than an hour, because either would link a batch's events.
CREATE TABLE diagnostic_events (
  type text NOT NULL,
  app_version text NOT NULL,
  os_name text NOT NULL,
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT date_trunc('hour', now(), 'UTC'),
  -- sessionEnded and dakutenUnlocked
  script text,
  -- sessionEnded
  mode text,
  answered integer,
  correct integer,
  -- error
  error_name text,
  error_message text,
  error_stack text
);

CREATE INDEX diagnostic_events_received_at_index ON diagnostic_events (received_at);
