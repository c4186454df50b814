import type { StoredValue } from '../storage/storedValue';
import type { SnackbarStore } from './snackbarStore';

export type StorageGuard = ReturnType<typeof createStorageGuard>;

/** Turns storage faults into messages for the learner. Each `subject` is in their words. */
export function createStorageGuard(snackbarStore: SnackbarStore) {
  const { showSnackbar } = snackbarStore.getState();

  function reportDataLoss(subject: string) {
    showSnackbar({ type: 'error', text: `Sorry, ${subject} couldn’t be read.` });
  }

  /** Returns whether `write` succeeded. */
  function tryWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch {
      showSnackbar({ type: 'error', text: 'Couldn’t save. Is your phone’s storage full?' });
      return false;
    }
  }

  /** Backs up an unreadable value and stores `replacement`. Undefined when nothing is stored. */
  function readOrReplace<Value>(
    storedValue: StoredValue<Value>,
    replacement: Value,
    subject: string,
  ): Value | undefined {
    const { status, value } = storedValue.read();
    if (status !== 'unreadable') {
      return value;
    }
    tryWrite(() => {
      storedValue.backUp();
      storedValue.write(replacement);
    });
    reportDataLoss(subject);
    return replacement;
  }

  return { tryWrite, readOrReplace, reportDataLoss };
}
