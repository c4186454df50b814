import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../dependencies';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check requests a Google URL every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;

      // NetInfo also emits when only a detail changes, such as the signal strength.
      return NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null when unknown, and a request is then worth trying.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
