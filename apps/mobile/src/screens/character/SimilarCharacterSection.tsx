import { CharacterChips } from '../../components/CharacterChips';
import { RichText } from '../../components/RichText';
import { Section } from '../../components/Section';
import type { Character } from '../../domain/characters';
import { findPairTip } from '../../domain/pairTips';

interface SimilarCharacterSectionProps {
  character: Character;
  similarCharacters: Character[];
}

export function SimilarCharacterSection({
  character,
  similarCharacters,
}: SimilarCharacterSectionProps) {
  const tips = similarCharacters.flatMap(similar => findPairTip(character, similar) ?? []);
  return (
    <Section title="Looks like">
      <CharacterChips characters={similarCharacters} backgroundClassName="bg-surfaceMuted" />
      {tips.map(tip => (
        <RichText key={tip}>{tip}</RichText>
      ))}
    </Section>
  );
}
