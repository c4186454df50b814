import type { KeyValueStorage } from '../../src/dependencies';

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}
