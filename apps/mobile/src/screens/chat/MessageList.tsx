import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { type ChatMessage, isTutorMessage } from '../../domain/chatMessage';
import { useChatStore } from '../../store/storeHooks';
import { MessageItem } from './MessageItem';
import { useMessageAnnouncements } from './useMessageAnnouncements';

export function MessageList({ isCompact }: { isCompact: boolean }) {
  const messages = useChatStore(state => state.messages);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  useMessageAnnouncements(messages);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [messages]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={message => String(message.id)}
      renderItem={({ item, index }) => {
        const nextMessage = messages[index - 1];
        return (
          <MessageItem
            message={item}
            hasAvatar={!nextMessage || !isTutorMessage(nextMessage)}
            isCompact={isCompact}
          />
        );
      }}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="px-3.5 pb-7 pt-2"
    />
  );
}
