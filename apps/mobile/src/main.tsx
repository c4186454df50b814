import { Platform } from 'react-native';

import { createBackendApi } from './api/backendApi';
import { App } from './App';
import type { AppDependencies } from './dependencies';
import { createUuid } from './native/createUuid';
import { getApiUrl } from './native/getApiUrl';
import { getAppVersion } from './native/getAppVersion';
import { GradientView } from './native/GradientView';
import { haptics } from './native/haptics';
import { hideSplash } from './native/hideSplash';
import { keyboardLanguageReader } from './native/keyboardLanguageReader';
import { createNetworkMonitor } from './native/networkMonitor';
import { openKeyboardSettings } from './native/openKeyboardSettings';
import { speechSynthesizer } from './native/speechSynthesizer';
import { createStorage } from './native/storage';
import { subscribeToUncaughtErrors } from './native/subscribeToUncaughtErrors';
import { createTipStore } from './native/tipStore';

const dependencies: AppDependencies = {
  progressStorage: createStorage('progress'),
  settingsStorage: createStorage('settings'),
  haptics,
  networkMonitor: createNetworkMonitor(),
  keyboardLanguageReader,
  speechSynthesizer,
  tipStore: createTipStore(),
  backendApi: createBackendApi(getApiUrl()),
  GradientView,
  appVersion: getAppVersion(),
  osName: Platform.OS === 'ios' ? 'ios' : 'android',
  getRandomNumber: Math.random,
  createUuid,
  hideSplash,
  openKeyboardSettings,
  subscribeToUncaughtErrors,
};

export function Main() {
  return <App dependencies={dependencies} />;
}
