import type { Unsubscribe } from '../dependencies';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
}

export function subscribeToUncaughtErrors(listener: (error: unknown) => void): Unsubscribe {
  // React Native's handler shows LogBox in debug builds and ends the process on a fatal error.
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    try {
      listener(error);
    } finally {
      previousHandler(error, isFatal);
    }
  });

  // React Native tracks rejections in debug builds only.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => ErrorUtils.getGlobalHandler()(error, false),
  });

  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
