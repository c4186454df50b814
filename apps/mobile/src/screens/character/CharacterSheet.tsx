import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Section } from '../../components/Section';
import { TypingGuideView } from '../../components/TypingGuideView';
import { getCharacter } from '../../domain/characters';
import { getClosestCharacters } from '../../domain/deck';
import { getMastery } from '../../domain/mastery';
import type { ScreenProps } from '../../navigation/routes';
import { useProgressStore } from '../../store/storeHooks';
import { CharacterOverview } from './CharacterOverview';
import { CharacterStatsTable } from './CharacterStatsTable';
import { SimilarCharacterSection } from './SimilarCharacterSection';

export function CharacterSheet({ navigation, route }: ScreenProps<'Character'>) {
  const character = getCharacter(route.params.characterId);
  const progress = useProgressStore(state => state.snapshot.scripts[character.script]);
  const mastery = getMastery(progress, character);
  const similarCharacters = getClosestCharacters(character, progress.deckState);
  const characterIds = [character, ...similarCharacters].map(({ id }) => id);

  return (
    <BottomSheet>
      <ScreenBody className="gap-4 px-5">
        <CharacterOverview character={character} mastery={mastery} />
        <CharacterStatsTable character={character} mastery={mastery} stats={progress.stats} />
        <Section title="How to type it">
          <TypingGuideView character={character} isCompact={false} />
        </Section>
        <SimilarCharacterSection character={character} similarCharacters={similarCharacters} />
      </ScreenBody>
      {mastery !== 'locked' && (
        <ScreenFooter>
          <Button
            label="Practise with its lookalikes"
            onPress={() => navigation.navigate('Focus', { characterIds })}
          />
        </ScreenFooter>
      )}
    </BottomSheet>
  );
}
