import '../../test/nativeFakes/install';

import { DeviceEventEmitter } from 'react-native';

import { createNetworkMonitor } from './networkMonitor';

let fetchSpy;

/** Returns the live list of isOnline values, once the initial (offline) state has arrived. */
async function collectStates() {
  const states = [];
  createNetworkMonitor().subscribe(isOnline => states.push(isOnline));
  await new Promise(setImmediate);
  return states;
}

function emitConnection(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
});

afterEach(() => {
  fetchSpy.mockRestore();
});

it('reports the current state once', async () => {
  expect(await collectStates()).toEqual([false]);
});

it.each([true, null])('reports online when isConnected becomes %s', async isConnected => {
  const states = await collectStates();

  emitConnection(isConnected);

  expect(states).toEqual([false, true]);
});

it('skips an event that leaves isOnline unchanged', async () => {
  const states = await collectStates();

  emitConnection(true);
  emitConnection(true);

  expect(states).toEqual([false, true]);
});

it('sends no reachability request', async () => {
  await collectStates();

  emitConnection(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
