import { View } from 'react-native';

import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { BestTimeBadge } from '../../components/OutcomeBadges';
import { RichText } from '../../components/RichText';
import { TutorBubble } from '../../components/TutorBubble';
import { getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuizStore } from '../../store/storeHooks';
import { getAnnouncement } from './quizText';

/** The hint or the record badge. It keeps its height when empty, so that the options never move. */
export function QuestionStatus({ question }: { question: Question }) {
  const answer = useQuizStore(state => state.answer);
  const isHintVisible = useQuizStore(state => state.isHintVisible);
  const { character } = question;
  useAnnouncement(getAnnouncement(question, answer, isHintVisible));

  return (
    <View className="min-h-[60px] items-center justify-center">
      {isHintVisible && (
        <AnimatedEntrance effect="rise">
          <TutorBubble hasAvatar testID="hint">
            <RichText variant="title" font="regular">
              {`${character.kana} is **${getRomajiLabel(character)}**`}
            </RichText>
          </TutorBubble>
        </AnimatedEntrance>
      )}
      {answer && answer.newBestMs !== null && <BestTimeBadge bestMs={answer.newBestMs} />}
    </View>
  );
}
