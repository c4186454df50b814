import type { AppDependencies, Unsubscribe } from '../dependencies';
import type { Stores } from '../store/createStores';
import { startUploadLoop } from './uploadLoop';

/** How long a new event waits for others to share its request. */
const BATCH_DELAY_MS = 30_000;

export function startDiagnosticsUploader(
  dependencies: AppDependencies,
  { diagnosticsStore, settingsStore }: Stores,
): Unsubscribe {
  let batchTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const uploadLoop = startUploadLoop(dependencies, signal => {
    const { events, sendBatch } = diagnosticsStore.getState();
    return events.length > 0 ? sendBatch(signal) : null;
  });

  const unsubscribeFromEvents = diagnosticsStore.subscribe(() => {
    batchTimeoutId ??= setTimeout(() => {
      batchTimeoutId = undefined;
      uploadLoop.flush();
    }, BATCH_DELAY_MS);
  });

  const unsubscribeFromSettings = settingsStore.subscribe(({ settings }) => {
    if (!settings.diagnostics) {
      uploadLoop.abortRequest();
    }
  });

  return () => {
    clearTimeout(batchTimeoutId);
    unsubscribeFromEvents();
    unsubscribeFromSettings();
    uploadLoop.stop();
  };
}
