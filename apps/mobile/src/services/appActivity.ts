import { AppState, Platform } from 'react-native';

import type { Unsubscribe } from '../dependencies';

/** Reports whether the learner can see and touch the app. It can report one value twice. */
export function subscribeToAppActivity(listener: (isActive: boolean) => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', state => listener(state === 'active')),
  ];
  if (Platform.OS === 'android') {
    // The notification drawer covers the app without a state change.
    subscriptions.push(
      AppState.addEventListener('blur', () => listener(false)),
      AppState.addEventListener('focus', () => listener(true)),
    );
  }
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return subscribeToAppActivity(isActive => {
    if (isActive) {
      listener();
    }
  });
}
