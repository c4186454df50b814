import type * as z from 'zod/mini';

import type { KeyValueStorage } from '../dependencies';
import { createStoredValue } from './storedValue';

/** An append-only list, stored under `<keyPrefix><chunkIndex>` with `chunkSize` entries a key. */
export interface LogFormat<Entry> {
  keyPrefix: string;
  chunkSize: number;
  chunkSchema: z.ZodMiniType<Entry[]>;
}

interface LogWriter<Entry> {
  /** Buffers `entry` until a flush succeeds. */
  append(entry: Entry): void;
  /** Writes the buffered entries and returns the log's length. Throws when the storage does. */
  flush(): number;
}

function getChunk<Entry>(storage: KeyValueStorage, format: LogFormat<Entry>, chunkIndex: number) {
  return createStoredValue(storage, `${format.keyPrefix}${chunkIndex}`, format.chunkSchema);
}

/** Appends at index `length`. Entries stored past it were never committed, and are overwritten. */
export function createLogWriter<Entry>(
  storage: KeyValueStorage,
  format: LogFormat<Entry>,
  length: number,
): LogWriter<Entry> {
  const { chunkSize } = format;
  let chunkIndex = Math.floor(length / chunkSize);
  /** Every entry from the start of the chunk at `chunkIndex`. */
  let entries: Entry[] = [];
  let hasBufferedEntries = false;

  const offset = length % chunkSize;
  if (offset > 0) {
    const storedEntries = getChunk(storage, format, chunkIndex).read().value;
    if (storedEntries) {
      entries = storedEntries.slice(0, offset);
    } else {
      // The unreadable chunk stays in place, so that readLog reports the gap.
      chunkIndex += 1;
    }
  }

  return {
    append(entry) {
      entries.push(entry);
      hasBufferedEntries = true;
    },
    flush() {
      while (hasBufferedEntries) {
        getChunk(storage, format, chunkIndex).write(entries.slice(0, chunkSize));
        hasBufferedEntries = entries.length > chunkSize;
        if (entries.length >= chunkSize) {
          entries = entries.slice(chunkSize);
          chunkIndex += 1;
        }
      }
      return chunkIndex * chunkSize + entries.length;
    },
  };
}

/** Reads every chunk. Its cost grows with history, so only recovery calls it. */
export function readLog<Entry>(storage: KeyValueStorage, format: LogFormat<Entry>) {
  const { keyPrefix, chunkSize } = format;
  const chunkCount = storage
    .getAllKeys()
    .filter(key => key.startsWith(keyPrefix))
    .reduce((count, key) => Math.max(count, Number(key.slice(keyPrefix.length)) + 1), 0);
  const chunks = Array.from(
    { length: chunkCount },
    (_, chunkIndex) => getChunk(storage, format, chunkIndex).read().value,
  );
  const lastChunk = chunks.at(-1);
  return {
    entries: chunks.flatMap(chunk => chunk ?? []),
    length: lastChunk ? (chunkCount - 1) * chunkSize + lastChunk.length : chunkCount * chunkSize,
    isComplete: !chunks.includes(undefined),
  };
}
