import { getRomajiLabel } from '../../domain/characters';
import type { ChatMessage } from '../../domain/chatMessage';
import { formatBestTime, removeMarkup, UNLOCK_NOTE } from '../../domain/format';

const RESULT_LABELS = { correct: 'correct', incorrect: 'wrong', unscored: 'not scored' };

/** What a screen reader says for `message`. */
export function describeMessage(message: ChatMessage): string {
  switch (message.type) {
    case 'tutorLine':
      return removeMarkup(message.text);
    case 'prompt':
      return `Type ${getRomajiLabel(message.character)}`;
    case 'hint':
      return `Hint: ${getRomajiLabel(message.character)} is ${message.character.kana}`;
    case 'reply':
      return `${message.text}, ${RESULT_LABELS[message.result]}`;
    case 'bestTime':
      return formatBestTime(message.bestMs);
    case 'unlock':
      return UNLOCK_NOTE;
  }
}
