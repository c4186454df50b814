import { createStore } from 'zustand';

import type { AppDependencies } from '../dependencies';
import type { AttemptOutcome } from '../domain/applyAttempt';
import type { Attempt } from '../domain/attempt';
import { type Character, getCharacter, getSpokenText } from '../domain/characters';
import { selectNextCharacter } from '../domain/selection';
import {
  createSession,
  endSessionAt,
  endSessionAtLastActivity,
  type Session,
  type SessionOptions,
  type SessionResult,
} from '../domain/session';
import type { PromptTimer } from '../services/promptTimer';
import type { ProgressStore } from './progressStore';
import type { SettingsStore } from './settingsStore';

type Answer = Pick<Attempt, 'characterId' | 'direction' | 'correct' | 'answeredCharacterId'>;

/** What the quiz and the chat share. */
interface SessionState {
  /** The open session. It is stored only once it has an answer. */
  session: Session | null;
  lastResult: SessionResult | null;
  startSession: (options: SessionOptions) => void;
  /** Draws the next character and starts its timer. */
  startPrompt: (session: Session, onHint: (character: Character) => void) => Character;
  /** Reads the timer, and holds the attempt for `recordAttempt`. */
  captureAttempt: (session: Session, answer: Answer) => void;
  /** Applies and stores the captured attempt. A repeated call only returns the same outcome. */
  recordAttempt: () => AttemptOutcome;
  endSession: (endReason: SessionResult['endReason']) => void;
}

interface Collaborators {
  progressStore: ProgressStore;
  settingsStore: SettingsStore;
  promptTimer: PromptTimer;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(
  { createUuid, getRandomNumber, haptics, speechSynthesizer }: AppDependencies,
  { progressStore, settingsStore, promptTimer }: Collaborators,
) {
  let previousCharacterId: string | null = null;
  let capturedAttempt: Attempt | null = null;
  let latestOutcome: AttemptOutcome = { newBestMs: null, hasUnlockedDakuten: false };

  function playHapticAndSpeech({ characterId, correct }: Answer) {
    const { settings } = settingsStore.getState();
    if (settings.haptics) {
      haptics.playHaptic(correct ? 'success' : 'error');
    }
    if (settings.speech) {
      void speechSynthesizer.speakJapanese(getSpokenText(getCharacter(characterId)));
    }
  }

  return createStore<SessionState>((set, get) => ({
    session: null,
    lastResult: null,
    startSession(options) {
      set({ session: createSession(createUuid(), options, Date.now()), lastResult: null });
    },
    startPrompt(session, onHint) {
      const progress = progressStore.getState().snapshot.scripts[session.script];
      const character = selectNextCharacter(
        progress,
        session,
        previousCharacterId,
        getRandomNumber,
      );
      previousCharacterId = character.id;
      promptTimer.start(() => onHint(character));
      return character;
    },
    captureAttempt(session, answer) {
      capturedAttempt = {
        id: createUuid(),
        sessionId: session.id,
        mode: session.mode,
        ...answer,
        ...promptTimer.getReading(),
        at: Date.now(),
      };
      playHapticAndSpeech(answer);
    },
    recordAttempt() {
      const { session } = get();
      if (session && capturedAttempt) {
        const appliedAttempt = progressStore.getState().saveAttempt(session, capturedAttempt);
        capturedAttempt = null;
        latestOutcome = appliedAttempt.outcome;
        set({ session: appliedAttempt.session });
      }
      return latestOutcome;
    },
    endSession(endReason) {
      get().recordAttempt();
      const openSession = get().session;
      if (!openSession) {
        return;
      }
      promptTimer.cancelHint();
      const session =
        endReason === 'idle'
          ? endSessionAtLastActivity(openSession)
          : endSessionAt(openSession, Date.now());
      if (session.answered > 0) {
        progressStore.getState().saveSession(session);
      }
      set({ session: null, lastResult: { session, endReason } });
    },
  }));
}

/** The open session, or the one that just ended while its screen slides away. */
export function getLatestSession({ session, lastResult }: SessionState): Session | undefined {
  return session ?? lastResult?.session;
}
