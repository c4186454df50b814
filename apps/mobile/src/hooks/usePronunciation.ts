import { useState } from 'react';

import type { SpeechResult } from '../dependencies';
import { type Character, getSpokenText } from '../domain/characters';
import { useDependencies } from './useDependencies';

export function usePronunciation() {
  const { speechSynthesizer } = useDependencies();
  const [speechResult, setSpeechResult] = useState<SpeechResult | null>(null);

  function speakCharacter(character: Character) {
    void speechSynthesizer.speakJapanese(getSpokenText(character)).then(setSpeechResult);
  }

  return { speakCharacter, speechError: speechResult === 'spoken' ? null : speechResult };
}
