import { View } from 'react-native';

import { Button } from '../../components/Button';
import { RichText } from '../../components/RichText';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import { useDependencies } from '../../hooks/useDependencies';
import { useSnackbarStore } from '../../store/storeHooks';
import { FlickExercise } from './FlickExercise';

const SETUP_STEPS = {
  ios: [
    'Open **Settings › General › Keyboard › Keyboards**',
    'Tap **Add New Keyboard**, then **Japanese**',
    'Choose **Kana**. Romaji works too, but Kana teaches you more',
    'Back here, tap the **globe key** to switch',
  ],
  android: [
    'Open your keyboard’s settings. For Gboard, go to **Gboard › Languages**',
    'Tap **Add keyboard**, then **Japanese**',
    'Choose **12 keys**, the Kana layout. QWERTY works too, but Kana teaches you more',
    'Back here, tap the **globe key** or hold the space bar to switch',
  ],
};

export function KeyboardHelpScreen() {
  const { osName, openKeyboardSettings } = useDependencies();
  const showSnackbar = useSnackbarStore(state => state.showSnackbar);

  function handleOpenSettings() {
    openKeyboardSettings().catch(() =>
      showSnackbar({ type: 'error', text: 'That didn’t work. Open your Settings app instead.' }),
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Japanese keyboard" />} className="gap-4 px-5 pt-1">
      <Text variant="headline">{'Add it once.\nIt takes a minute.'}</Text>
      {SETUP_STEPS[osName].map((step, index) => (
        <View key={step} className="flex-row items-start gap-3">
          <View className="min-w-[26px] items-center rounded-full bg-surfaceMuted py-0.5">
            <Text font="semibold">{index + 1}</Text>
          </View>
          <RichText className="flex-1 pt-0.5">{step}</RichText>
        </View>
      ))}
      <Button label="Open Settings" onPress={handleOpenSettings} />
      <View className="my-1 border-t border-divider" />
      <FlickExercise />
    </ScrollScreen>
  );
}
