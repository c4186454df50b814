import * as z from 'zod/mini';

import type { KeyValueStorage } from '../dependencies';

/** A change to any stored shape needs a new version, a migration and a fixture. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

type ReadResult<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' | 'unreadable'; value?: undefined };

export interface StoredValue<Value> {
  read(): ReadResult<Value>;
  /** Throws when the storage does. */
  write(value: Value): void;
  /** Copies the stored text, valid or not, to `<key>.backup`. Throws when the storage does. */
  backUp(): void;
}

/** One key's value, as versioned JSON that `schema` validates on read. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodMiniType<Value>,
): StoredValue<Value> {
  return {
    read() {
      const rawText = storage.getString(key);
      if (rawText === undefined) {
        return { status: 'missing' };
      }
      try {
        const { data } = envelopeSchema.parse(JSON.parse(rawText));
        return { status: 'valid', value: schema.parse(data) };
      } catch {
        return { status: 'unreadable' };
      }
    },
    write(value) {
      storage.setString(key, JSON.stringify({ version: FORMAT_VERSION, data: value }));
    },
    backUp() {
      const rawText = storage.getString(key);
      if (rawText !== undefined) {
        storage.setString(`${key}.backup`, rawText);
      }
    },
  };
}
