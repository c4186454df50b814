import type { Mode } from './attempt';
import type { Script } from './characters';
import type { ConfusionPair } from './confusionPairs';
import { getMedianResponseMs, type ResponseTimeHistogram } from './responseTimeHistogram';

export const IDLE_TIMEOUT_MS = 30 * 60 * 1000;

export interface SessionOptions {
  mode: Mode;
  script: Script;
  /** The characters to ask, or null for the whole active deck. */
  focusCharacterIds: string[] | null;
}

export interface Session extends SessionOptions {
  id: string;
  startedAt: number;
  lastActivityAt: number;
  endedAt: number | null;
  answered: number;
  correct: number;
  currentStreak: number;
  bestStreak: number;
  /** Each bestMs that this session improved, keyed by characterId. */
  newBestTimes: Record<string, number>;
  confusionPairs: ConfusionPair[];
  /** Correct answers only. */
  responseTimeHistogram: ResponseTimeHistogram;
  hasUnlockedDakuten: boolean;
}

export interface EndedSession extends Session {
  endedAt: number;
}

export interface SessionResult {
  session: EndedSession;
  endReason: 'finished' | 'idle';
}

export interface SessionSummary {
  endedAt: number;
  answered: number;
  correct: number;
  /** Null when no answer was correct. */
  medianResponseMs: number | null;
}

export function createSession(id: string, options: SessionOptions, now: number): Session {
  return {
    id,
    ...options,
    startedAt: now,
    lastActivityAt: now,
    endedAt: null,
    answered: 0,
    correct: 0,
    currentStreak: 0,
    bestStreak: 0,
    newBestTimes: {},
    confusionPairs: [],
    responseTimeHistogram: {},
    hasUnlockedDakuten: false,
  };
}

export function endSessionAt(session: Session, time: number): EndedSession {
  // The wall clock can be set back during a session.
  return { ...session, endedAt: Math.max(session.startedAt, time) };
}

/** How an idle or interrupted session ends. */
export function endSessionAtLastActivity(session: Session): EndedSession {
  return endSessionAt(session, session.lastActivityAt);
}

export function summarizeSession(session: EndedSession): SessionSummary {
  const { endedAt, answered, correct, responseTimeHistogram } = session;
  const medianResponseMs = getMedianResponseMs(responseTimeHistogram);
  return { endedAt, answered, correct, medianResponseMs };
}

/** The options for "Go again". An unlock drops the focus, so that the new characters appear. */
export function getRepeatOptions(session: Session): SessionOptions {
  const { mode, script, focusCharacterIds, hasUnlockedDakuten } = session;
  return { mode, script, focusCharacterIds: hasUnlockedDakuten ? null : focusCharacterIds };
}
