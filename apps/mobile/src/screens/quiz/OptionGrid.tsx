import { View } from 'react-native';

import type { Question } from '../../domain/question';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { OptionButton } from './OptionButton';

export function OptionGrid({ question }: { question: Question }) {
  const isCompact = useIsShortScreen();
  const rows = [question.options.slice(0, 2), question.options.slice(2)];
  // Keys are indexes, so that the four buttons stay mounted from one question to the next.
  return (
    <View className="gap-3">
      {rows.map((options, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          {options.map((option, columnIndex) => (
            <OptionButton
              key={columnIndex}
              question={question}
              option={option}
              isCompact={isCompact}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
