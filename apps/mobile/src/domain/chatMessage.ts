import type { AttemptOutcome } from './applyAttempt';
import type { Character } from './characters';
import type { AnswerResult } from './gradeReply';

const MAX_REPLY_CODE_POINTS = 60;

export type ChatMessageContent =
  | { type: 'tutorLine'; text: string }
  | { type: 'prompt'; character: Character }
  | { type: 'hint'; character: Character }
  | { type: 'reply'; text: string; result: AnswerResult }
  | { type: 'bestTime'; bestMs: number }
  | { type: 'unlock' };

/** Ids count up from 0 within a thread. */
export type ChatMessage = ChatMessageContent & { id: number };

export function isTutorMessage({ type }: ChatMessage): boolean {
  return type === 'tutorLine' || type === 'prompt' || type === 'hint';
}

export function createTutorMessages(lines: string[]): ChatMessageContent[] {
  return lines.map(text => ({ type: 'tutorLine', text }));
}

export function createReplyMessage(reply: string, result: AnswerResult): ChatMessageContent {
  const excerpt = Array.from(reply).slice(0, MAX_REPLY_CODE_POINTS).join('');
  return { type: 'reply', text: excerpt === reply ? reply : `${excerpt}…`, result };
}

export function createOutcomeMessages(outcome: AttemptOutcome): ChatMessageContent[] {
  const contents: ChatMessageContent[] = [];
  if (outcome.newBestMs !== null) {
    contents.push({ type: 'bestTime', bestMs: outcome.newBestMs });
  }
  if (outcome.hasUnlockedDakuten) {
    contents.push({ type: 'unlock' });
  }
  return contents;
}

/** `messages` and the result are newest first, as an inverted list shows them. */
export function addMessages(
  messages: ChatMessage[],
  contents: ChatMessageContent[],
): ChatMessage[] {
  const newMessages = contents.map((content, index) => ({
    ...content,
    id: messages.length + index,
  }));
  return newMessages.reverse().concat(messages);
}
