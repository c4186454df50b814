import { View } from 'react-native';

import { LinkItem } from '../../components/LinkItem';
import { ListGroup } from '../../components/ListGroup';
import { ListItem } from '../../components/ListItem';
import { ConfusionPairList } from '../../containers/ConfusionPairList';
import type { ScriptProgress } from '../../domain/progress';
import { useAppNavigation } from '../../navigation/routes';
import { useProgressStore } from '../../store/storeHooks';
import { RecentSessions } from './RecentSessions';
import { ResponseTimeSection } from './ResponseTimeSection';

export function History({ progress }: { progress: ScriptProgress }) {
  const navigation = useAppNavigation();
  const sessionCount = useProgressStore(state => state.snapshot.sessionCount);

  return (
    <>
      <View className="gap-6 px-5">
        <ResponseTimeSection progress={progress} />
        <ConfusionPairList pairs={progress.confusionPairs} />
        <RecentSessions progress={progress} />
      </View>
      <ListGroup>
        <ListItem
          title="Sessions"
          description="In both scripts"
          value={sessionCount === 0 ? 'No sessions yet' : String(sessionCount)}
        />
        <LinkItem
          title="Reset progress"
          titleColor="error"
          onPress={() => navigation.navigate('Reset')}
        />
      </ListGroup>
    </>
  );
}
