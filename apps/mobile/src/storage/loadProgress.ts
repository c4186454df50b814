import type { KeyValueStorage } from '../dependencies';
import { replayAttempts } from '../domain/replayAttempts';
import { readLog } from './chunkedLog';
import { ATTEMPT_LOG, type Commit, getStoredCommit, SESSION_LOG } from './progressFormat';

export interface LoadedProgress extends Commit {
  /** Whether the snapshot had to be rebuilt from the attempt log, and how much of it could be. */
  recovery: 'none' | 'complete' | 'partial';
}

/** Reads the last commit, or rebuilds it from the logs. It writes nothing. */
export function loadProgress(storage: KeyValueStorage): LoadedProgress {
  const result = getStoredCommit(storage).read();
  if (result.status === 'valid') {
    return { ...result.value, recovery: 'none' };
  }

  const attemptLog = readLog(storage, ATTEMPT_LOG);
  const sessionLog = readLog(storage, SESSION_LOG);
  const commit = {
    snapshot: replayAttempts(attemptLog.entries, sessionLog.entries.at(-1)?.id),
    attemptLogLength: attemptLog.length,
    sessionLogLength: sessionLog.length,
  };
  if (attemptLog.length === 0) {
    return { ...commit, recovery: result.status === 'missing' ? 'none' : 'partial' };
  }
  return { ...commit, recovery: attemptLog.isComplete ? 'complete' : 'partial' };
}
