import VolumeOff from 'lucide-react-native/icons/volume-off';

import type { SpeechResult } from '../dependencies';
import { useDependencies } from '../hooks/useDependencies';
import { Notice } from './Notice';

const VOICE_INSTRUCTIONS = {
  ios: 'Add one in Settings › Accessibility › Read & Speak (or Spoken Content) › Voices › Japanese.',
  android:
    'In your phone’s settings, search for “Text-to-speech”, then install the voice data for Japanese.',
};

export function SpeechNotice({ error }: { error: Exclude<SpeechResult, 'spoken'> }) {
  const { osName } = useDependencies();
  const [title, description] =
    error === 'noJapaneseVoice'
      ? ['No Japanese voice yet', VOICE_INSTRUCTIONS[osName]]
      : ['Couldn’t play the sound', 'Your phone’s speech engine didn’t answer. Try again.'];
  return <Notice variant="neutral" icon={VolumeOff} title={title} description={description} />;
}
