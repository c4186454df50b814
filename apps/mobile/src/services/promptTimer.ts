import { HINT_DELAY_MS } from '../domain/attempt';

type PauseReason = 'appInactive' | 'screenHidden';

export interface PromptTimer {
  /** Restarts from zero, and calls `onHint` once after `HINT_DELAY_MS` of unpaused time. */
  start(onHint: () => void): void;
  cancelHint(): void;
  /** The timer runs only while no reason pauses it. */
  setPaused(reason: PauseReason, isPaused: boolean): void;
  isPaused(reason: PauseReason): boolean;
  getReading(): { responseMs: number; hintShown: boolean };
}

export function createPromptTimer(): PromptTimer {
  const pauseReasons = new Set<PauseReason>(['screenHidden']);
  let elapsedBeforePauseMs = 0;
  let resumedAt = 0;
  let hintShown = false;
  let pendingHintCallback: (() => void) | null = null;
  let hintTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function getElapsedMs() {
    return elapsedBeforePauseMs + (pauseReasons.size === 0 ? performance.now() - resumedAt : 0);
  }

  // Neither OS pauses timers in the background, so the timeout is cancelled and re-armed.
  function scheduleHint() {
    clearTimeout(hintTimeoutId);
    const onHint = pendingHintCallback;
    if (!onHint || pauseReasons.size > 0) {
      return;
    }
    hintTimeoutId = setTimeout(() => {
      hintShown = true;
      pendingHintCallback = null;
      onHint();
    }, HINT_DELAY_MS - getElapsedMs());
  }

  return {
    start(onHint) {
      elapsedBeforePauseMs = 0;
      resumedAt = performance.now();
      hintShown = false;
      pendingHintCallback = onHint;
      scheduleHint();
    },
    cancelHint() {
      pendingHintCallback = null;
      clearTimeout(hintTimeoutId);
    },
    setPaused(reason, isPaused) {
      elapsedBeforePauseMs = getElapsedMs();
      resumedAt = performance.now();
      if (isPaused) {
        pauseReasons.add(reason);
      } else {
        pauseReasons.delete(reason);
      }
      scheduleHint();
    },
    isPaused: reason => pauseReasons.has(reason),
    getReading: () => ({ responseMs: Math.round(getElapsedMs()), hintShown }),
  };
}
