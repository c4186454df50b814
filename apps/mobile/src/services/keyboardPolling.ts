import type { KeyboardLanguageReader, Unsubscribe } from '../dependencies';
import { subscribeToAppActivity } from './appActivity';

const POLL_INTERVAL_MS = 700;

/** Android has no callback for a change of keyboard, so both platforms poll while active. */
export function startKeyboardPolling(
  reader: KeyboardLanguageReader,
  listener: (languageTag: string) => void,
): Unsubscribe {
  let intervalId: ReturnType<typeof setInterval> | undefined;

  function readLanguageTag() {
    void reader.getLanguageTag().then(listener);
  }

  function setPolling(isPolling: boolean) {
    clearInterval(intervalId);
    if (isPolling) {
      readLanguageTag();
      intervalId = setInterval(readLanguageTag, POLL_INTERVAL_MS);
    }
  }

  setPolling(true);
  const unsubscribe = subscribeToAppActivity(setPolling);
  return () => {
    setPolling(false);
    unsubscribe();
  };
}
