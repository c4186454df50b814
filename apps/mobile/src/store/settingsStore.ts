import { createStore } from 'zustand';

import type { AppDependencies } from '../dependencies';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { getStoredSettings } from '../storage/settingsFormat';
import type { StorageGuard } from './storageGuard';

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(
  { settingsStorage }: AppDependencies,
  storageGuard: StorageGuard,
) {
  const storedSettings = getStoredSettings(settingsStorage);
  // Unreadable settings may have held an opt-out.
  const replacementSettings = { ...DEFAULT_SETTINGS, diagnostics: false };

  return createStore<SettingsState>((set, get) => ({
    settings: storageGuard.readOrReplace(
      storedSettings,
      'your settings',
      DEFAULT_SETTINGS,
      replacementSettings,
    ),
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      storageGuard.tryWrite(() => storedSettings.write(settings));
      set({ settings });
    },
  }));
}
