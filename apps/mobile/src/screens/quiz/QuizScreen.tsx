import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { PracticeHeader } from '../../containers/PracticeHeader';
import { StatsBar } from '../../containers/StatsBar';
import { usePracticeScreen } from '../../hooks/usePracticeScreen';
import { useQuizStore } from '../../store/storeHooks';
import { OptionGrid } from './OptionGrid';
import { PromptCard } from './PromptCard';
import { QuestionStatus } from './QuestionStatus';

function CurrentQuestion() {
  const question = useQuizStore(state => state.question);
  if (!question) {
    return null;
  }
  return (
    <>
      <PromptCard question={question} />
      {/* Keeps its height when empty, so that the options never move. */}
      <View className="min-h-[60px] items-center justify-center">
        <QuestionStatus question={question} />
      </View>
      <OptionGrid question={question} />
    </>
  );
}

export function QuizScreen() {
  usePracticeScreen();
  return (
    <Screen>
      <PracticeHeader title="Quiz" />
      <View className="z-10 px-5">
        <StatsBar />
      </View>
      <ScreenBody className="px-5 pt-4">
        <CurrentQuestion />
      </ScreenBody>
    </Screen>
  );
}
