import PenLine from 'lucide-react-native/icons/pen-line';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { SpeechNotice } from '../../components/SpeechNotice';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { formatCount, SCRIPT_NAMES } from '../../domain/format';
import type { Mastery } from '../../domain/mastery';
import { getStrokes } from '../../domain/strokes';
import { usePronunciation } from '../../hooks/usePronunciation';
import { StrokeDiagram } from './StrokeDiagram';

/** Keyboards use the system font, whose き, さ and り differ from handwriting. */
const KEYBOARD_FONT_STYLE = { fontFamily: 'System' };

const MASTERY_BADGES: Record<Mastery, BadgeProps> = {
  strong: { label: 'Strong', variant: 'primary' },
  learning: { label: 'Learning', variant: 'tinted' },
  unseen: { label: 'Unseen', variant: 'neutral' },
  locked: { label: 'Locked', variant: 'neutral' },
};

export function CharacterOverview({
  character,
  mastery,
}: {
  character: Character;
  mastery: Mastery;
}) {
  const { speakCharacter, speechError } = usePronunciation();
  const [replayCount, setReplayCount] = useState(0);
  const strokes = getStrokes(character);

  return (
    <>
      <View className="flex-row items-center gap-4">
        {/* A new key mounts the diagram afresh, which replays it. */}
        <StrokeDiagram key={replayCount} kana={character.kana} strokes={strokes} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2.5">
            <Heading variant="display">{getRomajiLabel(character)}</Heading>
            <Badge {...MASTERY_BADGES[mastery]} />
          </View>
          <Text variant="caption" color="muted">
            {`${SCRIPT_NAMES[character.script]} · ${formatCount(strokes.length, 'stroke')}`}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" color="muted">
              In print
            </Text>
            <Text
              variant="headline"
              style={KEYBOARD_FONT_STYLE}
              accessibilityLanguage="ja-JP"
              testID="printed-kana"
            >
              {character.kana}
            </Text>
          </View>
          <View className="mt-1.5 flex-row flex-wrap gap-2">
            <Button
              label="Listen"
              icon={Volume2}
              variant="secondary"
              isSmall
              className="grow"
              onPress={() => speakCharacter(character)}
            />
            <Button
              label="Strokes"
              aria-label="Replay strokes"
              icon={PenLine}
              variant="secondary"
              isSmall
              className="grow"
              onPress={() => setReplayCount(replayCount + 1)}
            />
          </View>
        </View>
      </View>
      {speechError && <SpeechNotice error={speechError} />}
    </>
  );
}
