import { View } from 'react-native';

interface DeckProgressIndicatorProps {
  strongCount: number;
  unlockedCount: number;
  totalCount: number;
}

/** One bar a character: strong, then the rest of the active deck, then locked. */
export function DeckProgressIndicator({
  strongCount,
  unlockedCount,
  totalCount,
}: DeckProgressIndicatorProps) {
  function getBarClassName(index: number) {
    if (index < strongCount) {
      return 'h-5 bg-primary';
    }
    return index < unlockedCount ? 'h-5 bg-primaryBorder' : 'h-2.5 bg-divider';
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${strongCount} of ${totalCount} characters are strong`}
      className="flex-row items-center justify-between"
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} className={`w-[3px] rounded-full ${getBarClassName(index)}`} />
      ))}
    </View>
  );
}
