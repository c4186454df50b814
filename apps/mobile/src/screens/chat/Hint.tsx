import { View } from 'react-native';

import { CharacterChips } from '../../components/CharacterChips';
import { KanaText } from '../../components/KanaText';
import { RichText } from '../../components/RichText';
import { ScaleOnPress } from '../../components/ScaleOnPress';
import { Text } from '../../components/Text';
import { TypingGuideView } from '../../components/TypingGuideView';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { getClosestCharacters } from '../../domain/deck';
import { formatKanaList } from '../../domain/format';
import { useChatStore, useKeyboardStore, useProgressStore } from '../../store/storeHooks';

const SEND_INSTRUCTION = 'Tap it to send it';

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
      <View className="my-1.5 w-[52px] items-center rounded-button border-2 border-bubbleCorrect bg-surface">
        <KanaText size={33}>{kana}</KanaText>
      </View>
    </ScaleOnPress>
  );
}

function SimilarCharacters({ character, isInline }: { character: Character; isInline: boolean }) {
  const deckState = useProgressStore(state => state.snapshot.scripts[character.script].deckState);
  const similarCharacters = getClosestCharacters(character, deckState);
  if (isInline) {
    return (
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="caption" color="muted">
          Looks like
        </Text>
        <KanaText size={18}>{formatKanaList(similarCharacters, ' ')}</KanaText>
      </View>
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
  const isOpen = useChatStore(
    ({ openPrompt }) => openPrompt !== null && messageId > openPrompt.messageId,
  );
  // A kana reply alone is no proof: it can be pasted.
  const hasJapaneseKeyboard = useKeyboardStore(
    state => state.language === 'japanese' && state.reportedLanguage !== 'other',
  );
  // Without a Japanese keyboard, tapping the kana is the only way to answer.
  const isSendable = isOpen && !hasJapaneseKeyboard;
  const romajiLabel = getRomajiLabel(character);

  if (isCompact) {
    return (
      <View className="flex-row items-center gap-3">
        <HintKana kana={character.kana} isSendable={isSendable} />
        <View className="shrink">
          {isSendable && (
            <RichText variant="detail">{`Here’s **${romajiLabel}**. ${SEND_INSTRUCTION}`}</RichText>
          )}
          <TypingGuideView character={character} isCompact />
          <SimilarCharacters character={character} isInline />
        </View>
      </View>
    );
  }
  return (
    <View className="gap-1">
      <View className="-my-1 flex-row items-center gap-3">
        <HintKana kana={character.kana} isSendable={isSendable} />
        <View className="shrink">
          <Text variant="label">{`Here’s ${romajiLabel}`}</Text>
          <Text variant="caption" color="muted">
            {isSendable ? SEND_INSTRUCTION : 'Hints don’t count against you'}
          </Text>
        </View>
      </View>
      <TypingGuideView character={character} isCompact={false} />
      {/* The keyboard notice, or katakana's extra step, takes the height that chips need. */}
      <SimilarCharacters
        character={character}
        isInline={isSendable || character.script === 'katakana'}
      />
    </View>
  );
}
