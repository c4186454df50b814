const INITIAL_DELAY_SECONDS = 5;
const MAX_DELAY_SECONDS = 15 * 60;

export function getRetryDelaySeconds(failedAttemptCount: number): number {
  return Math.min(INITIAL_DELAY_SECONDS * 2 ** (failedAttemptCount - 1), MAX_DELAY_SECONDS);
}
