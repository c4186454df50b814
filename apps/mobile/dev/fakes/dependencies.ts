import type { OsName } from '@pochikana/contract';

import { version } from '../../package.json';
import type { AppDependencies, SpeechResult } from '../../src/dependencies';
import { createFakeBackendApi } from './backendApi';
import { createEmitter } from './emitter';
import { createMemoryStorage } from './memoryStorage';
import { createFakeNetworkMonitor } from './networkMonitor';
import { createSeededRandom } from './seededRandom';
import { createFakeTipStore } from './tipStore';

function createFakeHaptics() {
  const playedTypes: string[] = [];
  return { playedTypes, playHaptic: (type: string) => playedTypes.push(type) };
}

function createFakeKeyboardLanguageReader() {
  return {
    languageTag: 'ja-JP',
    getLanguageTag() {
      return Promise.resolve(this.languageTag);
    },
  };
}

function createFakeSpeechSynthesizer() {
  return {
    result: 'spoken' as SpeechResult,
    requestedTexts: [] as string[],
    speakJapanese(text: string) {
      this.requestedTexts.push(text);
      return Promise.resolve(this.result);
    },
  };
}

/** A device in memory, for the tests and the preview. */
export function createFakeDependencies(osName: OsName) {
  const errorEmitter = createEmitter<unknown>();
  const dependencies = {
    progressStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    haptics: createFakeHaptics(),
    networkMonitor: createFakeNetworkMonitor(),
    keyboardLanguageReader: createFakeKeyboardLanguageReader(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    tipStore: createFakeTipStore(),
    backendApi: createFakeBackendApi(),
    GradientView: () => null,
    appVersion: version,
    osName,
    getRandomNumber: createSeededRandom(1),
    createUuid: () => crypto.randomUUID(),
    hideSplash: () => undefined,
    openKeyboardSettings: () => Promise.resolve(),
    subscribeToUncaughtErrors: errorEmitter.subscribe,
  } satisfies AppDependencies;
  return { ...dependencies, emitUncaughtError: errorEmitter.emit };
}
