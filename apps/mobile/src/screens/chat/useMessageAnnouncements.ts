import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatMessage } from '../../domain/chatMessage';
import { describeMessage } from './describeMessage';

/** Announces new messages together, because on iOS an announcement cuts off the one before. */
export function useMessageAnnouncements(messages: ChatMessage[]) {
  const announcedCount = useRef(0);

  useEffect(() => {
    const newMessages = messages.slice(0, messages.length - announcedCount.current).reverse();
    announcedCount.current = messages.length;
    AccessibilityInfo.announceForAccessibility(newMessages.map(describeMessage).join('. '));
  }, [messages]);
}
