import { createStore } from 'zustand';

import {
  inferKeyboardLanguage,
  type KeyboardLanguage,
  parseKeyboardLanguage,
} from '../domain/keyboardLanguage';

interface KeyboardState {
  /** From the latest evidence: a change in what the OS reports, or a typed reply. */
  language: KeyboardLanguage;
  reportedLanguage: KeyboardLanguage;
  isNoticeDismissed: boolean;
  observeLanguageTag: (languageTag: string) => void;
  observeTypedText: (text: string) => void;
  dismissNotice: () => void;
}

export function createKeyboardStore() {
  return createStore<KeyboardState>((set, get) => ({
    language: 'unknown',
    reportedLanguage: 'unknown',
    isNoticeDismissed: false,
    observeLanguageTag(languageTag) {
      const language = parseKeyboardLanguage(languageTag);
      // Some keyboards report the wrong language, so a repeated report does not overrule a reply.
      if (language !== 'unknown' && language !== get().reportedLanguage) {
        set({ language, reportedLanguage: language });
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
