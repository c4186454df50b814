/**
 * Replaces the native side of each library, so that its real JavaScript runs. Import this first:
 * libraries look up their native module as they load. MMKV uses memory under Jest by itself.
 */
import { NativeModules } from 'react-native';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import { iapHybridObject } from './billing';

const eventEmitterMethods = { addListener: () => {}, removeListeners: () => {} };

Object.assign(NativeModules, {
  KeyboardLanguage: { getLanguageTag: async () => 'ja-JP' },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.pochikana.invalid' } }) },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: () => {},
    // Offline, so that the app sends no request.
    getCurrentState: async () => ({ type: 'none', isConnected: false }),
  },
  RNDeviceInfo: { ...eventEmitterMethods, appVersion: '7.8.9' },
  RNHapticFeedback: { trigger: jest.fn() },
  RNSpeech: {
    getConstants: () => ({}),
    getAvailableVoices: jest.fn(),
    speakWithOptions: jest.fn(),
    stop: jest.fn(),
  },
});

Object.assign(globalThis, {
  HermesInternal: { enablePromiseRejectionTracker: jest.fn() },
  NitroModulesProxy: { version: nitroVersion, createHybridObject: () => iapHybridObject },
});
