import { View } from 'react-native';

import { type Character, getRomajiLabel } from '../domain/characters';
import { KanaText } from './KanaText';
import { Text } from './Text';

interface CharacterChipsProps {
  characters: Character[];
  backgroundClassName: 'bg-surface' | 'bg-surfaceMuted';
}

export function CharacterChips({ characters, backgroundClassName }: CharacterChipsProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {characters.map(character => (
        <View
          key={character.id}
          className={`flex-row items-center gap-1.5 rounded-button px-3 py-0.5 ${backgroundClassName}`}
        >
          <KanaText size={20}>{character.kana}</KanaText>
          <Text variant="caption" color="muted">
            {getRomajiLabel(character)}
          </Text>
        </View>
      ))}
    </View>
  );
}
