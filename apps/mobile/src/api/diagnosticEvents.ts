import {
  type DiagnosticEvent,
  ERROR_MESSAGE_MAX_CODE_POINTS,
  ERROR_NAME_MAX_CODE_POINTS,
  ERROR_STACK_MAX_CODE_POINTS,
  toStorableText,
} from '@pochikana/contract';

import type { EndedSession } from '../domain/session';

const HOUR_MS = 60 * 60 * 1000;
const TOKEN_PATTERN = /[^\s()'"]+/g;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

type AppInfo = Pick<DiagnosticEvent, 'appVersion' | 'osName'>;

function getCommonFields({ appVersion, osName }: AppInfo, time: number) {
  const occurredAt = new Date(Math.floor(time / HOUR_MS) * HOUR_MS).toISOString();
  return { appVersion, osName, occurredAt };
}

/** iOS paths hold a per-install UUID, which can also be a path's last segment. */
function redactText(text: string, maxCodePoints: number): string {
  const redactedText = text
    .replace(TOKEN_PATTERN, token => token.slice(token.lastIndexOf('/') + 1))
    .replace(UUID_PATTERN, '<uuid>');
  return toStorableText(redactedText, maxCodePoints);
}

export function createErrorEvent(thrown: unknown, appInfo: AppInfo, now: number): DiagnosticEvent {
  // Any other thrown value could hold typed text, so only its type is reported.
  const error: Error =
    thrown instanceof Error ? thrown : { name: 'NonError', message: typeof thrown };
  return {
    type: 'error',
    ...getCommonFields(appInfo, now),
    name: redactText(error.name, ERROR_NAME_MAX_CODE_POINTS),
    message: redactText(error.message, ERROR_MESSAGE_MAX_CODE_POINTS),
    stack: redactText(error.stack ?? '', ERROR_STACK_MAX_CODE_POINTS),
  };
}

export function createSessionEvents(session: EndedSession, appInfo: AppInfo): DiagnosticEvent[] {
  const { mode, script, answered, correct } = session;
  const commonFields = getCommonFields(appInfo, session.endedAt);
  const events: DiagnosticEvent[] = [
    { type: 'sessionEnded', ...commonFields, mode, script, answered, correct },
  ];
  // Reported with the session's end, to keep diagnostics off the answer path.
  if (session.hasUnlockedDakuten) {
    events.push({ type: 'dakutenUnlocked', ...commonFields, script });
  }
  return events;
}
