import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useStores()), selector);
  };
}

export const useChatStore = createStoreHook(stores => stores.chatStore);
export const useFeedbackStore = createStoreHook(stores => stores.feedbackStore);
export const useKeyboardStore = createStoreHook(stores => stores.keyboardStore);
export const useProgressStore = createStoreHook(stores => stores.progressStore);
export const usePurchaseStore = createStoreHook(stores => stores.purchaseStore);
export const useQuizStore = createStoreHook(stores => stores.quizStore);
export const useSessionStore = createStoreHook(stores => stores.sessionStore);
export const useSettingsStore = createStoreHook(stores => stores.settingsStore);
export const useSnackbarStore = createStoreHook(stores => stores.snackbarStore);
