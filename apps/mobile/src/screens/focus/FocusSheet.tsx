import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { CharacterChips } from '../../components/CharacterChips';
import { Heading } from '../../components/Heading';
import { RichText } from '../../components/RichText';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import type { Mode } from '../../domain/attempt';
import { getCharacter } from '../../domain/characters';
import { areConfusable } from '../../domain/confusionPairs';
import { getFocusPadding } from '../../domain/focus';
import { findPairTip } from '../../domain/pairTips';
import { useStartSession } from '../../hooks/useStartSession';
import type { ScreenProps } from '../../navigation/routes';
import { getSelectedProgress } from '../../store/progressStore';
import { useProgressStore } from '../../store/storeHooks';
import { CharacterTiles } from './CharacterTiles';

export function FocusSheet({ route }: ScreenProps<'Focus'>) {
  const startSession = useStartSession();
  const { deckState, confusionPairs } = useProgressStore(getSelectedProgress);
  const characters = route.params.characterIds.map(getCharacter);
  const paddingCharacters = getFocusPadding(characters, deckState);
  const [first, second] = characters;
  const isPair =
    characters.length === 2 && first && second && areConfusable(first, second, confusionPairs);
  const pairTip = isPair ? findPairTip(first, second) : undefined;

  function startMode(mode: Mode) {
    const focusCharacterIds = [...characters, ...paddingCharacters].map(({ id }) => id);
    startSession({ mode, script: deckState.script, focusCharacterIds });
  }

  return (
    <BottomSheet>
      <ScreenBody className="gap-3.5 px-5">
        <Heading variant="title">{isPair ? 'Tell them apart' : 'Have a look first'}</Heading>
        <CharacterTiles characters={characters} />
        {pairTip !== undefined && <RichText>{pairTip}</RichText>}
        {paddingCharacters.length > 0 && (
          <View className="gap-1.5">
            <Text variant="caption" color="muted">
              {characters.length === 1 ? 'Practise it with' : 'Practise them with'}
            </Text>
            <CharacterChips characters={paddingCharacters} backgroundClassName="bg-surfaceMuted" />
          </View>
        )}
      </ScreenBody>
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button label="Quiz" className="flex-1" onPress={() => startMode('quiz')} />
          <Button
            label="Chat"
            variant="secondary"
            className="flex-1"
            onPress={() => startMode('chat')}
          />
        </View>
      </ScreenFooter>
    </BottomSheet>
  );
}
