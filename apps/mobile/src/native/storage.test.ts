import '../../test/nativeFakes/install';

import { createStorage } from './storage';

it('returns the string that was set', () => {
  const storage = createStorage('progress');

  storage.setString('key', 'か');

  expect(storage.getString('key')).toBe('か');
});

it('returns undefined after clearAll', () => {
  const storage = createStorage('progress');
  storage.setString('key', 'か');

  storage.clearAll();

  expect(storage.getString('key')).toBeUndefined();
});
