import { View } from 'react-native';

import { Text } from '../../components/Text';
import { formatAccuracy } from '../../domain/format';
import type { Session } from '../../domain/session';

export function SessionTotals({ session }: { session: Session }) {
  const totals = [
    { label: 'Answers', value: session.answered },
    { label: 'Accuracy', value: formatAccuracy(session.correct, session.answered) },
    { label: 'Best streak', value: session.bestStreak },
  ];

  return (
    <View className="flex-row flex-wrap gap-y-2 border-y border-divider py-4">
      {totals.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={`min-w-[33%] grow items-center border-divider px-1 ${index > 0 ? 'border-l' : ''}`}
        >
          <Text variant="display">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
