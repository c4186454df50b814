import type { Character } from './characters';
import type { TypingGuide } from './typingGuide';

/** The steps on a flick keyboard, such as "Flick た **up**" and "tap ゛゜小 **twice**". */
export function getFlickSteps({ flickKey, flickDirection, modifierPressCount }: TypingGuide) {
  const keyStep =
    flickDirection === 'tap'
      ? `**Tap** the ${flickKey.tap} key`
      : `Flick ${flickKey.tap} **${flickDirection}**`;
  if (modifierPressCount === 0) {
    return [keyStep];
  }
  return [keyStep, `tap ゛゜小 **${modifierPressCount === 1 ? 'once' : 'twice'}**`];
}

export function getSuggestionStep({ kana }: Character): string {
  return `Then pick ${kana} from the suggestions`;
}
