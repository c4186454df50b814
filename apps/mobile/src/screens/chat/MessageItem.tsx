import { memo } from 'react';
import { View } from 'react-native';

import { AnimatedEntrance } from '../../components/AnimatedEntrance';
import { BestTimeBadge, UnlockBadge } from '../../components/OutcomeBadges';
import { RichText } from '../../components/RichText';
import { Text } from '../../components/Text';
import { TutorBubble } from '../../components/TutorBubble';
import { type Character, getRomajiLabel } from '../../domain/characters';
import type { ChatMessage } from '../../domain/chatMessage';
import { useChatStore } from '../../store/storeHooks';
import { Hint } from './Hint';
import { ReplyBubble } from './ReplyBubble';

interface MessageItemProps {
  message: ChatMessage;
  /** Only the last of the tutor's consecutive messages shows the avatar. */
  hasAvatar: boolean;
  isCompact: boolean;
}

function PromptText({ messageId, character }: { messageId: number; character: Character }) {
  // After a reply, PinnedPrompt shows the open prompt and takes over its testID.
  const isOpen = useChatStore(
    ({ openPrompt }) => openPrompt?.messageId === messageId && !openPrompt.hasReply,
  );
  return (
    <Text
      variant="headline"
      font="semibold"
      className="px-1"
      testID={isOpen ? 'chat-prompt' : undefined}
    >
      {getRomajiLabel(character)}
    </Text>
  );
}

function renderContent({ message, hasAvatar, isCompact }: MessageItemProps) {
  switch (message.type) {
    case 'tutorLine':
      return (
        <TutorBubble hasAvatar={hasAvatar}>
          <RichText>{message.text}</RichText>
        </TutorBubble>
      );
    case 'prompt':
      return (
        <TutorBubble hasAvatar={hasAvatar}>
          <PromptText messageId={message.id} character={message.character} />
        </TutorBubble>
      );
    case 'hint':
      return (
        <TutorBubble hasAvatar={hasAvatar} testID="hint">
          <Hint messageId={message.id} character={message.character} isCompact={isCompact} />
        </TutorBubble>
      );
    case 'reply':
      return <ReplyBubble message={message} />;
    case 'bestTime':
      return (
        <View className="items-center">
          <BestTimeBadge bestMs={message.bestMs} />
        </View>
      );
    case 'unlock':
      return (
        <View className="items-center">
          <UnlockBadge />
        </View>
      );
  }
}

export const MessageItem = memo(function MessageItem(props: MessageItemProps) {
  return (
    <View className="py-[3px]">
      <AnimatedEntrance effect="rise">{renderContent(props)}</AnimatedEntrance>
    </View>
  );
});
