import { View } from 'react-native';

import { Heading } from '../../components/Heading';
import { Text } from '../../components/Text';
import { countByMastery } from '../../domain/mastery';
import type { ScriptProgress } from '../../domain/progress';
import { DeckProgressIndicator } from './DeckProgressIndicator';
import { UnlockChecklist } from './UnlockChecklist';

export function DeckSummary({ progress }: { progress: ScriptProgress }) {
  const counts = countByMastery(progress);
  const unlockedCount = counts.strong + counts.learning + counts.unseen;
  const totalCount = unlockedCount + counts.locked;

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>Your deck</Heading>
        <Text variant="detail" color="muted">{`${unlockedCount} of ${totalCount} unlocked`}</Text>
      </View>
      <DeckProgressIndicator
        strongCount={counts.strong}
        unlockedCount={unlockedCount}
        totalCount={totalCount}
      />
      {progress.deckState.dakutenUnlocked ? (
        <Text variant="caption" color="muted">
          {counts.strong === totalCount
            ? 'Every character is strong. Now see how fast you can get.'
            : `Voiced characters are in your deck. ${totalCount - counts.strong} more to know well.`}
        </Text>
      ) : (
        <UnlockChecklist progress={progress} />
      )}
    </View>
  );
}
