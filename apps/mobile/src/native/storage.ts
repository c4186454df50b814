import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../dependencies';

export function createStorage(instanceId: string): KeyValueStorage {
  // The default strategy discards the whole file after a checksum failure.
  const mmkv = createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' });

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll() {
      mmkv.clearAll();
      // MMKV does not shrink its file after deleting keys.
      mmkv.trim();
    },
  };
}
