import type { KeyboardLanguageReader } from '../dependencies';
import NativeKeyboardLanguage from './specs/NativeKeyboardLanguage';

export const keyboardLanguageReader: KeyboardLanguageReader = {
  getLanguageTag: () => NativeKeyboardLanguage.getLanguageTag(),
};
