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
    <View className="flex-row flex-wrap gap-y-2 overflow-hidden border-y border-divider py-4">
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          // The margin hides the divider of the first item on each line.
          className="-ml-px min-w-[33%] grow items-center border-l border-divider px-1"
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
