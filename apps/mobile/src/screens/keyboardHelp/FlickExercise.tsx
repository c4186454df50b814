import { useState } from 'react';
import { View } from 'react-native';

import { FlickKeyDiagram } from '../../components/FlickKeyDiagram';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { getCharacter } from '../../domain/characters';
import { removeMarkup } from '../../domain/format';
import { inferKeyboardLanguage } from '../../domain/keyboardLanguage';
import { getTypingGuide } from '../../domain/typingGuide';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TARGET = getCharacter('hiragana-ki');

const MESSAGES = {
  unknown: 'Try it: put a finger on か and slide **left**.',
  japanese: 'That’s Japanese! For き, slide **left** from か.',
  other: 'Those are Latin letters. Tap the **globe key** to switch.',
  success: '**That’s it!** You’re ready to chat.',
};

export function FlickExercise() {
  const [text, setText] = useState('');
  const { flickKey, flickDirection } = getTypingGuide(TARGET);
  const status = text.includes(TARGET.kana) ? 'success' : inferKeyboardLanguage(text);
  useAnnouncement(text && removeMarkup(MESSAGES[status]));

  return (
    <Section title="How flicking works">
      <View className="flex-row items-center gap-4">
        <FlickKeyDiagram flickKey={flickKey} flickDirection={flickDirection} />
        <RichText color="muted" className="flex-1">
          Each key holds up to five kana. Tap for **a**, or slide left, up, right or down for **i**,
          **u**, **e** and **o**.
        </RichText>
      </View>
      {/* Above the field, where the keyboard cannot cover it. */}
      <RichText color={status === 'success' ? 'primaryText' : 'foreground'}>
        {MESSAGES[status]}
      </RichText>
      <TextField
        aria-label={`Try typing ${TARGET.kana}`}
        placeholder={`Try typing ${TARGET.kana}`}
        autoCorrect
        autoCapitalize="none"
        onChangeText={setText}
        className="min-h-[52px] rounded-button py-2"
      />
    </Section>
  );
}
