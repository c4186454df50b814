import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2.5">
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
