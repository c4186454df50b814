import { toKana } from 'wanakana';

function isReplyField(target: EventTarget | null): target is HTMLInputElement {
  return target instanceof HTMLInputElement && target.dataset.testid === 'chat-input';
}

/** Fakes a Japanese keyboard: romaji in the reply field becomes kana, and capitals katakana. */
export function enableRomajiConversion() {
  document.addEventListener(
    'input',
    event => {
      const { target, isComposing } = event as InputEvent;
      if (isReplyField(target) && !isComposing) {
        target.setRangeText(toKana(target.value, { IMEMode: true }), 0, target.value.length, 'end');
      }
    },
    // Capturing converts the text before React reads it.
    { capture: true },
  );
}

/** On a phone, neither a button press nor the return key takes the focus from the reply field. */
export function keepReplyFieldFocused() {
  document.addEventListener('mousedown', event => {
    if (isReplyField(document.activeElement) && !isReplyField(event.target)) {
      event.preventDefault();
    }
  });
  document.addEventListener('focusin', ({ target }) => {
    // react-native-web ignores submitBehavior, and calls blur after every submit.
    if (isReplyField(target)) {
      target.blur = () => undefined;
    }
  });
}
