import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { CharacterGroup } from '../../domain/characters';
import { getChartRows } from '../../domain/chart';
import { type ChartProps, ChartRow } from './ChartRow';

export function MasteryChart({ group, ...props }: ChartProps & { group: CharacterGroup }) {
  const { script, dakutenUnlocked } = props.progress.deckState;
  return (
    <>
      <View className="gap-1.5">
        {getChartRows(script, group).map((row, rowIndex) => (
          <ChartRow key={rowIndex} row={row} {...props} />
        ))}
      </View>
      {group === 'dakuten' && !dakutenUnlocked && (
        <View className="flex-row items-center gap-2">
          <Icon icon={Lock} size={16} />
          <Text variant="caption" color="muted" className="flex-1">
            Voiced characters unlock as your accuracy grows
          </Text>
        </View>
      )}
    </>
  );
}
