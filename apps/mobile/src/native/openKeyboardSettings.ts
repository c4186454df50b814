import { Linking, Platform } from 'react-native';

export function openKeyboardSettings(): Promise<void> {
  // iOS has no public link to its keyboard list, so this opens the app's own settings page.
  return Platform.OS === 'ios'
    ? Linking.openSettings()
    : Linking.sendIntent('android.settings.INPUT_METHOD_SETTINGS');
}
