import { View } from 'react-native';

import type { FlickDirection, FlickKey } from '../domain/typingGuide';
import { KanaText } from './KanaText';

const GRID: (FlickDirection | null)[][] = [
  [null, 'up', null],
  ['left', 'tap', 'right'],
  [null, 'down', null],
];

interface FlickKeyDiagramProps {
  flickKey: FlickKey;
  flickDirection: FlickDirection;
}

function getCellClassName(direction: FlickDirection | null, flickDirection: FlickDirection) {
  if (direction === flickDirection) {
    return 'border-bubbleCorrect bg-bubbleCorrect';
  }
  return direction === 'tap' ? 'border-divider bg-surface' : 'border-transparent bg-transparent';
}

/** A key with its flick targets around it. The text beside it says the same, so it is hidden. */
export function FlickKeyDiagram({ flickKey, flickDirection }: FlickKeyDiagramProps) {
  return (
    <View aria-hidden className="gap-0.5">
      {GRID.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-0.5">
          {row.map((direction, columnIndex) => (
            <View
              key={columnIndex}
              className={`h-7 w-[30px] items-center justify-center rounded-key border ${getCellClassName(direction, flickDirection)}`}
            >
              {direction && flickKey[direction] !== undefined && (
                <KanaText
                  size={16}
                  allowFontScaling={false}
                  color={direction === flickDirection ? 'onDarkFill' : 'foreground'}
                >
                  {flickKey[direction]}
                </KanaText>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
