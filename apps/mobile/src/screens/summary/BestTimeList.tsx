import { View } from 'react-native';

import { KanaText } from '../../components/KanaText';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getCharacter } from '../../domain/characters';
import { formatSeconds } from '../../domain/format';
import type { Session } from '../../domain/session';

export function BestTimeList({ bestTimes }: { bestTimes: Session['newBestTimes'] }) {
  const entries = Object.entries(bestTimes).sort(([, firstMs], [, secondMs]) => firstMs - secondMs);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title="New records">
      <View className="flex-row flex-wrap gap-1.5">
        {entries.map(([characterId, bestMs]) => (
          <View
            key={characterId}
            accessible
            testID="summary-best-time"
            className="min-h-10 flex-row items-center gap-2 rounded-button bg-accentTint px-3"
          >
            <KanaText size={22}>{getCharacter(characterId).kana}</KanaText>
            <Text variant="detail" font="semibold" color="accentText">
              {formatSeconds(bestMs)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
