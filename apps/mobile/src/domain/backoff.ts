import type { GetRandomNumber } from './random';

const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 15 * 60 * 1000;

/** Doubles with each failure up to a cap. Jitter takes off up to half. */
export function getBackoffMs(failureCount: number, getRandomNumber: GetRandomNumber): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return Math.round(backoffMs * (1 - getRandomNumber() / 2));
}
