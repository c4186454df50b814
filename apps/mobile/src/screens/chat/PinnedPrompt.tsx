import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getRomajiLabel } from '../../domain/characters';
import { useChatStore } from '../../store/storeHooks';

/** Repeats the open prompt beside the field once replies start to push its bubble out of view. */
export function PinnedPrompt() {
  const character = useChatStore(({ openPrompt }) =>
    openPrompt?.hasReply ? openPrompt.character : null,
  );
  if (!character) {
    return null;
  }
  return (
    <View className="min-h-11 justify-center rounded-bubble rounded-bl-tail bg-surfaceMuted px-3.5">
      <Text variant="title" font="semibold" testID="chat-prompt">
        {getRomajiLabel(character)}
      </Text>
    </View>
  );
}
