import { View } from 'react-native';

import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { ScrollScreen } from '../../components/ScrollScreen';
import { ConfusionPairList } from '../../containers/ConfusionPairList';
import { getRepeatOptions } from '../../domain/session';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useStartSession } from '../../hooks/useStartSession';
import type { ScreenProps } from '../../navigation/routes';
import { BestTimeList } from './BestTimeList';
import { getSummaryMessage } from './getSummaryMessage';
import { SessionTotals } from './SessionTotals';
import { UnlockCelebration } from './UnlockCelebration';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>) {
  const { session } = route.params;
  const startSession = useStartSession();
  const isShortScreen = useIsShortScreen();
  const hasAnswers = session.answered > 0;

  return (
    <ScrollScreen
      hasTopInset={!session.hasUnlockedDakuten}
      footer={
        <View className={`gap-2 ${isShortScreen ? 'flex-row flex-wrap' : ''}`}>
          <Button
            label="Go again"
            className="grow"
            onPress={() => startSession(getRepeatOptions(session))}
          />
          <Button
            label="Home"
            className="grow"
            variant="secondary"
            onPress={() => navigation.popToTop()}
          />
        </View>
      }
      className={session.hasUnlockedDakuten ? '' : 'justify-center pt-5'}
    >
      {session.hasUnlockedDakuten ? (
        <UnlockCelebration script={session.script} />
      ) : (
        <MascotMessage {...getSummaryMessage(route.params)} />
      )}
      {hasAnswers && (
        <View className="gap-5 px-5 pt-5">
          <SessionTotals session={session} />
          <BestTimeList bestTimes={session.newBestTimes} />
          <ConfusionPairList pairs={session.confusionPairs} />
        </View>
      )}
    </ScrollScreen>
  );
}
