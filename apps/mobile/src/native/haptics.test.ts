import '../../test/nativeFakes/install';

import { NativeModules } from 'react-native';

import { haptics } from './haptics';

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (type, expectedNativeType) => {
  haptics.playHaptic(type);

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    expectedNativeType,
    expect.anything(),
  );
});
