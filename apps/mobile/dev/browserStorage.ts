import type { KeyValueStorage } from '../src/dependencies';

export function createBrowserStorage(instanceName: string): KeyValueStorage {
  const prefix = `${instanceName}:`;

  function getAllKeys() {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    getAllKeys,
    clearAll: () => getAllKeys().forEach(key => localStorage.removeItem(prefix + key)),
  };
}
