import { View } from 'react-native';

import { CharacterChips } from '../../components/CharacterChips';
import { KanaText } from '../../components/KanaText';
import { RichText } from '../../components/RichText';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { Text } from '../../components/Text';
import { TypingGuideView } from '../../components/TypingGuideView';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { getClosestCharacters } from '../../domain/deck';
import { useChatStore, useKeyboardStore, useProgressStore } from '../../store/storeHooks';

interface HintProps {
  messageId: number;
  character: Character;
  isCompact: boolean;
}

function HintKana({ kana, isSendable }: { kana: string; isSendable: boolean }) {
  const sendReply = useChatStore(state => state.sendReply);
  if (!isSendable) {
    return <KanaText size={44}>{kana}</KanaText>;
  }
  return (
    <ScaleOnPress aria-label={`Send ${kana}`} onPress={() => sendReply(kana)}>
      <View className="my-1 w-14 items-center rounded-button border-2 border-bubbleCorrect bg-surface">
        <KanaText size={36}>{kana}</KanaText>
      </View>
    </ScaleOnPress>
  );
}

function SimilarCharacters({ character, isInline }: { character: Character; isInline: boolean }) {
  const deckState = useProgressStore(state => state.snapshot.scripts[character.script].deckState);
  const similarCharacters = getClosestCharacters(character, deckState);
  if (isInline) {
    return (
      <RichText variant="detail" color="muted">
        {`Looks like ${similarCharacters.map(({ kana }) => kana).join(' ')}`}
      </RichText>
    );
  }
  return (
    <View className="mb-1 gap-1.5">
      <Text variant="caption" color="muted">
        Don’t mix it up with
      </Text>
      <CharacterChips characters={similarCharacters} backgroundClassName="bg-surface" />
    </View>
  );
}

export function Hint({ messageId, character, isCompact }: HintProps) {
  const isOpen = useChatStore(({ openPrompt }) => messageId > (openPrompt?.messageId ?? Infinity));
  const hasJapaneseKeyboard = useKeyboardStore(state => state.language === 'japanese');
  // Without a Japanese keyboard, tapping the kana is the only way to answer.
  const isSendable = isOpen && !hasJapaneseKeyboard;
  const romajiLabel = getRomajiLabel(character);
  const sendInstruction = `Tap ${character.kana} to send it`;

  if (isCompact) {
    return (
      <View className="flex-row items-center gap-3">
        <HintKana kana={character.kana} isSendable={isSendable} />
        <View className="shrink">
          {isSendable && (
            <RichText variant="detail">{`That’s **${romajiLabel}**. ${sendInstruction}`}</RichText>
          )}
          <TypingGuideView character={character} isCompact />
          <SimilarCharacters character={character} isInline />
        </View>
      </View>
    );
  }
  return (
    <View className="gap-1">
      <View className="-mb-1 flex-row items-center gap-3">
        <HintKana kana={character.kana} isSendable={isSendable} />
        <View className="shrink">
          <Text variant="label">{`Here’s ${romajiLabel}`}</Text>
          <RichText variant="caption" color="muted">
            {isSendable ? sendInstruction : 'Hints don’t count against you'}
          </RichText>
        </View>
      </View>
      <TypingGuideView character={character} isCompact={false} />
      {/* The katakana guide has one more step, which takes the height that chips would need. */}
      <SimilarCharacters character={character} isInline={character.script === 'katakana'} />
    </View>
  );
}
