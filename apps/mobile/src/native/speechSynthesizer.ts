import Speech from '@mhpdev/react-native-speech';

import type { SpeechSynthesizer } from '../dependencies';

// Android engines may report the three-letter ISO 639 code.
const JAPANESE_LANGUAGE_TAG = /^(ja|jpn)(-|$)/;

// Google's Android engine lists each voice twice, with the suffixes "-local" and "-network".
const OFFLINE_VOICE_SUFFIX = '-local';

export const speechSynthesizer: SpeechSynthesizer = {
  async speakJapanese(text) {
    try {
      // Not cached, so that a newly installed voice is found. Android answers once its engine is up.
      const voices = await Speech.getAvailableVoices();
      const japaneseVoiceIds = voices
        .filter(voice => JAPANESE_LANGUAGE_TAG.test(voice.language))
        .map(voice => voice.identifier);
      if (japaneseVoiceIds.length === 0) {
        return 'noJapaneseVoice';
      }

      await Speech.stop();
      await Speech.speak(text, {
        language: 'ja-JP',
        // When undefined, the OS uses its default voice for `language`.
        voice: japaneseVoiceIds.find(id => id.endsWith(OFFLINE_VOICE_SUFFIX)),
        // Speech is always requested by the learner, so the iOS silent switch does not mute it.
        silentMode: 'ignore',
      });
      return 'spoken';
    } catch {
      return 'failure';
    }
  },
};
