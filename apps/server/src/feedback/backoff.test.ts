import { describe, expect, it } from 'vitest';

import { getRetryDelaySeconds } from './backoff';

describe('getRetryDelaySeconds', () => {
  it.each([
    [1, 5],
    [2, 10],
    [8, 640],
    [9, 900],
    [100_000, 900],
  ])('after %i failed attempts is %i', (failedAttemptCount, expectedSeconds) => {
    expect(getRetryDelaySeconds(failedAttemptCount)).toBe(expectedSeconds);
  });
});
