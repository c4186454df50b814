import { View } from 'react-native';

import { MascotAvatar } from '../../components/Mascot';
import { Text } from '../../components/Text';
import { countByMastery } from '../../domain/mastery';
import type { ScriptProgress } from '../../domain/progress';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

function getHeadline(progress: ScriptProgress) {
  const { script } = progress.deckState;
  const { strong, learning, unseen, locked } = countByMastery(progress);
  if (learning + unseen + locked === 0) {
    return { prefix: 'You know all\n', highlight: `${strong} ${script}`, suffix: '!' };
  }
  if (strong > 0) {
    return { prefix: 'You know\n', highlight: `${strong} ${script}`, suffix: ' well.' };
  }
  if (learning > 0) {
    return { prefix: 'A good start\non ', highlight: script, suffix: '.' };
  }
  return { prefix: 'Hi, I’m Pochi.\nLet’s learn ', highlight: script, suffix: '.' };
}

export function Greeting({ progress }: { progress: ScriptProgress }) {
  const { prefix, highlight, suffix } = getHeadline(progress);
  return (
    <View className="flex-row items-center">
      <Text variant="headline" className="flex-1">
        {prefix}
        <Text variant="headline" color="primaryText">
          {highlight}
        </Text>
        {suffix}
      </Text>
      <MascotAvatar size={useIsShortScreen() ? 50 : 72} />
    </View>
  );
}
