import type { AppDependencies, Unsubscribe } from '../dependencies';
import type { FeedbackStore } from '../store/feedbackStore';
import { startUploadLoop } from './uploadLoop';

export function startFeedbackQueue(
  dependencies: AppDependencies,
  feedbackStore: FeedbackStore,
): Unsubscribe {
  const uploadLoop = startUploadLoop(dependencies, signal => {
    const { outbox, sendDraft } = feedbackStore.getState();
    const draft = outbox.drafts.find(({ sent }) => !sent);
    return draft ? sendDraft(draft, signal) : null;
  });

  const unsubscribe = feedbackStore.subscribe((state, previousState) => {
    if (state.outbox.drafts.length > previousState.outbox.drafts.length) {
      uploadLoop.flush();
    }
  });

  return () => {
    unsubscribe();
    uploadLoop.stop();
  };
}
