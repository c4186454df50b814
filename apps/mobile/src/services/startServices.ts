import type { AppDependencies, Unsubscribe } from '../dependencies';
import type { Stores } from '../store/createStores';
import { subscribeToAppActivity } from './appActivity';
import { startDiagnosticsUploader } from './diagnosticsUploader';
import { startFeedbackQueue } from './feedbackQueue';
import { startIdleTimeout } from './idleTimeout';
import { startPurchaseRecovery } from './purchaseRecovery';

export function startServices(dependencies: AppDependencies, stores: Stores): Unsubscribe {
  const cleanups = [
    dependencies.subscribeToUncaughtErrors(stores.diagnosticsStore.getState().recordError),
    subscribeToAppActivity(isActive => stores.promptTimer.setPaused('appInactive', !isActive)),
    // Android holds the quiz's recording timer in the background, where a kill can come first.
    subscribeToAppActivity(stores.sessionStore.getState().recordAttempt),
    startIdleTimeout(stores.sessionStore),
    startFeedbackQueue(dependencies, stores.feedbackStore),
    startDiagnosticsUploader(dependencies, stores),
    startPurchaseRecovery(dependencies.tipStore, stores.purchaseStore),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}
