import type { ApiResult, AppDependencies } from '../dependencies';
import { getBackoffMs } from '../domain/backoff';
import { subscribeToForeground } from './appActivity';

interface UploadLoop {
  /** Sends now, unless offline, already sending, or waiting out a Retry-After. */
  flush: () => void;
  abortRequest: () => void;
  stop: () => void;
}

/**
 * Calls `sendNext` until it returns null for an empty queue, one request at a time.
 * A failed request is retried with backoff, and sooner on reconnect or foreground.
 */
export function startUploadLoop(
  { networkMonitor, getRandomNumber }: AppDependencies,
  sendNext: (signal: AbortSignal) => Promise<ApiResult> | null,
): UploadLoop {
  let isOnline = false;
  let isAwaitingRetryAfter = false;
  let failureCount = 0;
  let activeController: AbortController | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(retryAfterMs = 0) {
    failureCount += 1;
    isAwaitingRetryAfter = retryAfterMs > 0;
    const delayMs = Math.max(retryAfterMs, getBackoffMs(failureCount, getRandomNumber));
    retryTimeoutId = setTimeout(() => {
      isAwaitingRetryAfter = false;
      flush();
    }, delayMs);
  }

  function flush() {
    if (!isOnline || isAwaitingRetryAfter || activeController) {
      return;
    }
    clearTimeout(retryTimeoutId);
    const controller = new AbortController();
    activeController = controller;
    const request = sendNext(controller.signal);
    if (!request) {
      activeController = null;
      return;
    }
    void request.then(result => {
      activeController = null;
      if (result.status !== 'retry') {
        failureCount = 0;
        flush();
      } else if (!controller.signal.aborted) {
        scheduleRetry(result.retryAfterMs);
      }
    });
  }

  const unsubscribeFromNetwork = networkMonitor.subscribe(isNowOnline => {
    isOnline = isNowOnline;
    flush();
  });
  const unsubscribeFromForeground = subscribeToForeground(flush);

  return {
    flush,
    abortRequest: () => activeController?.abort(),
    stop() {
      isOnline = false;
      activeController?.abort();
      clearTimeout(retryTimeoutId);
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    },
  };
}
