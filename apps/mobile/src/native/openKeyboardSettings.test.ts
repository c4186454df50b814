import { Linking, Platform } from 'react-native';

import { openKeyboardSettings } from './openKeyboardSettings';

it("opens the app's settings page on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openKeyboardSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('opens the input method settings on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openKeyboardSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.INPUT_METHOD_SETTINGS');
});
