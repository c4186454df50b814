import { useEffect, useRef } from 'react';

import type { ChatMessage } from '../../domain/chatMessage';
import { announceText } from '../../hooks/useAnnouncement';
import { describeMessage } from './describeMessage';

/** Has screen readers speak each new message once, oldest first. */
export function useMessageAnnouncements(messages: ChatMessage[]) {
  const announcedCount = useRef(0);

  useEffect(() => {
    const newMessages = messages.slice(0, messages.length - announcedCount.current).reverse();
    announcedCount.current = messages.length;
    announceText(newMessages.map(describeMessage).join('. '));
  }, [messages]);
}
