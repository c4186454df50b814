import { createStore } from 'zustand';

import {
  inferKeyboardLanguage,
  type KeyboardLanguage,
  parseKeyboardLanguage,
} from '../domain/keyboardLanguage';

interface KeyboardState {
  /** From the latest evidence: a change in what the OS reports, or a typed reply. */
  language: KeyboardLanguage;
  isNoticeDismissed: boolean;
  observeLanguageTag: (languageTag: string) => void;
  observeTypedText: (text: string) => void;
  dismissNotice: () => void;
}

export function createKeyboardStore() {
  let reportedLanguage: KeyboardLanguage = 'unknown';

  return createStore<KeyboardState>(set => ({
    language: 'unknown',
    isNoticeDismissed: false,
    observeLanguageTag(languageTag) {
      const language = parseKeyboardLanguage(languageTag);
      // Some keyboards report the wrong language, so a repeated report does not overrule a reply.
      if (language !== 'unknown' && language !== reportedLanguage) {
        reportedLanguage = language;
        set({ language });
      }
    },
    observeTypedText(text) {
      const language = inferKeyboardLanguage(text);
      if (language !== 'unknown') {
        set({ language });
      }
    },
    dismissNotice: () => set({ isNoticeDismissed: true }),
  }));
}
