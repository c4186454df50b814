import type { Attempt, Mode } from './attempt';

const RECENT_RESULT_COUNT = 10;

export interface CharacterStat {
  characterId: string;
  mode: Mode;
  attempts: number;
  correct: number;
  bestMs: number | null;
  lastSeen: number | null;
  recent: boolean[];
}

/** Keyed by mode, then by characterId. A character without attempts has no entry. */
export type CharacterStats = Record<Mode, Record<string, CharacterStat>>;

type CombinedStat = Pick<CharacterStat, 'attempts' | 'correct' | 'recent'>;

export function getStat(stats: CharacterStats, characterId: string, mode: Mode): CharacterStat {
  return (
    stats[mode][characterId] ?? {
      characterId,
      mode,
      attempts: 0,
      correct: 0,
      bestMs: null,
      lastSeen: null,
      recent: [],
    }
  );
}

/** Adds up both modes, as progress, mastery and the unlock do. */
export function getCombinedStat(stats: CharacterStats, characterId: string): CombinedStat {
  const quizStat = getStat(stats, characterId, 'quiz');
  const chatStat = getStat(stats, characterId, 'chat');
  return {
    attempts: quizStat.attempts + chatStat.attempts,
    correct: quizStat.correct + chatStat.correct,
    recent: quizStat.recent.concat(chatStat.recent),
  };
}

/** The fraction of `results` that are true, or 0 when there are none. */
export function getAccuracy(results: readonly boolean[]): number {
  return results.length === 0 ? 0 : results.filter(Boolean).length / results.length;
}

function getNextBestMs({ bestMs }: CharacterStat, attempt: Attempt): number | null {
  if (!attempt.correct || attempt.hintShown) {
    return bestMs;
  }
  return Math.min(bestMs ?? Infinity, attempt.responseMs);
}

/** False for the first timed answer, which sets the baseline silently. */
export function isNewBestTime(stats: CharacterStats, attempt: Attempt): boolean {
  const stat = getStat(stats, attempt.characterId, attempt.mode);
  return stat.bestMs !== null && getNextBestMs(stat, attempt) !== stat.bestMs;
}

export function updateStats(stats: CharacterStats, attempt: Attempt): CharacterStats {
  const { characterId, mode } = attempt;
  const stat = getStat(stats, characterId, mode);
  const nextStat: CharacterStat = {
    ...stat,
    attempts: stat.attempts + 1,
    correct: stat.correct + (attempt.correct ? 1 : 0),
    bestMs: getNextBestMs(stat, attempt),
    lastSeen: attempt.at,
    recent: [...stat.recent, attempt.correct].slice(-RECENT_RESULT_COUNT),
  };
  return { ...stats, [mode]: { ...stats[mode], [characterId]: nextStat } };
}
