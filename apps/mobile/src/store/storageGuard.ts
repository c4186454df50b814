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

  /** Returns `defaultValue` when nothing is stored. An unreadable value is backed up and replaced. */
  function readOrReplace<Value>(
    storedValue: StoredValue<Value>,
    subject: string,
    defaultValue: Value,
    replacement = defaultValue,
  ): Value {
    const { status, value } = storedValue.read();
    if (status !== 'unreadable') {
      return value ?? defaultValue;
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
