import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { BestTimeBadge } from '../../components/OutcomeBadges';
import { RichText } from '../../components/RichText';
import { TutorBubble } from '../../components/TutorBubble';
import { getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuizStore } from '../../store/storeHooks';
import { getAnnouncement } from './quizText';

/** The hint or the record badge: a hinted answer sets no record. */
export function QuestionStatus({ question }: { question: Question }) {
  const newBestMs = useQuizStore(({ outcome }) => outcome?.newBestMs ?? null);
  const isHintVisible = useQuizStore(state => state.isHintVisible);
  const { character } = question;
  useAnnouncement(useQuizStore(state => getAnnouncement(question, state)));

  if (isHintVisible) {
    return (
      <AnimatedEntrance effect="rise">
        <TutorBubble hasAvatar testID="hint">
          <RichText variant="title" font="regular">
            {`${character.kana} is **${getRomajiLabel(character)}**`}
          </RichText>
        </TutorBubble>
      </AnimatedEntrance>
    );
  }
  return newBestMs !== null && <BestTimeBadge bestMs={newBestMs} />;
}
