import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { BestTimeBadge } from '../../components/OutcomeBadges';
import { RichText } from '../../components/RichText';
import { TutorBubble } from '../../components/TutorBubble';
import { getRomajiLabel } from '../../domain/characters';
import type { Question } from '../../domain/question';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuizStore } from '../../store/storeHooks';
import { getAnnouncement } from './quizText';

/** Beside kana of this size, Android clips descenders at the variant's own line height. */
const HINT_STYLE = { lineHeight: 30 };

/** The hint or the best-time badge: a hinted answer never sets bestMs. */
export function QuestionStatus({ question }: { question: Question }) {
  const newBestMs = useQuizStore(({ outcome }) => outcome?.newBestMs ?? null);
  const isHintVisible = useQuizStore(state => state.isHintVisible);
  const { character } = question;
  useAnnouncement(useQuizStore(state => getAnnouncement(question, state)));

  if (isHintVisible) {
    return (
      <AnimatedEntrance effect="rise">
        <TutorBubble hasAvatar testID="hint">
          <RichText variant="title" font="regular" style={HINT_STYLE}>
            {`${character.kana} is **${getRomajiLabel(character)}**`}
          </RichText>
        </TutorBubble>
      </AnimatedEntrance>
    );
  }
  return newBestMs !== null && <BestTimeBadge bestMs={newBestMs} />;
}
