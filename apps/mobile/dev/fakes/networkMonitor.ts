import type { NetworkMonitor } from '../../src/dependencies';
import { createEmitter } from './emitter';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return emitter.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
}
