import type { Unsubscribe } from '../dependencies';
import { IDLE_TIMEOUT_MS } from '../domain/session';
import type { SessionStore } from '../store/sessionStore';
import { subscribeToForeground } from './appActivity';

/** Ends the open session after `IDLE_TIMEOUT_MS` of wall-clock time without an answer. */
export function startIdleTimeout(sessionStore: SessionStore): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function checkIdleTime() {
    clearTimeout(timeoutId);
    const { session, endSession } = sessionStore.getState();
    if (!session) {
      return;
    }
    const idleMs = Math.max(0, Date.now() - session.lastActivityAt);
    if (idleMs >= IDLE_TIMEOUT_MS) {
      endSession('idle');
    } else {
      timeoutId = setTimeout(checkIdleTime, IDLE_TIMEOUT_MS - idleMs);
    }
  }

  const unsubscribeFromSession = sessionStore.subscribe(checkIdleTime);
  // Timeouts do not fire while the OS has the app suspended.
  const unsubscribeFromForeground = subscribeToForeground(checkIdleTime);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromSession();
    unsubscribeFromForeground();
  };
}
