import type { AppDependencies } from '../dependencies';
import { createPromptTimer } from '../services/promptTimer';
import { createChatStore } from './chatStore';
import { createDiagnosticsStore } from './diagnosticsStore';
import { createFeedbackStore } from './feedbackStore';
import { createKeyboardStore } from './keyboardStore';
import { createProgressStore } from './progressStore';
import { createPurchaseStore } from './purchaseStore';
import { createQuizStore } from './quizStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';
import { createStorageGuard } from './storageGuard';

export type Stores = ReturnType<typeof createStores>;

export function createStores(dependencies: AppDependencies) {
  const promptTimer = createPromptTimer();
  const snackbarStore = createSnackbarStore();
  const storageGuard = createStorageGuard(snackbarStore);
  const settingsStore = createSettingsStore(dependencies, storageGuard);
  const diagnosticsStore = createDiagnosticsStore(dependencies, settingsStore);
  const { recordSession } = diagnosticsStore.getState();
  const progressStore = createProgressStore(dependencies, storageGuard, recordSession);
  const collaborators = { progressStore, settingsStore, promptTimer };
  const sessionStore = createSessionStore(dependencies, collaborators);

  return {
    promptTimer,
    snackbarStore,
    settingsStore,
    diagnosticsStore,
    progressStore,
    sessionStore,
    quizStore: createQuizStore(dependencies, { ...collaborators, sessionStore }),
    chatStore: createChatStore(sessionStore),
    keyboardStore: createKeyboardStore(),
    feedbackStore: createFeedbackStore(dependencies, storageGuard),
    purchaseStore: createPurchaseStore(dependencies, storageGuard, snackbarStore),
  };
}
