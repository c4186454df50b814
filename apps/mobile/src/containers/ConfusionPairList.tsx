import { Pressable, View } from 'react-native';

import { KanaText } from '../components/KanaText';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { getCharacter, getRomajiLabel } from '../domain/characters';
import type { ConfusionPair } from '../domain/confusionPairs';
import { useAppNavigation } from '../navigation/routes';

const MAX_PAIR_COUNT = 5;

function ConfusionPairItem({ pair: { characterIds, count } }: { pair: ConfusionPair }) {
  const navigation = useAppNavigation();
  const characters = characterIds.map(getCharacter);
  const readings = characters.map(getRomajiLabel).join(' and ');
  const frequency = count === 1 ? 'once' : `${count} times`;

  return (
    <Pressable
      role="button"
      aria-label={`Practise ${readings}, mixed up ${frequency}`}
      onPress={() => navigation.navigate('Focus', { characterIds })}
      className="flex-row items-center gap-1 active:opacity-60"
    >
      {characters.map(({ id, kana }) => (
        <View
          key={id}
          className="min-h-11 w-11 items-center justify-center rounded-button bg-surfaceMuted"
        >
          <KanaText size={26}>{kana}</KanaText>
        </View>
      ))}
      <View className="ml-2 flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink">
          <Text variant="detail">{readings}</Text>
          <Text variant="caption" color="muted">
            {frequency}
          </Text>
        </View>
        <Text font="semibold" color="primaryText">
          Practise
        </Text>
      </View>
    </Pressable>
  );
}

export function ConfusionPairList({ pairs }: { pairs: ConfusionPair[] }) {
  if (pairs.length === 0) {
    return null;
  }
  return (
    <Section title="Mix-ups">
      {pairs.slice(0, MAX_PAIR_COUNT).map(pair => (
        <ConfusionPairItem key={pair.characterIds.join()} pair={pair} />
      ))}
    </Section>
  );
}
