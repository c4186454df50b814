export interface FeedbackDraft {
  /** Sent as `clientId`, so that the server can ignore a retry of a delivered request. */
  id: string;
  text: string;
  appVersion: string;
  queuedAt: number;
  sent: boolean;
}

/** A draft that the server refused, kept until the learner has dealt with it. */
export interface FeedbackRejection {
  id: string;
  text: string;
  reason: string;
}

export interface FeedbackOutbox {
  /** Oldest first. */
  drafts: FeedbackDraft[];
  rejections: FeedbackRejection[];
}

export const EMPTY_OUTBOX: FeedbackOutbox = { drafts: [], rejections: [] };

export function markDraftSent(outbox: FeedbackOutbox, { id }: FeedbackDraft): FeedbackOutbox {
  const drafts = outbox.drafts.map(draft => (draft.id === id ? { ...draft, sent: true } : draft));
  return { ...outbox, drafts };
}

export function rejectDraft(
  { drafts, rejections }: FeedbackOutbox,
  { id, text }: FeedbackDraft,
  reason: string,
): FeedbackOutbox {
  return {
    drafts: drafts.filter(draft => draft.id !== id),
    rejections: [...rejections, { id, text, reason }],
  };
}
