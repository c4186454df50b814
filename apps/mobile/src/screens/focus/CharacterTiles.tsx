import Volume2 from 'lucide-react-native/icons/volume-2';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { KanaText } from '../../components/KanaText';
import { SpeechNotice } from '../../components/SpeechNotice';
import { Text } from '../../components/Text';
import { type Character, getRomajiLabel } from '../../domain/characters';
import { usePronunciation } from '../../hooks/usePronunciation';

function getTileLayout(characterCount: number) {
  if (characterCount <= 2) {
    return { widthClassName: 'w-1/2', kanaSize: 96 };
  }
  if (characterCount === 4) {
    return { widthClassName: 'w-1/2', kanaSize: 64 };
  }
  if (characterCount <= 6) {
    return { widthClassName: 'w-[33.3%]', kanaSize: 56 };
  }
  return { widthClassName: 'w-1/4', kanaSize: 42 };
}

export function CharacterTiles({ characters }: { characters: Character[] }) {
  const { speakCharacter, speechError } = usePronunciation();
  const { widthClassName, kanaSize } = getTileLayout(characters.length);

  return (
    <>
      <View className="-m-1 flex-row flex-wrap justify-center">
        {characters.map(character => (
          <Pressable
            key={character.id}
            role="button"
            aria-label={`Listen to ${character.kana}, ${getRomajiLabel(character)}`}
            onPress={() => speakCharacter(character)}
            className={`p-1 active:opacity-70 ${widthClassName}`}
          >
            <View className="grow items-center rounded-card bg-surfaceMuted pb-2.5 pt-1">
              <KanaText size={kanaSize}>{character.kana}</KanaText>
              <View className="flex-row flex-wrap items-center justify-center gap-x-1">
                <Text variant="title">{getRomajiLabel(character)}</Text>
                <Icon icon={Volume2} size={15} />
              </View>
            </View>
          </Pressable>
        ))}
      </View>
      {speechError && <SpeechNotice error={speechError} />}
    </>
  );
}
