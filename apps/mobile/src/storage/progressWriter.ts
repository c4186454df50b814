import type { KeyValueStorage } from '../dependencies';
import type { Attempt } from '../domain/attempt';
import type { ProgressSnapshot } from '../domain/progress';
import type { EndedSession } from '../domain/session';
import { createLogWriter } from './chunkedLog';
import type { LoadedProgress } from './loadProgress';
import { ATTEMPT_LOG, getStoredCommit, SESSION_LOG } from './progressFormat';

interface ProgressWriter {
  appendAttempt(attempt: Attempt): void;
  appendSession(session: EndedSession): void;
  /**
   * Writes the appended entries, then the snapshot that counts them, so a process kill between
   * the writes leaves the previous commit intact. After a throw, the next commit catches up.
   */
  commitSnapshot(snapshot: ProgressSnapshot): void;
}

export function createProgressWriter(
  storage: KeyValueStorage,
  loadedProgress: LoadedProgress,
): ProgressWriter {
  const storedCommit = getStoredCommit(storage);
  const attemptLog = createLogWriter(storage, ATTEMPT_LOG, loadedProgress.attemptLogLength);
  const sessionLog = createLogWriter(storage, SESSION_LOG, loadedProgress.sessionLogLength);
  let needsBackup = loadedProgress.recovery !== 'none';

  return {
    appendAttempt: attempt => attemptLog.append(attempt),
    appendSession: session => sessionLog.append(session),
    commitSnapshot(snapshot) {
      if (needsBackup) {
        storedCommit.backUp();
        needsBackup = false;
      }
      const attemptLogLength = attemptLog.flush();
      const sessionLogLength = sessionLog.flush();
      storedCommit.write({ snapshot, attemptLogLength, sessionLogLength });
    },
  };
}
