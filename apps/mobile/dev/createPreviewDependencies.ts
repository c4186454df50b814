import { createBackendApi } from '../src/api/backendApi';
import type { AppDependencies } from '../src/dependencies';
import { BrowserGradientView } from './BrowserGradientView';
import { createBrowserStorage } from './browserStorage';
import { createFakeDependencies } from './fakes/dependencies';
import { readOption } from './options';

export function createPreviewDependencies(): AppDependencies {
  const fakes = createFakeDependencies(readOption('os'));
  fakes.keyboardLanguageReader.languageTag = readOption('keyboard');
  fakes.speechSynthesizer.result = readOption('voice') === 'ja' ? 'spoken' : 'noJapaneseVoice';
  fakes.tipStore.behavior = readOption('store');
  fakes.networkMonitor.setOnline(readOption('network') === 'online');
  const api = readOption('api');
  if (api !== 'server') {
    fakes.backendApi.behavior = api;
  }

  addEventListener('online', () => fakes.networkMonitor.setOnline(true));
  addEventListener('offline', () => fakes.networkMonitor.setOnline(false));
  addEventListener('error', event => fakes.emitUncaughtError(event.error));
  addEventListener('unhandledrejection', event => fakes.emitUncaughtError(event.reason));

  return {
    ...fakes,
    progressStorage: createBrowserStorage('progress'),
    settingsStorage: createBrowserStorage('settings'),
    backendApi: api === 'server' ? createBackendApi('/api') : fakes.backendApi,
    GradientView: BrowserGradientView,
    getRandomNumber: readOption('random') === 'seeded' ? fakes.getRandomNumber : Math.random,
  };
}
