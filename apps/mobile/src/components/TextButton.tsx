import { Pressable } from 'react-native';

import { Text } from './Text';

export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-50"
    >
      <Text font="semibold" color="primaryText">
        {label}
      </Text>
    </Pressable>
  );
}
