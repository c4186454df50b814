import { createStore } from 'zustand';

import type { AppDependencies } from '../dependencies';
import { type AppliedAttempt, applyAttempt } from '../domain/applyAttempt';
import type { Attempt } from '../domain/attempt';
import type { Script } from '../domain/characters';
import { applySessionEnd, type ProgressSnapshot, type ScriptProgress } from '../domain/progress';
import { type EndedSession, endSessionAtLastActivity, type Session } from '../domain/session';
import { loadProgress } from '../storage/loadProgress';
import { getStoredScript } from '../storage/progressFormat';
import { createProgressWriter } from '../storage/progressWriter';
import type { StorageGuard } from './storageGuard';

const DEFAULT_SCRIPT = 'hiragana';

interface ProgressState {
  snapshot: ProgressSnapshot;
  selectedScript: Script;
  selectScript: (script: Script) => void;
  saveAttempt: (session: Session, attempt: Attempt) => AppliedAttempt;
  saveSession: (session: EndedSession) => void;
  /** Returns whether the stored progress was deleted. */
  resetProgress: () => boolean;
}

export type ProgressStore = ReturnType<typeof createProgressStore>;

export function createProgressStore(
  { progressStorage }: AppDependencies,
  { tryWrite, reportDataLoss }: StorageGuard,
  onSessionSaved: (session: EndedSession) => void,
) {
  const storedScript = getStoredScript(progressStorage);
  const loadedProgress = loadProgress(progressStorage);
  let writer = createProgressWriter(progressStorage, loadedProgress);

  function commitSnapshot(snapshot: ProgressSnapshot) {
    tryWrite(() => writer.commitSnapshot(snapshot));
    store.setState({ snapshot });
  }

  const store = createStore<ProgressState>((set, get) => ({
    snapshot: loadedProgress.snapshot,
    selectedScript: storedScript.read().value ?? DEFAULT_SCRIPT,
    selectScript(selectedScript) {
      tryWrite(() => storedScript.write(selectedScript));
      set({ selectedScript });
    },
    saveAttempt(session, attempt) {
      const appliedAttempt = applyAttempt(get().snapshot, session, attempt);
      writer.appendAttempt(attempt);
      commitSnapshot(appliedAttempt.snapshot);
      return appliedAttempt;
    },
    saveSession(session) {
      writer.appendSession(session);
      commitSnapshot(applySessionEnd(get().snapshot, session));
      onSessionSaved(session);
    },
    resetProgress() {
      if (!tryWrite(() => progressStorage.clearAll())) {
        return false;
      }
      const emptyProgress = loadProgress(progressStorage);
      writer = createProgressWriter(progressStorage, emptyProgress);
      set({ snapshot: emptyProgress.snapshot, selectedScript: DEFAULT_SCRIPT });
      return true;
    },
  }));

  const { snapshot, recovery } = loadedProgress;
  if (snapshot.openSession) {
    // A process kill interrupted it.
    store.getState().saveSession(endSessionAtLastActivity(snapshot.openSession));
  } else if (recovery !== 'none') {
    commitSnapshot(snapshot);
  }
  if (recovery === 'partial') {
    reportDataLoss('some of your saved progress');
  }
  return store;
}

export function getSelectedProgress({ snapshot, selectedScript }: ProgressState): ScriptProgress {
  return snapshot.scripts[selectedScript];
}
