import { type Mode, MODES } from './attempt';
import type { ScriptProgress } from './progress';

const RECENT_SESSION_COUNT = 5;

/** One value a session, oldest first. Sessions without a correct answer have none. */
export function getMedianResponseTimes(progress: ScriptProgress, mode: Mode): number[] {
  return progress.sessionSummaries[mode].flatMap(summary => summary.medianResponseMs ?? []);
}

/** The latest sessions of both modes, newest first. */
export function getRecentSessions({ sessionSummaries }: ScriptProgress) {
  return MODES.flatMap(mode => sessionSummaries[mode].map(summary => ({ ...summary, mode })))
    .sort((first, second) => first.endedAt - second.endedAt)
    .slice(-RECENT_SESSION_COUNT)
    .reverse();
}
