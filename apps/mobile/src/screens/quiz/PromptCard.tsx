import { View } from 'react-native';

import { KanaText } from '../../components/KanaText';
import { UnlockBadge } from '../../components/OutcomeBadges';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useQuizStore } from '../../store/storeHooks';
import { shadows } from '../../theme/tokens';
import { INSTRUCTIONS } from './quizText';

const REGULAR_SIZES = { kana: 170, romaji: 88, comparedKana: 100 };
const SHORT_SCREEN_SIZES = { kana: 98, romaji: 64, comparedKana: 64 };

interface ComparedCharacterProps {
  character: Character;
  isAnswer: boolean;
  size: number;
}

function ComparedCharacter({ character, isAnswer, size }: ComparedCharacterProps) {
  return (
    <View className="shrink items-center">
      <KanaText size={size}>{character.kana}</KanaText>
      <Text variant="headline" color={isAnswer ? 'primaryText' : 'error'} className="text-center">
        {getRomajiLabel(character)}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {isAnswer ? 'The answer' : 'You chose'}
      </Text>
    </View>
  );
}

function Prompt({ question, sizes }: { question: Question; sizes: typeof REGULAR_SIZES }) {
  if (question.direction === 'kanaToRomaji') {
    return (
      <KanaText size={sizes.kana} testID="quiz-prompt">
        {question.character.kana}
      </KanaText>
    );
  }
  return (
    <Text
      font="bold"
      allowFontScaling={false}
      testID="quiz-prompt"
      style={{ fontSize: sizes.romaji, lineHeight: sizes.romaji * 1.25 }}
    >
      {getRomajiLabel(question.character)}
    </Text>
  );
}

export function PromptCard({ question }: { question: Question }) {
  const incorrectOption = useQuizStore(({ answer }) =>
    answer?.correct ? undefined : answer?.option,
  );
  const hasUnlockedDakuten = useQuizStore(({ outcome }) => outcome?.hasUnlockedDakuten === true);
  const sizes = useIsShortScreen() ? SHORT_SCREEN_SIZES : REGULAR_SIZES;

  return (
    <View
      className="grow rounded-sheet border border-divider bg-surface px-2 py-3"
      style={shadows.card}
      testID="quiz-card"
    >
      <View className="min-h-[30px] items-center justify-center">
        {hasUnlockedDakuten ? (
          <UnlockBadge />
        ) : (
          <Text variant="detail" color="muted">
            {incorrectOption ? 'Not quite' : INSTRUCTIONS[question.direction]}
          </Text>
        )}
      </View>
      <View className="grow flex-row items-center justify-center gap-5">
        {incorrectOption ? (
          <>
            <ComparedCharacter character={question.character} isAnswer size={sizes.comparedKana} />
            <ComparedCharacter
              character={incorrectOption}
              isAnswer={false}
              size={sizes.comparedKana}
            />
          </>
        ) : (
          <Prompt question={question} sizes={sizes} />
        )}
      </View>
    </View>
  );
}
