import { View } from 'react-native';

import type { Character } from '../domain/characters';
import { getTypingGuide, type TypingGuide } from '../domain/typingGuide';
import { getFlickSteps, getSuggestionStep } from '../domain/typingInstructions';
import { FlickKeyDiagram } from './FlickKeyDiagram';
import { RichText } from './RichText';
import { Text } from './Text';

function RomajiKeys({ romajiKeys }: { romajiKeys: string }) {
  const letters = romajiKeys.split('');
  return (
    <View
      accessible
      aria-label={`or type ${letters.join(', ')}`}
      className="flex-row flex-wrap items-center gap-1"
    >
      <Text variant="detail">or type</Text>
      <View className="flex-row gap-1">
        {letters.map((letter, index) => (
          <View key={index} className="min-w-6 rounded-key border border-divider bg-surface py-0.5">
            <Text variant="detail" font="semibold" className="text-center">
              {letter}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function IllustratedSteps({ guide }: { guide: TypingGuide }) {
  return (
    <View className="flex-row items-center gap-3.5">
      <FlickKeyDiagram flickKey={guide.flickKey} flickDirection={guide.flickDirection} />
      <View className="shrink gap-1.5">
        <RichText variant="detail">{getFlickSteps(guide).join(',\n')}</RichText>
        <RomajiKeys romajiKeys={guide.romajiKeys} />
      </View>
    </View>
  );
}

interface TypingGuideViewProps {
  character: Character;
  isCompact: boolean;
}

export function TypingGuideView({ character, isCompact }: TypingGuideViewProps) {
  const guide = getTypingGuide(character);
  return (
    <View className={isCompact ? 'gap-0' : 'gap-1.5'}>
      {isCompact ? (
        <RichText variant="detail">
          {[...getFlickSteps(guide), `or type **${guide.romajiKeys}**`].join(', ')}
        </RichText>
      ) : (
        <IllustratedSteps guide={guide} />
      )}
      {guide.needsSuggestion && (
        <RichText variant="detail">{getSuggestionStep(character)}</RichText>
      )}
    </View>
  );
}
