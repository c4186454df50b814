import { View } from 'react-native';

import { SpeechNotice } from '../../components/SpeechNotice';
import { SwitchItem } from '../../components/SwitchItem';
import { getCharacter } from '../../domain/characters';
import { usePronunciation } from '../../hooks/usePronunciation';
import { useSettingsStore } from '../../store/storeHooks';

export function SpeechItem() {
  const isOn = useSettingsStore(state => state.settings.speech);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const { speakCharacter, speechError } = usePronunciation();

  function handleChange(speech: boolean) {
    updateSettings({ speech });
    if (speech) {
      // A sample reveals a missing voice now, rather than as silence during practice.
      speakCharacter(getCharacter('hiragana-a'));
    }
  }

  return (
    <>
      <SwitchItem
        title="Speak answers"
        description="Hear each character after you answer"
        isOn={isOn}
        onChange={handleChange}
      />
      {isOn && speechError && (
        <View className="px-5 pb-3.5">
          <SpeechNotice error={speechError} />
        </View>
      )}
    </>
  );
}
