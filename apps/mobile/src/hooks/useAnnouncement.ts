import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text: string) {
  if (Platform.OS === 'ios') {
    // By default, VoiceOver cuts off the previous announcement.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Has screen readers speak `text` whenever it changes. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
