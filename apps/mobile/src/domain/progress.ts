import type { Mode } from './attempt';
import type { Script } from './characters';
import type { CharacterStats } from './characterStat';
import type { ConfusionPair } from './confusionPairs';
import type { DeckState } from './deck';
import { type EndedSession, type Session, type SessionSummary, summarizeSession } from './session';

const SUMMARY_COUNT_PER_MODE = 30;

export interface ScriptProgress {
  deckState: DeckState;
  stats: CharacterStats;
  /** The latest results for base characters, which the unlock's accuracy condition reads. */
  recentBaseResults: boolean[];
  confusionPairs: ConfusionPair[];
  /** Oldest first. */
  sessionSummaries: Record<Mode, SessionSummary[]>;
}

/** Everything that screens and rules read. Its size is bounded, whatever the history. */
export interface ProgressSnapshot {
  scripts: Record<Script, ScriptProgress>;
  /** The session of the latest attempt, until it ends. */
  openSession: Session | null;
  sessionCount: number;
}

function createScriptProgress(script: Script): ScriptProgress {
  return {
    deckState: { script, dakutenUnlocked: false, unlockedAt: null },
    stats: { quiz: {}, chat: {} },
    recentBaseResults: [],
    confusionPairs: [],
    sessionSummaries: { quiz: [], chat: [] },
  };
}

export const EMPTY_SNAPSHOT: ProgressSnapshot = {
  scripts: {
    hiragana: createScriptProgress('hiragana'),
    katakana: createScriptProgress('katakana'),
  },
  openSession: null,
  sessionCount: 0,
};

export function applySessionEnd(
  snapshot: ProgressSnapshot,
  session: EndedSession,
): ProgressSnapshot {
  const { script, mode } = session;
  const progress = snapshot.scripts[script];
  const summaries = [...progress.sessionSummaries[mode], summarizeSession(session)];
  const sessionSummaries = {
    ...progress.sessionSummaries,
    [mode]: summaries.slice(-SUMMARY_COUNT_PER_MODE),
  };
  return {
    scripts: { ...snapshot.scripts, [script]: { ...progress, sessionSummaries } },
    openSession: null,
    sessionCount: snapshot.sessionCount + 1,
  };
}
