import { View } from 'react-native';

import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { DirectionSetting } from '../../domain/settings';
import { useSettingsStore } from '../../store/storeHooks';

const SEGMENTS: Segment<DirectionSetting>[] = [
  { value: 'mixed', label: 'Mixed' },
  { value: 'kanaToRomaji', label: 'Kana to romaji' },
  { value: 'romajiToKana', label: 'Romaji to kana' },
];

export function DirectionItem() {
  const selectedDirection = useSettingsStore(state => state.settings.direction);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  return (
    <View className="gap-2.5 px-5 py-3.5">
      <Text variant="label">Quiz direction</Text>
      <SegmentedControl
        aria-label="Quiz direction"
        segments={SEGMENTS}
        selectedValue={selectedDirection}
        onSelect={direction => updateSettings({ direction })}
      />
    </View>
  );
}
