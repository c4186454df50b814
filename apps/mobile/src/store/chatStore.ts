import { createStore } from 'zustand';

import { type Character, findCharacterByKana } from '../domain/characters';
import {
  addMessages,
  type ChatMessage,
  type ChatMessageContent,
  createOutcomeMessages,
  createReplyMessage,
  createTutorMessages,
} from '../domain/chatMessage';
import { gradeReply } from '../domain/gradeReply';
import { normalizeInput } from '../domain/normalizeInput';
import type { Session } from '../domain/session';
import { getGreetingLines, getResponseLines } from '../domain/tutorLines';
import type { SessionStore } from './sessionStore';

interface ChatState {
  /** Newest first. */
  messages: ChatMessage[];
  openPrompt: { messageId: number; character: Character; hasReply: boolean } | null;
  startThread: () => void;
  sendReply: (text: string) => void;
}

export function createChatStore(sessionStore: SessionStore) {
  return createStore<ChatState>((set, get) => {
    function postMessages(...contents: ChatMessageContent[]) {
      set({ messages: addMessages(get().messages, contents) });
    }

    function postNextPrompt(session: Session) {
      const postHint = (character: Character) => postMessages({ type: 'hint', character });
      const character = sessionStore.getState().startPrompt(session, postHint);
      set({ openPrompt: { messageId: get().messages.length, character, hasReply: false } });
      postMessages({ type: 'prompt', character });
    }

    return {
      messages: [],
      openPrompt: null,
      startThread() {
        const { session } = sessionStore.getState();
        if (!session) {
          return;
        }
        set({ messages: addMessages([], createTutorMessages(getGreetingLines(session))) });
        postNextPrompt(session);
      },
      sendReply(text) {
        const { openPrompt } = get();
        const { session, captureAttempt, recordAttempt } = sessionStore.getState();
        const reply = normalizeInput(text);
        if (!session || !openPrompt || reply === '') {
          return;
        }
        const { character } = openPrompt;
        const grade = gradeReply(reply, character);
        const correct = grade.result === 'correct';
        postMessages(
          createReplyMessage(reply, grade.result),
          ...createTutorMessages(getResponseLines(grade, reply, character)),
        );
        if (grade.result !== 'unscored') {
          captureAttempt(session, {
            characterId: character.id,
            direction: 'typing',
            correct,
            answeredCharacterId: correct ? undefined : findCharacterByKana(reply)?.id,
          });
          postMessages(...createOutcomeMessages(recordAttempt()));
        }
        if (correct) {
          postNextPrompt(session);
        } else {
          set({ openPrompt: { ...openPrompt, hasReply: true } });
        }
      },
    };
  });
}
