import { View } from 'react-native';

import { Text } from '../../components/Text';
import { countByMastery } from '../../domain/mastery';
import type { ScriptProgress } from '../../domain/progress';

const ENTRIES = [
  { mastery: 'strong', className: 'border-primary bg-primary' },
  { mastery: 'learning', className: 'border-primaryBorder bg-primaryTint' },
  { mastery: 'unseen', className: 'border-disabled bg-background' },
] as const;

export function MasteryLegend({ progress }: { progress: ScriptProgress }) {
  const counts = countByMastery(progress);
  return (
    <View className="flex-row flex-wrap gap-x-3.5">
      {ENTRIES.map(({ mastery, className }) => (
        <View key={mastery} className="flex-row items-center gap-1.5">
          <View className={`h-3.5 w-3.5 rounded-swatch border ${className}`} />
          <Text variant="caption" color="muted">
            <Text variant="caption" font="semibold" isTabular>
              {counts[mastery]}
            </Text>
            {` ${mastery}`}
          </Text>
        </View>
      ))}
    </View>
  );
}
