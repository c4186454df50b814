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

/** On a phone, pressing a button leaves the focus in the text field. */
export function keepFieldFocusOnPress() {
  document.addEventListener(
    'mousedown',
    event => {
      if (event.target instanceof Element && event.target.closest('button')) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}
