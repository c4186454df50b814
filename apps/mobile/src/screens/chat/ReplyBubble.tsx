import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { KanaText } from '../../components/KanaText';
import { Text } from '../../components/Text';
import type { ChatMessage } from '../../domain/chatMessage';
import { describeMessage } from './describeMessage';

const SHORT_KANA_PATTERN = /^[ぁ-ー]{1,6}$/;

export function ReplyBubble({ message }: { message: Extract<ChatMessage, { type: 'reply' }> }) {
  const isCorrect = message.result === 'correct';
  return (
    <View
      accessible
      aria-label={describeMessage(message)}
      testID={`chat-reply-${message.result}`}
      className={`min-h-11 max-w-[80%] flex-row items-center gap-2 self-end rounded-bubble rounded-br-tail px-4 py-1 ${isCorrect ? 'bg-bubbleCorrect' : 'bg-bubbleWrong'}`}
    >
      {SHORT_KANA_PATTERN.test(message.text) ? (
        <KanaText size={24} color="onDarkFill">
          {message.text}
        </KanaText>
      ) : (
        <Text variant="label" color="onDarkFill" className="min-w-0 shrink py-1">
          {message.text}
        </Text>
      )}
      {isCorrect && <Icon icon={Check} color="onDarkFill" size={18} strokeWidth={3} />}
    </View>
  );
}
