import { toKana } from 'wanakana';

/** Stands in for a Japanese keyboard: romaji in the reply field becomes kana, capitals katakana. */
export function enableRomajiConversion() {
  document.addEventListener(
    'input',
    event => {
      const { target: field, isComposing } = event as InputEvent;
      if (
        field instanceof HTMLInputElement &&
        field.dataset.testid === 'chat-input' &&
        !isComposing
      ) {
        field.setRangeText(toKana(field.value, { IMEMode: true }), 0, field.value.length, 'end');
      }
    },
    // Capturing converts the text before React reads it.
    { capture: true },
  );
}
