import { createStore } from 'zustand';

import type { ApiResult, AppDependencies } from '../dependencies';
import {
  EMPTY_OUTBOX,
  type FeedbackDraft,
  type FeedbackOutbox,
  type FeedbackRejection,
  markDraftSent,
  rejectDraft,
} from '../domain/feedback';
import { getStoredFeedbackOutbox, getStoredFeedbackText } from '../storage/settingsFormat';
import type { StorageGuard } from './storageGuard';

interface FeedbackState {
  /** What is typed but not yet queued. It is stored, so that leaving the screen loses nothing. */
  text: string;
  outbox: FeedbackOutbox;
  sendingDraftId: string | null;
  setText: (text: string) => void;
  /** Moves `text` to the outbox. If that cannot be stored, `text` stays as it is. */
  queueText: () => void;
  sendDraft: (draft: FeedbackDraft, signal: AbortSignal) => Promise<ApiResult>;
  /** Moves a refused message back into `text`, after anything that is already there. */
  restoreRejection: (rejection: FeedbackRejection) => void;
  removeRejection: (id: string) => void;
  removeSentDrafts: () => void;
}

export type FeedbackStore = ReturnType<typeof createFeedbackStore>;

export function createFeedbackStore(
  { settingsStorage, backendApi, appVersion, createUuid }: AppDependencies,
  { tryWrite, readOrReplace }: StorageGuard,
) {
  const storedText = getStoredFeedbackText(settingsStorage);
  const storedOutbox = getStoredFeedbackOutbox(settingsStorage);

  return createStore<FeedbackState>((set, get) => {
    function saveOutbox(outbox: FeedbackOutbox) {
      tryWrite(() => storedOutbox.write(outbox));
      set({ outbox });
    }

    return {
      text: readOrReplace(storedText, 'your unsent feedback', ''),
      outbox: readOrReplace(storedOutbox, 'your unsent feedback', EMPTY_OUTBOX),
      sendingDraftId: null,
      setText(text) {
        tryWrite(() => storedText.write(text));
        set({ text });
      },
      queueText() {
        const text = get().text.trim();
        const draft = { id: createUuid(), text, appVersion, queuedAt: Date.now(), sent: false };
        const outbox = { ...get().outbox, drafts: [...get().outbox.drafts, draft] };
        if (text !== '' && tryWrite(() => storedOutbox.write(outbox))) {
          get().setText('');
          set({ outbox });
        }
      },
      async sendDraft(draft, signal) {
        set({ sendingDraftId: draft.id });
        const body = { text: draft.text, appVersion: draft.appVersion, clientId: draft.id };
        const result = await backendApi.postFeedback(body, signal);
        if (result.status === 'delivered') {
          saveOutbox(markDraftSent(get().outbox, draft));
        } else if (result.status === 'rejected') {
          saveOutbox(rejectDraft(get().outbox, draft, result.reason));
        }
        set({ sendingDraftId: null });
        return result;
      },
      restoreRejection(rejection) {
        const { text, setText, removeRejection } = get();
        setText(`${text}\n\n${rejection.text}`.trim());
        removeRejection(rejection.id);
      },
      removeRejection(id) {
        const { drafts, rejections } = get().outbox;
        saveOutbox({ drafts, rejections: rejections.filter(rejection => rejection.id !== id) });
      },
      removeSentDrafts() {
        const { drafts, rejections } = get().outbox;
        if (drafts.some(draft => draft.sent)) {
          saveOutbox({ drafts: drafts.filter(draft => !draft.sent), rejections });
        }
      },
    };
  });
}
