import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getSelectedProgress } from '../store/progressStore';
import { useStores } from '../store/storeHooks';

const skipSubscription = () => () => undefined;

/**
 * The selected script's progress, subscribed only while the screen has focus.
 * A screen stays mounted beneath a session, and would otherwise render for every answer.
 */
export function useVisibleProgress() {
  const { progressStore } = useStores();
  const subscribe = useIsFocused() ? progressStore.subscribe : skipSubscription;
  return getSelectedProgress(useSyncExternalStore(subscribe, progressStore.getState));
}
