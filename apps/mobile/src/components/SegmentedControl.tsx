import { Pressable, View } from 'react-native';

import { shadows } from '../theme/tokens';
import { KanaText } from './KanaText';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  kana?: string;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  'aria-label': string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  ...props
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      className="flex-row flex-wrap rounded-button bg-surfaceMuted"
      {...props}
    >
      {segments.map(({ value, label, kana, testID }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            testID={testID}
            onPress={() => onSelect(value)}
            className="min-h-11 grow p-[3px] active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-2 rounded-key px-1 ${isSelected ? 'bg-surfaceElevated' : 'bg-transparent'}`}
              style={isSelected && shadows.control}
            >
              {kana !== undefined && (
                <KanaText size={17} color={color}>
                  {kana}
                </KanaText>
              )}
              <Text variant={kana ? 'body' : 'detail'} font="semibold" color={color}>
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
