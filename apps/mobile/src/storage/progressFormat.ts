import * as z from 'zod/mini';

import type { KeyValueStorage } from '../dependencies';
import type { Attempt } from '../domain/attempt';
import type { Session } from '../domain/session';
import type { LogFormat } from './chunkedLog';
import {
  attemptSchema,
  countSchema,
  scriptSchema,
  sessionSchema,
  snapshotSchema,
} from './progressSchemas';
import { createStoredValue } from './storedValue';

export const ATTEMPT_LOG: LogFormat<Attempt> = {
  keyPrefix: 'attempts.',
  chunkSize: 20,
  chunkSchema: z.array(attemptSchema),
};

export const SESSION_LOG: LogFormat<Session> = {
  keyPrefix: 'sessions.',
  chunkSize: 5,
  chunkSchema: z.array(sessionSchema),
};

const commitSchema = z.object({
  snapshot: snapshotSchema,
  attemptLogLength: countSchema,
  sessionLogLength: countSchema,
});

/** The snapshot, with how much of each log it accounts for. */
export type Commit = z.infer<typeof commitSchema>;

export function getStoredCommit(storage: KeyValueStorage) {
  return createStoredValue(storage, 'snapshot', commitSchema);
}

export function getStoredScript(storage: KeyValueStorage) {
  return createStoredValue(storage, 'selectedScript', scriptSchema);
}
