import { CharacterChips } from '../../components/CharacterChips';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import { type Character, getCharacter } from '../../domain/characters';
import { findPairTip } from '../../domain/pairTips';

interface SimilarCharacterSectionProps {
  character: Character;
  similarCharacters: Character[];
}

export function SimilarCharacterSection({
  character,
  similarCharacters,
}: SimilarCharacterSectionProps) {
  const tips = character.similarIds.flatMap(id => findPairTip(character, getCharacter(id)) ?? []);
  return (
    <Section title="Looks like">
      <CharacterChips characters={similarCharacters} backgroundClassName="bg-surfaceMuted" />
      {tips.map(tip => (
        <RichText key={tip}>{tip}</RichText>
      ))}
    </Section>
  );
}
