import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { MascotAvatar } from './Mascot';

const AVATAR_SIZE = 30;

interface TutorBubbleProps {
  hasAvatar: boolean;
  testID?: string;
}

export function TutorBubble({ hasAvatar, testID, children }: PropsWithChildren<TutorBubbleProps>) {
  return (
    <View className="flex-row items-end gap-2">
      <View style={{ width: AVATAR_SIZE }}>{hasAvatar && <MascotAvatar size={AVATAR_SIZE} />}</View>
      <View
        testID={testID}
        className="shrink rounded-bubble rounded-bl-tail bg-surfaceMuted px-3.5 py-2"
      >
        {children}
      </View>
    </View>
  );
}
