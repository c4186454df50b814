import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { createFakeDependencies } from '../../dev/fakes/dependencies';

/** The current test's phone. Its storage outlives a relaunch of the app. */
export let device: ReturnType<typeof createFakeDependencies>;

export function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

export function resetDevice() {
  setFontScale(1);
  device = createFakeDependencies(Platform.OS);
  jest.spyOn(device, 'getRandomNumber');
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState.${type}`, listener),
    );
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function emitAppStateEvent(type, state?) {
  await act(async () => DeviceEventEmitter.emit(`appState.${type}`, state));
}

/** Timers keep running, as they do on iOS until the app is suspended. */
export async function runInBackground(durationMs) {
  await emitAppStateEvent('change', 'background');
  await advanceTime(durationMs);
  await emitAppStateEvent('change', 'active');
}

/** Only the wall clock advances. */
export async function suspendApp(durationMs) {
  await emitAppStateEvent('change', 'background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppStateEvent('change', 'active');
}

export async function setOnline(isOnline) {
  await act(async () => device.networkMonitor.setOnline(isOnline));
}

/** Makes every write throw until the returned spy is restored. */
export function failWrites(storage) {
  return jest.spyOn(storage, 'setString').mockImplementation(() => {
    throw new Error('No space left on device');
  });
}
